import { useTranslation } from 'react-i18next';

import { CentreList, CentrePickerHeading, EmptyState, Screen, SignOutButton } from '@/components';
import { useMemberships } from '@/hooks/useMemberships';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';

export default function CentrePickerScreen() {
  const { t } = useTranslation();
  const memberships = useMemberships();
  const { selectCentre } = useSelectedCentre();

  return (
    <Screen background="surface">
      {memberships.length > 0 ? (
        <>
          <CentrePickerHeading />
          <CentreList includeAllCentres onSelect={selectCentre} />
        </>
      ) : (
        <EmptyState
          icon="home-search-outline"
          title={t('centres.noneTitle')}
          message={t('centres.noneMessage')}
        />
      )}
      <SignOutButton />
    </Screen>
  );
}
