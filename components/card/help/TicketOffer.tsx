import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';

interface TicketOfferProps {
  /** Prefills the ticket. */
  question?: string;
}

export function TicketOffer({ question }: TicketOfferProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <CardHeader
        icon="lifebuoy"
        tone="info"
        title={t('help.ticketTitle')}
        subtitle={t('help.ticketSubtitle')}
      />
      <Button
        variant="tonal"
        label={t('help.logTicket')}
        onPress={() => router.push({ pathname: '/ticket', params: { text: question } })}
      />
    </Card>
  );
}
