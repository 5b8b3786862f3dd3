import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { spacing } from '@/constants/theme';
import { formatLocation } from '@/utils/day/staffText';
import type { StaffPresence, TeamReport } from '@/utils/day/types';
import { formatShortDuration, formatTime, getElapsedMinutes } from '@/utils/format';

import { StaffRow } from './StaffRow';

interface PresenceRowProps {
  report: TeamReport;
  presence: StaffPresence;
  onPress?: () => void;
}

export function PresenceRow({ report, presence, onPress }: PresenceRowProps) {
  const { t } = useTranslation();
  const isInCharge = report.responsiblePerson?.id === presence.staffId;
  const isOnBreak = presence.activity === 'onBreak';
  const duration = formatShortDuration(
    getElapsedMinutes(presence.activityStartedAt, report.generatedAt),
  );

  return (
    <StaffRow
      name={presence.staffName}
      details={[
        formatLocation(presence),
        t('team.since', { time: formatTime(presence.signedInAt, report.centre.timezone) }),
      ]}
      onPress={onPress}
      trailing={
        (isInCharge || isOnBreak) && (
          <View style={styles.badges}>
            {isInCharge && (
              <Badge tone="primary" icon="shield-account-outline" label={t('team.inCharge')} />
            )}
            {isOnBreak && (
              <Badge icon="coffee-outline" label={t('team.breakDuration', { duration })} />
            )}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  badges: { gap: spacing.xs },
});
