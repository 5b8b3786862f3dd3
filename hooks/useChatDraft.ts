import { draftChanged, selectDraft } from '@/redux/chatSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { recordUserActivity } from '@/utils/userActivity';

export function useChatDraft(): [draft: string, setDraft: (text: string) => void] {
  const dispatch = useAppDispatch();

  function setDraft(text: string) {
    // Key presses are not touches, so a shared device would otherwise lock mid-sentence.
    recordUserActivity();
    dispatch(draftChanged(text));
  }

  return [useAppSelector(selectDraft), setDraft];
}
