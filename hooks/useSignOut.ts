import { useAppDispatch } from '@/redux/hooks';
import { endSession } from '@/utils/session';

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(endSession('signedOut'));
}
