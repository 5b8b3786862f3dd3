import { router } from 'expo-router';

import { useChatDraft } from './useChatDraft';
import { useSendRequest } from './useSendRequest';

/** Opens Chat and sends a request. While none can be sent, the text waits in the field. */
export function useAskAssistant(): (text: string) => void {
  const { sendRequest, canSend } = useSendRequest();
  const [draft, setDraft] = useChatDraft();

  return (text) => {
    if (canSend) sendRequest(text);
    else if (!draft) setDraft(text);
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  };
}
