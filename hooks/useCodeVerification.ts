import { useMutation } from '@tanstack/react-query';

import type { LoginChallenge } from '@/redux/challengeSlice';
import { useAppDispatch } from '@/redux/hooks';
import { ApiError } from '@/utils/api/errors';
import { apiPost } from '@/utils/api/requests';
import { startSession } from '@/utils/session';

import { useCountdown } from './useCountdown';

export function useCodeVerification({ challengeId, resendAfterSeconds }: LoginChallenge) {
  const dispatch = useAppDispatch();
  const resendCooldown = useCountdown(resendAfterSeconds ?? 0);
  const lockout = useCountdown();

  function detectLockout(error: Error) {
    if (error instanceof ApiError && error.code === 'account_locked') {
      lockout.startCountdown(error.retryAfterSeconds ?? 0);
    }
  }

  const verification = useMutation({
    mutationFn: (code: string) => apiPost('/auth/verify', { body: { challengeId, code } }),
    onSuccess: (grant) => dispatch(startSession(grant)),
    onError: detectLockout,
  });
  const resend = useMutation({
    mutationFn: () => apiPost('/auth/resend', { body: { challengeId } }),
    onSuccess: (challenge) => resendCooldown.startCountdown(challenge.resendAfterSeconds ?? 0),
    onError: detectLockout,
  });
  const error = verification.error ?? resend.error;
  const apiError = error instanceof ApiError ? error : undefined;

  return {
    error,
    attemptsRemaining: apiError?.attemptsRemaining,
    // A lockout outlasts the challenge, so both errors need a new sign-in.
    isClosed: apiError?.code === 'challenge_expired' || apiError?.code === 'account_locked',
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    isResent: resend.isSuccess,
    lockout,
    resendCooldown,
    verifyCode: (code: string) => {
      resend.reset();
      if (!verification.isPending) verification.mutate(code);
    },
    resendCode: () => {
      verification.reset();
      resend.mutate();
    },
  };
}

export type CodeVerification = ReturnType<typeof useCodeVerification>;
