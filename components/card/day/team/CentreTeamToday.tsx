import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingSignOutButton } from '@/components/card/day/MissingSignOutButton';
import { RowSection } from '@/components/card/day/RowSection';
import { ActionSheet } from '@/components/sheet/action/ActionSheet';
import { Callout } from '@/components/ui/Callout';
import { StatTile } from '@/components/ui/StatTile';
import { TileRow } from '@/components/ui/TileRow';
import { useActionSheet } from '@/hooks/useActionSheet';
import type { StaffPresence, TeamReport } from '@/utils/day/types';
import { formatLongDate } from '@/utils/format';

import { StaffRow } from './StaffRow';
import { StaffToolSheet } from './StaffToolSheet';
import { TeamToday } from './TeamToday';

interface CentreTeamTodayProps {
  report: TeamReport;
}

export function CentreTeamToday({ report }: CentreTeamTodayProps) {
  const { t } = useTranslation();
  const actionSheet = useActionSheet(report.centre.id);
  const [selectedStaff, setSelectedStaff] = useState<StaffPresence>();

  function countStaff(activity: StaffPresence['activity']) {
    return report.signedIn.filter((presence) => presence.activity === activity).length;
  }

  return (
    <>
      <TileRow>
        <StatTile value={countStaff('inRoom')} label={t('team.counts.onFloor')} />
        <StatTile value={countStaff('onBreak')} label={t('team.counts.onBreak')} />
        <StatTile value={report.onLeave.length} label={t('team.counts.onLeave')} />
      </TileRow>
      {!report.responsiblePerson && report.signedIn.length > 0 && (
        <Callout
          tone="warning"
          title={t('team.nobodyInCharge')}
          text={t('team.nobodyInChargeHint')}
        />
      )}
      <RowSection title={t('team.sections.forgotten')} tone="warning">
        {report.forgottenSignOuts.map(({ staffId, staffName, date }) => (
          <StaffRow
            key={`${staffId}:${date}`}
            name={staffName}
            details={[formatLongDate(date)]}
            action={
              <MissingSignOutButton
                name={staffName}
                onPress={() => actionSheet.proposeRecord({ tool: 'sign_out_staff', staffId, date })}
              />
            }
          />
        ))}
      </RowSection>
      <TeamToday report={report} onSelectStaff={setSelectedStaff} />
      {selectedStaff && (
        <StaffToolSheet
          presence={selectedStaff}
          isInCharge={selectedStaff.staffId === report.responsiblePerson?.id}
          onPropose={actionSheet.proposeRecord}
          onClose={() => setSelectedStaff(undefined)}
        />
      )}
      <ActionSheet controller={actionSheet} />
    </>
  );
}
