import type { ToastConfig } from 'react-native-toast-message';

import { ToastCard } from './ToastCard';

export const toastConfig: ToastConfig = {
  success: (toast) => <ToastCard icon="check" tone="primary" toast={toast} />,
  error: (toast) => <ToastCard icon="alert-circle-outline" tone="danger" toast={toast} />,
  info: (toast) => <ToastCard icon="information-outline" tone="info" toast={toast} />,
};
