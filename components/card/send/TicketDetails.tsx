import { useTranslation } from 'react-i18next';

import { CardHeader } from '@/components/ui/CardHeader';
import { DetailRow } from '@/components/ui/DetailRow';
import type { ActionSummary } from '@/utils/actions/types';
import type { TicketContent } from '@/utils/sends/content';

import { QuotedText } from './QuotedText';

interface TicketDetailsProps {
  content: TicketContent;
  summary: ActionSummary;
}

export function TicketDetails({ content, summary }: TicketDetailsProps) {
  const { t } = useTranslation();
  const { subject, description, category, screenshotId } = content.arguments;

  return (
    <>
      <CardHeader {...summary} subtitle={category && t(`sends.ticket.categories.${category}`)} />
      <QuotedText label={t('sends.ticket.subject')} text={subject} />
      <QuotedText label={t('sends.ticket.description')} text={description} />
      {screenshotId ? (
        <DetailRow label={t('sends.screenshot.label')} value={t('sends.screenshot.attached')} />
      ) : null}
      {content.receiptEmail ? (
        <DetailRow label={t('sends.ticket.receipt')} value={content.receiptEmail} />
      ) : null}
    </>
  );
}
