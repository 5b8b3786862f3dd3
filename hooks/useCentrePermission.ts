import type { Permission } from '@/utils/api/types';

import { useMemberships } from './useMemberships';

/** Whether the server grants `permission` at `centreId`, or at any centre when it is undefined. */
export function useCentrePermission(centreId: string | undefined, permission: Permission): boolean {
  return useMemberships().some(
    ({ centre, permissions }) =>
      (centreId === undefined || centre.id === centreId) && permissions.includes(permission),
  );
}
