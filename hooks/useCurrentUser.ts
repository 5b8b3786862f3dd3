import { useAppSelector } from '@/redux/hooks';
import { selectCurrentUser } from '@/redux/sessionSlice';
import type { User } from '@/utils/api/types';

export function useCurrentUser(): User | null {
  return useAppSelector(selectCurrentUser);
}
