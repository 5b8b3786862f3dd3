import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { requestFailed } from '@/redux/chatSlice';
import { useAppDispatch } from '@/redux/hooks';
import { getSessionToken } from '@/utils/api/client';
import { apiPost } from '@/utils/api/requests';
import { appendToHistory } from '@/utils/chat/history';
import type { ChatReply, ChatRequest } from '@/utils/chat/types';

import { useIsOnline } from './useIsOnline';
import { ALL_CENTRES, useSelectedCentre } from './useSelectedCentre';

const mutationKey = ['/chat'];

function isChatRequest(variables: unknown): variables is ChatRequest {
  return typeof variables === 'object' && variables !== null && 'text' in variables;
}

/** The state of the latest request, whichever component sent it. */
export function useLatestRequest() {
  const state = useMutationState({ filters: { mutationKey } }).at(-1);
  const request = isChatRequest(state?.variables) ? state.variables : undefined;
  return {
    pendingRequest: state?.status === 'pending' ? request : undefined,
    failedRequest: state?.status === 'error' ? request : undefined,
    error: state?.error,
  };
}

/** Sends one request at a time, so that a correction always follows the card that it corrects. */
export function useSendRequest() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const { centreId: selectedCentreId, selectCentre } = useSelectedCentre();
  const { pendingRequest, failedRequest } = useLatestRequest();
  const isOnline = useIsOnline();

  async function showReply(reply: ChatReply) {
    if (reply.centreSelection) selectCentre(reply.centreSelection.centreId ?? ALL_CENTRES);
    await appendToHistory(queryClient, reply);
    AccessibilityInfo.announceForAccessibility(reply.text || t('chat.cardReady'));
  }

  // A shared device can change user while a request is in flight. Its outcome is then discarded.
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (body: ChatRequest) => apiPost('/chat', { body }),
    onMutate: getSessionToken,
    onSuccess: async (reply, _request, token) => {
      if (token === getSessionToken()) await showReply(reply);
    },
    onError: (_error, { text }, token) => {
      if (token === getSessionToken()) dispatch(requestFailed(text));
    },
  });

  /** Selects `centreId` first, when it is given. */
  function sendRequest(text: string, centreId = selectedCentreId) {
    if (queryClient.isMutating({ mutationKey })) return;
    if (centreId && centreId !== selectedCentreId) selectCentre(centreId);
    // The server may have answered a request whose response was lost: the same id returns that reply.
    const isRetry = failedRequest?.text === text && failedRequest.centreId === centreId;
    mutate({ text, centreId, requestId: isRetry ? failedRequest.requestId : randomUUID() });
  }

  return { sendRequest, canSend: isOnline && !pendingRequest };
}
