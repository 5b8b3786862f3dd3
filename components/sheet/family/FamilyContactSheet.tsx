import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FamilyDetails } from '@/components/card/family/FamilyDetails';
import { HealthAlertList } from '@/components/card/room/HealthAlertList';
import { Sheet } from '@/components/sheet/Sheet';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useChildStatus } from '@/hooks/useChildStatus';
import { describeChild } from '@/utils/families/directory';
import type { ContactSheet, ContactsReport } from '@/utils/families/types';
import { formatTime, joinDetails } from '@/utils/format';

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
    status?.presence === 'here' &&
    status.signedInAt &&
    t('families.inAt', { time: formatTime(status.signedInAt, centre.timezone) });

  return (
    <Sheet isOpen onClose={onClose} testID="contact-sheet">
      <View style={styles.header}>
        <Avatar name={child.name} size={56} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {child.name}
          </Text>
          <Text color="textMuted">{joinDetails([describeChild(child), arrival])}</Text>
        </View>
      </View>
      <HealthAlertList alerts={sheet.healthAlerts} hasHealthData={hasHealthData} />
      <FamilyDetails centreId={centre.id} sheet={sheet} onNavigate={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
