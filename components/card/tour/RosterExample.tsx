import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DetailRow } from '@/components/ui/DetailRow';

export function RosterExample() {
  const { t } = useTranslation();

  return (
    <Card>
      <CardHeader
        icon="calendar-week"
        tone="sleep"
        title={t('tour.roster.week')}
        subtitle={t('tour.room')}
      />
      {t('tour.roster.shifts', { returnObjects: true }).map(({ day, hours }) => (
        <DetailRow key={day} label={day} value={hours} />
      ))}
    </Card>
  );
}
