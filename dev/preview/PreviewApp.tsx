import { App } from '@/App';
import { setApiBaseUrl } from '@/utils/api/client';

import { getDevApiUrl } from '../devApi';
import { DevPanel } from '../panel/DevPanel';
import { createFakeServices } from '../services';
import { AutomationBridge } from './AutomationBridge';

declare global {
  interface Window {
    /** Set by Playwright, whose workers each run a server of their own. */
    automationApiUrl?: string;
  }
}

setApiBaseUrl(window.automationApiUrl ?? getDevApiUrl(window.location.hostname));

const services = createFakeServices();
if (!window.automationApiUrl) {
  services.speechRecognizer.scriptedTranscript = 'Wet nappy for the whole room';
}

export function PreviewApp() {
  return (
    <App services={services}>{window.automationApiUrl ? <AutomationBridge /> : <DevPanel />}</App>
  );
}
