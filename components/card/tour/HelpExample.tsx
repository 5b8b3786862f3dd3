import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Text } from '@/components/ui/Text';

export function HelpExample() {
  const { t } = useTranslation();

  return (
    <Card>
      <CardHeader
        icon="book-open-outline"
        tone="info"
        title={t('tour.help.article')}
        subtitle={t('tour.help.source')}
      />
      <Text>{t('tour.help.answer')}</Text>
      <Callout tone="info" title={t('tour.help.noteTitle')} text={t('tour.help.note')} />
    </Card>
  );
}
