import { selectMemberships } from '@/redux/centreSelectors';
import { useAppSelector } from '@/redux/hooks';
import type { Membership } from '@/utils/api/types';

export function useMemberships(): Membership[] {
  return useAppSelector(selectMemberships);
}
