import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { challengeIssued } from '@/redux/challengeSlice';
import { useAppDispatch } from '@/redux/hooks';
import { apiPost } from '@/utils/api/requests';
import type { Schema } from '@/utils/api/types';

/** Submits the password, then opens the second step of sign-in. */
export function useLogin() {
  const dispatch = useAppDispatch();

  return useMutation({
    mutationFn: (body: Schema<'LoginInput'>) => apiPost('/auth/login', { body }),
    onSuccess: (challenge) => {
      dispatch(challengeIssued(challenge));
      router.navigate(challenge.enrolment ? '/auth/enrol' : '/auth/code');
    },
  });
}
