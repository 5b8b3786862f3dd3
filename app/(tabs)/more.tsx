import { useTranslation } from 'react-i18next';

import { MoreMenu, Screen, SwitchCentreButton } from '@/components';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';

export default function MoreScreen() {
  const { t } = useTranslation();
  const { centre } = useSelectedCentre();

  return (
    <Screen
      headerVariant="tab"
      title={t('navigation.tabs.more')}
      subtitle={centre?.name ?? t('centres.all')}
      headerAction={<SwitchCentreButton />}
    >
      <MoreMenu />
    </Screen>
  );
}
