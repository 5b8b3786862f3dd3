import { isBefore } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { RowSection } from '@/components/card/day/RowSection';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import i18n from '@/i18n';
import type { RosterShift, StaffPresence, TeamReport } from '@/utils/day/types';
import { formatShortDuration, formatTimeRange, getElapsedMinutes } from '@/utils/format';

import { LeaveRow } from './LeaveRow';
import { PresenceRow } from './PresenceRow';
import { ShiftRow } from './ShiftRow';
import { StaffRow } from './StaffRow';

interface TeamTodayProps {
  report: TeamReport;
  isEmbedded?: boolean;
  onSelectStaff?: (presence: StaffPresence) => void;
}

function formatLateness({ startsAt, endsAt }: RosterShift, generatedAt: string): string {
  if (isBefore(endsAt, generatedAt)) return i18n.t('team.missedShift');
  const minutes = getElapsedMinutes(startsAt, generatedAt);
  return minutes === 0
    ? i18n.t('team.dueNow')
    : i18n.t('team.late', { duration: formatShortDuration(minutes) });
}

export function TeamToday({ report, isEmbedded, onSelectStaff }: TeamTodayProps) {
  const { t } = useTranslation();
  const { lateShifts, onLeave, signedIn, upcomingShifts, signedOut } = report;
  const { timezone } = report.centre;

  if ([lateShifts, onLeave, signedIn, upcomingShifts, signedOut].flat().length === 0) {
    return <EmptyState icon="account-group-outline" message={t('team.emptyToday')} />;
  }
  return (
    <>
      <RowSection title={t('team.sections.late')} tone="warning" isEmbedded={isEmbedded}>
        {lateShifts.map((shift) => (
          <ShiftRow
            key={shift.id}
            shift={shift}
            timezone={timezone}
            trailing={<Badge tone="warning" label={formatLateness(shift, report.generatedAt)} />}
          />
        ))}
      </RowSection>
      <RowSection title={t('team.onLeave')} isEmbedded={isEmbedded}>
        {onLeave.map((leave) => (
          <LeaveRow key={leave.staffId} leave={leave} />
        ))}
      </RowSection>
      <RowSection title={t('team.sections.signedIn')} isEmbedded={isEmbedded}>
        {signedIn.map((presence) => (
          <PresenceRow
            key={presence.staffId}
            report={report}
            presence={presence}
            onPress={onSelectStaff && (() => onSelectStaff(presence))}
          />
        ))}
      </RowSection>
      <RowSection title={t('team.sections.upcoming')} isEmbedded={isEmbedded}>
        {upcomingShifts.map((shift) => (
          <ShiftRow key={shift.id} shift={shift} timezone={timezone} />
        ))}
      </RowSection>
      <RowSection title={t('team.sections.signedOut')} isEmbedded={isEmbedded}>
        {signedOut.map(({ staffId, staffName, signedInAt, signedOutAt }) => (
          <StaffRow
            key={staffId}
            name={staffName}
            details={[formatTimeRange(signedInAt, signedOutAt, timezone)]}
          />
        ))}
      </RowSection>
    </>
  );
}
