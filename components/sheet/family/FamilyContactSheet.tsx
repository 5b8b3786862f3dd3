import { useTranslation } from 'react-i18next';

import { ChildHeading } from '@/components/card/family/ChildHeading';
import { FamilyDetails } from '@/components/card/family/FamilyDetails';
import { HealthAlertList } from '@/components/card/room/HealthAlertList';
import { Sheet } from '@/components/sheet/Sheet';
import { useChildStatus } from '@/hooks/useChildStatus';
import type { ContactSheet, ContactsReport } from '@/utils/families/types';
import { formatTime } from '@/utils/format';

interface FamilyContactSheetProps {
  report: ContactsReport;
  sheet: ContactSheet;
  onClose: () => void;
}

export function FamilyContactSheet({ report, sheet, onClose }: FamilyContactSheetProps) {
  const { t } = useTranslation();
  const { centre, hasHealthData } = report;
  const { child } = sheet;
  const status = useChildStatus(child.id).data?.child;
  const arrival =
    status?.presence === 'here' && status.signedInAt
      ? t('families.inAt', { time: formatTime(status.signedInAt, centre.timezone) })
      : undefined;

  return (
    <Sheet isOpen onClose={onClose} testID="contact-sheet">
      <ChildHeading child={child} detail={arrival} />
      <HealthAlertList alerts={sheet.healthAlerts} hasHealthData={hasHealthData} />
      <FamilyDetails centreId={centre.id} sheet={sheet} onNavigate={onClose} />
    </Sheet>
  );
}
