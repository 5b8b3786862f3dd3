import type { Permission } from '@/utils/api/types';

import { useSelectedCentre } from './useSelectedCentre';

/** Whether the server grants `permission` at the selected centre, or at any under "All". */
export function usePermission(permission: Permission): boolean {
  return useSelectedCentre().permissions.includes(permission);
}
