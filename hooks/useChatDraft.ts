import { draftChanged, selectDraft } from '@/redux/chatSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';

import { useCurrentUser } from './useCurrentUser';

export function useChatDraft(): [draft: string, setDraft: (text: string) => void] {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser()?.id ?? '';
  const draft = useAppSelector((state) => selectDraft(state, userId));
  return [draft, (text) => dispatch(draftChanged({ userId, text }))];
}
