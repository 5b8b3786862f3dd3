import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamToday } from '@/components/card/day/team/TeamToday';
import { type TeamView, TeamViewControl } from '@/components/card/day/team/TeamViewControl';
import { TeamWeek } from '@/components/card/day/team/TeamWeek';
import type { TeamReport } from '@/utils/day/types';
import { formatWeekDates } from '@/utils/day/weeks';

import { ReportCard } from './ReportCard';

interface TeamCardProps {
  report: TeamReport;
}

export function TeamCard({ report }: TeamCardProps) {
  const { t } = useTranslation();
  const [view, setView] = useState<TeamView>(report.date === report.today ? 'today' : 'week');
  const params = view === 'week' ? { date: report.date } : {};

  return (
    <ReportCard
      testID="team-card"
      report={report}
      icon="account-group-outline"
      title={t('team.title')}
      detail={view === 'week' ? formatWeekDates(report.date) : undefined}
      link={{ label: t('team.open'), href: { pathname: '/team', params } }}
    >
      <TeamViewControl value={view} onChange={setView} />
      {view === 'today' ? (
        <TeamToday isEmbedded report={report} />
      ) : (
        <TeamWeek isEmbedded report={report} week={report.week} />
      )}
    </ReportCard>
  );
}
