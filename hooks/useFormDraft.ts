import { router } from 'expo-router';
import type { FormikProps, FormikValues } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';

import { formDraftRestored, formDraftStored, selectFormDraft } from '@/redux/formDraftSlice';
import { useAppSelector } from '@/redux/hooks';
import { selectSessionEndReason } from '@/redux/sessionSlice';
import type { RootState } from '@/redux/store';
import { getSendContent } from '@/utils/sends/content';

import type { ActionController } from './useActionController';
import { useCurrentUser } from './useCurrentUser';

/** Stores the form's edits when a lock unmounts it, and restores them when it is reopened. */
export function useFormDraft<Values extends FormikValues>(
  { action, status }: ActionController,
  { values, dirty, setValues }: FormikProps<Values>,
): void {
  const store = useStore<RootState>();
  // The current user is already null when a lock unmounts the form.
  const [userId] = useState(useCurrentUser()?.id);

  const restoreDraft = useEffectEvent(() => {
    const draft = selectFormDraft(store.getState());
    if (draft?.actionId !== action.id) return;
    void setValues({ ...values, ...draft.values });
    store.dispatch(formDraftRestored(draft.userId));
  });

  const storeDraft = useEffectEvent(() => {
    const isLocked = selectSessionEndReason(store.getState()) === 'locked';
    if (!userId || !isLocked || !dirty || status !== 'proposed') return;
    const { kind } = getSendContent(action);
    store.dispatch(formDraftStored({ userId, kind, actionId: action.id, values }));
  });

  useEffect(() => {
    restoreDraft();
    return () => storeDraft();
  }, []);
}

/** Reopens the form that the user was editing when the device locked. */
export function useFormDraftRedirect(): void {
  const draft = useAppSelector(selectFormDraft);

  useEffect(() => {
    if (draft) router.push({ pathname: `/${draft.kind}`, params: { actionId: draft.actionId } });
  }, [draft]);
}
