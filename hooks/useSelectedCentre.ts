import { useCallback } from 'react';

import { type CentreScope, selectCentreScope } from '@/redux/centreSelectors';
import { centreSelected } from '@/redux/centreSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';

import { useCurrentUser } from './useCurrentUser';

export { ALL_CENTRES } from '@/redux/centreSlice';

interface SelectedCentre extends CentreScope {
  /** Takes a centre id or `ALL_CENTRES`. */
  selectCentre: (selection: string) => void;
}

export function useSelectedCentre(): SelectedCentre {
  const dispatch = useAppDispatch();
  const scope = useAppSelector(selectCentreScope);
  const userId = useCurrentUser()?.id;

  const selectCentre = useCallback(
    (selection: string) => {
      if (userId) dispatch(centreSelected({ userId, selection }));
    },
    [dispatch, userId],
  );

  return { ...scope, selectCentre };
}
