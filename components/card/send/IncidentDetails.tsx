import { useTranslation } from 'react-i18next';

import { CardHeader } from '@/components/ui/CardHeader';
import { DetailRow } from '@/components/ui/DetailRow';
import type { ActionSummary } from '@/utils/actions/types';
import { getServerTime } from '@/utils/api/serverClock';
import { formatRelativeDay, getLocalDate, joinDetails } from '@/utils/format';
import type { IncidentContent } from '@/utils/sends/content';

import { QuotedText } from './QuotedText';

interface IncidentDetailsProps {
  content: IncidentContent;
  summary: ActionSummary;
  timezone: string;
}

const DETAIL_FIELDS = ['location', 'injury', 'firstAid', 'witnesses'] as const;

export function IncidentDetails({ content, summary, timezone }: IncidentDetailsProps) {
  const { t } = useTranslation();
  const { child, arguments: incident } = content;
  const today = getLocalDate(getServerTime(), timezone);
  const day = formatRelativeDay(incident.date ?? today, today);

  return (
    <>
      <CardHeader {...summary} subtitle={joinDetails([child?.name, child?.roomName])} />
      <QuotedText text={incident.description} />
      <DetailRow
        label={t('sends.incident.when')}
        value={
          incident.time ? `${day} ${incident.time}` : t('sends.incident.timeNotStated', { day })
        }
      />
      {DETAIL_FIELDS.map((field) => (
        <DetailRow
          key={field}
          label={t(`sends.incident.${field}`)}
          value={incident[field] || t('sends.notStated')}
        />
      ))}
    </>
  );
}
