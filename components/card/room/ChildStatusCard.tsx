import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardLink } from '@/components/ui/CardLink';
import { useAsAtLabel } from '@/hooks/useAsAtLabel';
import type { ChildStatusReport } from '@/utils/room/types';

import { ChildOverview } from './ChildOverview';

interface ChildStatusCardProps {
  report: ChildStatusReport;
}

export function ChildStatusCard({ report }: ChildStatusCardProps) {
  const { t } = useTranslation();
  const asAt = useAsAtLabel(report.generatedAt, report.centre.timezone);
  const params = { id: report.child.id, date: report.date };

  return (
    <Card>
      <ChildOverview report={report} detail={asAt} />
      <CardLink
        label={t('room.child.openTimeline')}
        onPress={() => router.push({ pathname: '/child/[id]', params })}
      />
    </Card>
  );
}
