import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DetailRow } from '@/components/ui/DetailRow';

export function CareExample() {
  const { t } = useTranslation();

  return (
    <Card>
      <CardHeader
        icon="baby-bottle-outline"
        tone="warning"
        title={t('tour.care.record')}
        subtitle={t('tour.care.child')}
      />
      <DetailRow label={t('tour.care.amount')} value="120 ml" />
      <DetailRow label={t('tour.care.time')} value="10:00" />
      <Button label={t('common.confirm')} onPress={() => undefined} />
    </Card>
  );
}
