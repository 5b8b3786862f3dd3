import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import { nativeServices } from '@/services/native';
import { setApiBaseUrl } from '@/utils/api/client';

import { getDevApiUrl } from './devApi';
import { DevPanel } from './panel/DevPanel';
import { FakeCrashReporter } from './services/FakeCrashReporter';

// The dev server runs on the computer that served this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
setApiBaseUrl(getDevApiUrl(hostname));

const services = { ...nativeServices, crashReporter: new FakeCrashReporter() };

registerRootComponent(() => (
  <App services={services}>
    <DevPanel />
  </App>
));
