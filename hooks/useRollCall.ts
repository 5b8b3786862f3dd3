import { useRef } from 'react';

import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { rollCallChanged, rollCallRemoved, selectRollCalls } from '@/redux/rollSlice';
import { getServerTime } from '@/utils/api/serverClock';
import type { Centre } from '@/utils/api/types';
import { buildRollRecord, isRollCallCurrent, listPersonIds } from '@/utils/roll/rollCalls';
import type { RollCall, RollGroup } from '@/utils/roll/types';
import { toggleIds } from '@/utils/toggleIds';

import { useActionSheet } from './useActionSheet';
import { useServerTime } from './useServerTime';

/** The centre's roll call in progress. Every change is stored on the device until it is saved. */
export function useRollCall(centre: Centre, groups: RollGroup[]) {
  const dispatch = useAppDispatch();
  const serverTime = useServerTime();
  const storedRollCalls = useAppSelector(selectRollCalls).filter(
    ({ centreId }) => centreId === centre.id,
  );
  const currentRollCall = storedRollCalls.find((stored) => isRollCallCurrent(stored, serverTime));
  const rollCall: RollCall = {
    centreId: centre.id,
    startedAt: serverTime,
    updatedAt: serverTime,
    accountedIds: [],
    addedNames: [],
    ...currentRollCall,
    personIds: groups.flatMap(listPersonIds),
  };
  const { accountedIds, addedNames } = rollCall;

  const proposedRollCall = useRef(rollCall);
  const actionSheet = useActionSheet(centre.id, {
    onDone: () => dispatch(rollCallRemoved(proposedRollCall.current)),
  });

  function updateRollCall(changes: Partial<RollCall>) {
    dispatch(rollCallChanged({ ...rollCall, ...changes, updatedAt: getServerTime() }));
  }

  return {
    rollCall,
    earlierRollCalls: storedRollCalls.filter((stored) => stored !== currentRollCall),
    isStarted: currentRollCall !== undefined,
    actionSheet,
    togglePerson: (id: string) => updateRollCall({ accountedIds: toggleIds(accountedIds, [id]) }),
    addName: (name: string) => updateRollCall({ addedNames: [...addedNames, name] }),
    removeName: (name: string) =>
      updateRollCall({ addedNames: addedNames.filter((otherName) => otherName !== name) }),
    discardRollCall: (target: RollCall) => dispatch(rollCallRemoved(target)),
    proposeRollCall: (target: RollCall) => {
      proposedRollCall.current = target;
      actionSheet.proposeRecords([buildRollRecord(target, centre.timezone)]);
    },
  };
}

export type RollCallController = ReturnType<typeof useRollCall>;
