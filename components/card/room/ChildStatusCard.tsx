import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeReportTime } from '@/utils/room/rooms';
import type { ChildStatusReport } from '@/utils/room/types';

import { ChildOverview } from './ChildOverview';

interface ChildStatusCardProps {
  report: ChildStatusReport;
}

export function ChildStatusCard({ report }: ChildStatusCardProps) {
  const { t } = useTranslation();
  const params = { id: report.child.id, date: report.date };

  return (
    <Card>
      <ChildOverview report={report} />
      <Text variant="caption" color="textMuted">
        {describeReportTime(report)}
      </Text>
      <Button
        label={t('room.child.openTimeline')}
        variant="tonal"
        size="compact"
        onPress={() => router.push({ pathname: '/child/[id]', params })}
      />
    </Card>
  );
}
