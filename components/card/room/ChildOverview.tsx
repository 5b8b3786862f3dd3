import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CollectionRestrictions } from '@/components/card/family/CollectionRestrictions';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ChipRow } from '@/components/ui/ChipRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowContent } from '@/components/ui/RowContent';
import { spacing } from '@/constants/theme';
import { formatAge, formatTime, getLocalDate, joinDetails } from '@/utils/format';
import { describeAttendance, describeLastFeed, describeSleep } from '@/utils/room/childText';
import type { ChildStatusReport } from '@/utils/room/types';

import { HealthAlertList } from './HealthAlertList';

interface ChildOverviewProps {
  report: ChildStatusReport;
  /** Shown after the room, in place of the child's age. */
  detail?: string;
}

export function ChildOverview({ report, detail }: ChildOverviewProps) {
  const { t } = useTranslation();
  const { child, room, hasHealthData } = report;
  const { timezone } = report.centre;
  const isToday = report.date === getLocalDate(report.generatedAt, timezone);
  const isHere = child.presence === 'here';
  const notRecorded = t('room.child.notRecorded');

  return (
    <>
      <View style={styles.header}>
        <Avatar name={child.name} size={48} />
        <RowContent
          title={child.name}
          subtitle={joinDetails([!detail && formatAge(child.ageMonths), room.name, detail])}
          trailing={
            isToday && (
              <Badge
                dot
                tone={isHere ? 'primary' : 'neutral'}
                label={t(`room.presence.${child.presence}`)}
              />
            )
          }
        />
      </View>
      {child.hasCollectionRestriction && <CollectionRestrictions childId={child.id} />}
      <HealthAlertList alerts={child.healthAlerts} hasHealthData={hasHealthData} />
      {child.signedInAt ? (
        <>
          <DetailRow
            label={t('room.child.attendance')}
            value={describeAttendance(child, timezone)}
          />
          {child.lastNappyAt ? (
            <DetailRow
              label={t('room.child.lastNappy')}
              value={formatTime(child.lastNappyAt, timezone)}
            />
          ) : null}
          <DetailRow
            label={t('room.child.lastFeed')}
            value={describeLastFeed(child, timezone) ?? notRecorded}
          />
          <DetailRow
            label={t('room.child.sleep')}
            value={describeSleep(child, timezone) ?? notRecorded}
          />
        </>
      ) : null}
      {child.dueTasks.length > 0 && (
        <ChipRow wrap>
          {child.dueTasks.map((task) => (
            <Badge
              key={task}
              tone="warning"
              icon="clock-outline"
              label={t(`room.due.badges.${task}`)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
