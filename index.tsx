import { registerRootComponent } from 'expo';

import { App } from './App';
import { nativeServices } from './services/native';
import { crashReporter } from './services/native/crashReporter';
import { setApiBaseUrl } from './utils/api/client';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${apiUrl}".`);
}
setApiBaseUrl(apiUrl);

const services = { ...nativeServices, crashReporter };

registerRootComponent(() => <App services={services} />);
