import { useAppSelector } from '@/redux/hooks';
import { selectIsSharedDevice } from '@/redux/sessionSlice';

export function useIsSharedDevice(): boolean {
  return useAppSelector(selectIsSharedDevice);
}
