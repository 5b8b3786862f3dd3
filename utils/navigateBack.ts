import { router } from 'expo-router';

export function navigateBack() {
  // A screen opened by a link or a notification has no history.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
