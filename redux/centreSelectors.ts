import { createSelector } from '@reduxjs/toolkit';

import type { Centre, Membership, Permission } from '@/utils/api/types';

import { ALL_CENTRES } from './centreSlice';
import { selectCurrentUser } from './sessionSlice';
import type { RootState } from './store';

/** Used only while no centre is in scope, when no centre time is on screen. */
const FALLBACK_TIMEZONE = 'Australia/Sydney';

export interface CentreScope {
  /** `centre`, `centreId` and `membership` are undefined under "All my centres". */
  centre?: Centre;
  centreId?: string;
  membership?: Membership;
  /** The memberships in scope. Empty until a user with several centres has chosen. */
  memberships: Membership[];
  /** The permissions held at any centre in scope. */
  permissions: Permission[];
  isAllCentres: boolean;
  timezone: string;
}

export const selectMemberships = createSelector(
  [selectCurrentUser],
  (user): Membership[] => user?.memberships ?? [],
);

function selectCentreSelection(state: RootState): string | undefined {
  const user = selectCurrentUser(state);
  return user ? state.centre.selectionByUserId[user.id] : undefined;
}

export const selectCentreScope = createSelector(
  [selectMemberships, selectCentreSelection],
  (allMemberships, selection): CentreScope => {
    const memberships =
      selection === ALL_CENTRES || allMemberships.length === 1
        ? allMemberships
        : allMemberships.filter(({ centre }) => centre.id === selection);
    const membership = memberships.length === 1 ? memberships[0] : undefined;

    return {
      centre: membership?.centre,
      centreId: membership?.centre.id,
      membership,
      memberships,
      permissions: memberships.flatMap(({ permissions }) => permissions),
      isAllCentres: memberships.length > 1,
      timezone: memberships.at(0)?.centre.timezone ?? FALLBACK_TIMEZONE,
    };
  },
);
