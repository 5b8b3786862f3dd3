import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FormikValues } from 'formik';

import type { SendContent } from '@/utils/sends/content';

import { selectCurrentUser, sessionErased } from './sessionSlice';
import type { RootState } from './store';

/** The message, incident or ticket that a user was editing when a shared device locked. */
interface FormDraft {
  userId: string;
  kind: SendContent['kind'];
  actionId: string;
  values: FormikValues;
}

interface FormDraftState {
  draftByUserId: Partial<Record<string, FormDraft>>;
}

const initialState: FormDraftState = { draftByUserId: {} };

function deleteDraft(state: FormDraftState, { payload: userId }: PayloadAction<string>): void {
  delete state.draftByUserId[userId];
}

export const formDraftSlice = createSlice({
  name: 'formDraft',
  initialState,
  reducers: {
    formDraftStored(state, { payload: draft }: PayloadAction<FormDraft>) {
      state.draftByUserId[draft.userId] = draft;
    },
    formDraftRestored: deleteDraft,
  },
  extraReducers: (builder) => builder.addCase(sessionErased, deleteDraft),
});

export const { formDraftStored, formDraftRestored } = formDraftSlice.actions;

export function selectFormDraft(state: RootState): FormDraft | undefined {
  const user = selectCurrentUser(state);
  return user ? state.formDraft.draftByUserId[user.id] : undefined;
}
