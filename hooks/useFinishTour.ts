import { useMutation } from '@tanstack/react-query';

import { useAppDispatch } from '@/redux/hooks';
import { deviceTourCompleted } from '@/redux/preferencesSlice';
import { userTourCompleted } from '@/redux/sessionSlice';
import { apiPatch } from '@/utils/api/requests';

/** Sets `tourDone` on the device and on the user. The app opens without waiting for the server. */
export function useFinishTour(): () => void {
  const dispatch = useAppDispatch();
  const { mutate: saveTourDone } = useMutation({
    mutationFn: () => apiPatch('/me', { body: { tourDone: true } }),
  });

  return () => {
    saveTourDone();
    dispatch(deviceTourCompleted());
    dispatch(userTourCompleted());
  };
}
