import type { RecordInput } from '@/utils/actions/types';
import { formatTime, getLocalDate } from '@/utils/format';

import type { RollCall, RollGroup } from './types';

/** Older ticks are set aside, so that an unsaved drill cannot mark anyone safe in a later emergency. */
const ROLL_CALL_TIMEOUT_MS = 30 * 60 * 1000;

export function isRollCallCurrent(rollCall: RollCall, serverTime: number): boolean {
  return serverTime - rollCall.updatedAt < ROLL_CALL_TIMEOUT_MS;
}

export function listPersonIds({ children, staff }: RollGroup): string[] {
  return [...children.map(({ child }) => child.id), ...staff.map(({ id }) => id)];
}

export function listUnaccountedIds({ personIds, accountedIds }: RollCall): string[] {
  return personIds.filter((id) => !accountedIds.includes(id));
}

export function buildRollRecord(rollCall: RollCall, timezone: string): RecordInput {
  return {
    arguments: {
      tool: 'record_emergency_roll',
      date: getLocalDate(rollCall.startedAt, timezone),
      time: formatTime(rollCall.startedAt, timezone),
      accountedIds: rollCall.accountedIds,
      unaccountedIds: listUnaccountedIds(rollCall),
      addedNames: rollCall.addedNames,
    },
  };
}
