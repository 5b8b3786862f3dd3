import i18n from '@/i18n';
import type { Room } from '@/utils/actions/types';

import type { RollCall, RollChild, RollGroup, RollStaffMember } from './types';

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

function buildGroupEntries({ children, staff }: RollGroup, accountedIds: string[]): RollEntry[] {
  const getTickState = (id: string) => ({ id, isAccounted: accountedIds.includes(id) });
  return [
    ...children.map((sheet): RollEntry => ({
      type: 'child',
      sheet,
      ...getTickState(sheet.child.id),
    })),
    ...staff.map((member): RollEntry => ({ type: 'staff', member, ...getTickState(member.id) })),
  ];
}

/** An entry in `hiddenIds` is left out only while it is accounted for. */
export function buildRollRows(
  groups: RollGroup[],
  { accountedIds, addedNames }: RollCall,
  hiddenIds: string[],
): RollRow[] {
  const isVisible = ({ id, isAccounted }: RollEntry) => !isAccounted || !hiddenIds.includes(id);
  const addedEntries = addedNames.map((name): RollEntry => ({
    type: 'added',
    id: name,
    name,
    isAccounted: true,
  }));
  const groupRows = groups.flatMap((group) => {
    const entries = buildGroupEntries(group, accountedIds);
    const accounted = entries.filter(({ isAccounted }) => isAccounted).length;
    return buildSection(
      group.room?.id ?? 'elsewhere',
      group.room?.name ?? i18n.t('roll.elsewhere'),
      entries.filter(isVisible),
      i18n.t('roll.groupProgress', { accounted, total: entries.length }),
    );
  });
  return [
    ...buildSection('added', i18n.t('roll.added'), addedEntries.filter(isVisible)),
    ...groupRows,
  ];
}

export function sortRoomFirst(groups: RollGroup[], room?: Room): RollGroup[] {
  const firstGroup = room && groups.find((group) => group.room?.id === room.id);
  return firstGroup ? [firstGroup, ...groups.filter((group) => group !== firstGroup)] : groups;
}
