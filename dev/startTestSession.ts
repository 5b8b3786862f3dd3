import { centreSelected } from '@/redux/centreSlice';
import { deviceTourCompleted } from '@/redux/preferencesSlice';
import type { AppThunk } from '@/redux/store';
import type { User } from '@/utils/api/types';
import { startSession } from '@/utils/session';

export interface TestSession {
  token: string;
  user: User;
  /** A centre id or `ALL_CENTRES`. Null leaves the choice to the centre picker. */
  centreSelection: string | null;
  isDeviceTourDone: boolean;
}

/** Starts a session with the steps that follow sign-in already taken. */
export function startTestSession(session: TestSession): AppThunk {
  const { token, user, centreSelection, isDeviceTourDone } = session;

  return async (dispatch) => {
    if (centreSelection) dispatch(centreSelected({ userId: user.id, selection: centreSelection }));
    if (isDeviceTourDone) dispatch(deviceTourCompleted());
    await dispatch(startSession({ token, user }));
  };
}
