import type { ToastConfig } from 'react-native-toast-message';

import { ToastCard } from './ToastCard';

export const toastConfig: ToastConfig = {
  success: ({ text1, text2 }) => (
    <ToastCard icon="check" tone="primary" title={text1} message={text2} />
  ),
  error: ({ text1, text2 }) => (
    <ToastCard icon="alert-circle-outline" tone="danger" title={text1} message={text2} />
  ),
  info: ({ text1, text2 }) => (
    <ToastCard icon="information-outline" tone="info" title={text1} message={text2} />
  ),
};
