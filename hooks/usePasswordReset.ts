import { useMutation } from '@tanstack/react-query';

import { apiPost } from '@/utils/api/requests';

export function usePasswordReset() {
  return useMutation({
    mutationFn: (email: string) => apiPost('/auth/password-reset', { body: { email } }),
  });
}
