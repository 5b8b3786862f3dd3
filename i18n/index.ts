import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translation } from './translation/en-AU';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en-AU',
  resources: { 'en-AU': { translation } },
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

export default i18next;
