import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet/Sheet';
import { ALL_CENTRES, useSelectedCentre } from '@/hooks/useSelectedCentre';

import { CentreList } from './CentreList';

interface CentreSwitcherSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CentreSwitcherSheet({ isOpen, onClose }: CentreSwitcherSheetProps) {
  const { t } = useTranslation();
  const { centreId, selectCentre } = useSelectedCentre();

  function switchCentre(selection: string) {
    selectCentre(selection);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('centres.switchTitle')}>
      <CentreList selection={centreId ?? ALL_CENTRES} includeAllCentres onSelect={switchCentre} />
    </Sheet>
  );
}
