import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppDispatch } from '@/redux/hooks';
import { useDeviceServices } from '@/services/DeviceServicesContext';

import { startTestSession, type TestSession } from '../startTestSession';

/** Gives Playwright `window.automation`, to set up a test without repeating the sign-in screens. */
export function AutomationBridge() {
  const dispatch = useAppDispatch();
  const services = useDeviceServices();

  useEffect(() => {
    const automation = {
      router,
      services,
      startSession: (session: TestSession) => dispatch(startTestSession(session)),
    };
    Object.assign(window, { automation });
  }, [dispatch, services]);

  return null;
}
