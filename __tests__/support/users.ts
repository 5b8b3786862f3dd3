import type { Centre, Membership, User } from '@/utils/api/types';

export const banksia: Centre = {
  id: 'banksia',
  name: 'Banksia Street',
  state: 'NSW',
  timezone: 'Australia/Sydney',
};

export const riverside: Centre = {
  id: 'riverside',
  name: 'Riverside',
  state: 'QLD',
  timezone: 'Australia/Brisbane',
};

const roomLeaderPermissions = ['dailyTasks', 'parentMessages', 'roomSummaries', 'correctAnyRecord'];
const permissionsByRole = {
  educator: ['dailyTasks'],
  roomLeader: roomLeaderPermissions,
  manager: [...roomLeaderPermissions, 'fullBriefing', 'team'],
};

export function buildMembership({
  role = 'educator',
  financialAccess = false,
  ...overrides
}: Partial<Membership> = {}): Membership {
  return {
    centre: banksia,
    role,
    financialAccess,
    permissions: [...permissionsByRole[role], ...(financialAccess ? ['balances'] : [])],
    rooms: [
      { id: 'possums', name: 'Possums', ageBand: 'under2' },
      { id: 'koalas', name: 'Koalas', ageBand: '2to3' },
    ],
    ...overrides,
  };
}

type UserOverrides = Partial<User & Pick<Membership, 'role' | 'financialAccess'>>;

/** `role` and `financialAccess` describe the default membership, at Banksia Street. */
export function buildUser({ role, financialAccess, ...overrides }: UserOverrides = {}): User {
  return {
    id: 'priya',
    displayName: 'Priya Nair',
    username: 'priya.nair',
    email: 'priya.nair@example.com',
    loginKind: 'staff',
    mfaEnabled: true,
    tourDone: true,
    memberships: [buildMembership({ role, financialAccess })],
    ...overrides,
  };
}

export function buildTwoCentreManager(): User {
  return buildUser({
    id: 'sarah',
    displayName: 'Sarah Doyle',
    memberships: [banksia, riverside].map((centre) =>
      buildMembership({ centre, role: 'manager', financialAccess: true }),
    ),
  });
}
