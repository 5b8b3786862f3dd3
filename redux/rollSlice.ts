import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RollCall, RollReport } from '@/utils/roll/types';

interface CachedRoll {
  report: RollReport;
  /** Epoch milliseconds on the device's clock. */
  fetchedAt: number;
}

/** Held by centre rather than in a user's query cache, so that colleagues on one device share it. */
interface RollState {
  cachedRolls: CachedRoll[];
  rollCalls: RollCall[];
}

const initialState: RollState = { cachedRolls: [], rollCalls: [] };

function excludeRollCall(rollCalls: RollCall[], { centreId, startedAt }: RollCall): RollCall[] {
  return rollCalls.filter((other) => other.centreId !== centreId || other.startedAt !== startedAt);
}

export const rollSlice = createSlice({
  name: 'roll',
  initialState,
  reducers: {
    rollFetched(state, { payload: roll }: PayloadAction<CachedRoll>) {
      const centreId = roll.report.centre.id;
      const others = state.cachedRolls.filter(({ report }) => report.centre.id !== centreId);
      state.cachedRolls = [...others, roll];
    },
    rollCallChanged(state, { payload: rollCall }: PayloadAction<RollCall>) {
      state.rollCalls = [...excludeRollCall(state.rollCalls, rollCall), rollCall];
    },
    rollCallRemoved(state, { payload: rollCall }: PayloadAction<RollCall>) {
      state.rollCalls = excludeRollCall(state.rollCalls, rollCall);
    },
    /** Leaves `rollCalls`, because an unsaved roll call is the only copy of its record. */
    rollsRestrictedToCentres(state, { payload: centreIds }: PayloadAction<string[]>) {
      state.cachedRolls = state.cachedRolls.filter(({ report }) =>
        centreIds.includes(report.centre.id),
      );
    },
  },
  selectors: {
    selectCachedRoll: (state, centreId: string) =>
      state.cachedRolls.find(({ report }) => report.centre.id === centreId),
    selectRollCalls: (state) => state.rollCalls,
  },
});

export const { rollFetched, rollCallChanged, rollCallRemoved, rollsRestrictedToCentres } =
  rollSlice.actions;
export const { selectCachedRoll, selectRollCalls } = rollSlice.selectors;
