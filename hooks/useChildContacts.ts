import { useAppSelector } from '@/redux/hooks';
import { selectCachedRoll } from '@/redux/rollSlice';
import type { ChildContactsReport, ContactSheet, ContactsReport } from '@/utils/families/types';
import type { RollReport } from '@/utils/roll/types';

import { useApiQuery } from './useApiQuery';
import { useMemberships } from './useMemberships';

function findRollChild({ groups }: RollReport, childId: string): ContactSheet | undefined {
  return groups.flatMap(({ children }) => children).find(({ child }) => child.id === childId);
}

function useRollContacts(childId: string): ChildContactsReport | undefined {
  const memberships = useMemberships();
  const roll = useAppSelector((state) =>
    memberships
      .map(({ centre }) => selectCachedRoll(state, centre.id)?.report)
      .find((report) => report && findRollChild(report, childId)),
  );
  const sheet = roll && findRollChild(roll, childId);

  return sheet && { centre: roll.centre, hasHealthData: roll.hasHealthData, sheet };
}

function selectChild([{ centre, hasHealthData, sheets }]: ContactsReport[]): ChildContactsReport {
  return { centre, hasHealthData, sheet: sheets[0] };
}

/** A child's contacts and alerts. Until they load, as when offline, the emergency roll supplies them. */
export function useChildContacts(childId: string) {
  const { data, dataUpdatedAt, error, refetch } = useApiQuery('/contacts', {
    query: { childId },
    select: selectChild,
  });
  const rollContacts = useRollContacts(childId);

  return { data: data ?? rollContacts, dataUpdatedAt, error, refetch };
}
