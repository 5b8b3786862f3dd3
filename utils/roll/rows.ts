import i18n from '@/i18n';

import type { RollCall, RollChild, RollGroup, RollStaffMember } from './types';

export type RollFilter = 'everyone' | 'unaccounted';

export type RollEntry = { id: string; isAccounted: boolean } & (
  | { type: 'child'; sheet: RollChild }
  | { type: 'staff'; member: RollStaffMember }
  | { type: 'added'; name: string }
);

export type RollRow =
  | { type: 'heading'; id: string; title: string; detail?: string }
  | (RollEntry & { isFirst: boolean; isLast: boolean });

function buildSection(id: string, title: string, entries: RollEntry[], detail?: string): RollRow[] {
  if (entries.length === 0) return [];
  return [
    { type: 'heading', id, title, detail },
    ...entries.map((entry, index) => ({
      ...entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

function buildGroupRows(group: RollGroup, accountedIds: string[], filter: RollFilter): RollRow[] {
  const getTickState = (id: string) => ({ id, isAccounted: accountedIds.includes(id) });
  const entries = [
    ...group.children.map((sheet): RollEntry => ({
      type: 'child',
      sheet,
      ...getTickState(sheet.child.id),
    })),
    ...group.staff.map((member): RollEntry => ({
      type: 'staff',
      member,
      ...getTickState(member.id),
    })),
  ];
  const unaccountedEntries = entries.filter(({ isAccounted }) => !isAccounted);
  const total = entries.length;

  return buildSection(
    group.room?.id ?? 'elsewhere',
    group.room?.name ?? i18n.t('roll.elsewhere'),
    filter === 'unaccounted' ? unaccountedEntries : entries,
    i18n.t('roll.groupProgress', { accounted: total - unaccountedEntries.length, total }),
  );
}

export function buildRollRows(
  groups: RollGroup[],
  { accountedIds, addedNames }: RollCall,
  filter: RollFilter,
): RollRow[] {
  const addedEntries = addedNames.map((name): RollEntry => ({
    type: 'added',
    id: name,
    name,
    isAccounted: true,
  }));
  return [
    ...(filter === 'everyone' ? buildSection('added', i18n.t('roll.added'), addedEntries) : []),
    ...groups.flatMap((group) => buildGroupRows(group, accountedIds, filter)),
  ];
}
