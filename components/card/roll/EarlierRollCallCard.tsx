import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import type { RollCallController } from '@/hooks/useRollCall';
import { useServerTime } from '@/hooks/useServerTime';
import { formatDayAndTime } from '@/utils/format';
import type { RollCall } from '@/utils/roll/types';

import { RollCallButtons } from './RollCallButtons';

interface EarlierRollCallCardProps {
  rollCall: RollCall;
  timezone: string;
  controller: RollCallController;
}

export function EarlierRollCallCard({ rollCall, timezone, controller }: EarlierRollCallCardProps) {
  const { t } = useTranslation();
  const serverTime = useServerTime();

  return (
    <Card tone="warning">
      <CardHeader
        icon="history"
        tone="warning"
        title={t('roll.earlierTitle')}
        subtitle={formatDayAndTime(rollCall.startedAt, timezone, serverTime)}
      />
      <RollCallButtons rollCall={rollCall} controller={controller} />
    </Card>
  );
}
