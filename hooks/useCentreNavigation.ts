import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import type { Centre } from '@/utils/api/types';

import { useSelectedCentre } from './useSelectedCentre';

/** Returns a function that opens a screen for `centre`, selecting it first if it is out of scope. */
export function useCentreNavigation(centre: Centre): (href: Href) => void {
  const { t } = useTranslation();
  const { centreId, selectCentre } = useSelectedCentre();

  return (href) => {
    if (centreId && centreId !== centre.id) {
      selectCentre(centre.id);
      Toast.show({ type: 'info', text1: t('centres.switched', { centreName: centre.name }) });
    }
    router.navigate(href);
  };
}
