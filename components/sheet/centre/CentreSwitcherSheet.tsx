import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet/Sheet';
import { ALL_CENTRES, useSelectedCentre } from '@/hooks/useSelectedCentre';

import { CentreList } from './CentreList';

interface CentreSwitcherSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Leaves out "All my centres", for a write. */
  requireSingleCentre?: boolean;
  /** Called after the selected centre has changed. */
  onSelect?: (selection: string) => void;
}

export function CentreSwitcherSheet({
  isOpen,
  onClose,
  requireSingleCentre = false,
  onSelect,
}: CentreSwitcherSheetProps) {
  const { t } = useTranslation();
  const { centreId, selectCentre } = useSelectedCentre();

  function switchCentre(selection: string) {
    selectCentre(selection);
    onSelect?.(selection);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(requireSingleCentre ? 'centres.chooseTitle' : 'centres.switchTitle')}
      subtitle={requireSingleCentre ? t('centres.chooseSubtitle') : undefined}
    >
      <CentreList
        selection={centreId ?? ALL_CENTRES}
        includeAllCentres={!requireSingleCentre}
        onSelect={switchCentre}
      />
    </Sheet>
  );
}
