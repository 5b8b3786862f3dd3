import { useTranslation } from 'react-i18next';

import { RowSection } from '@/components/card/day/RowSection';
import { ActionSheet } from '@/components/sheet/action/ActionSheet';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActionSheet } from '@/hooks/useActionSheet';
import type { RoomSummary, SummaryReport } from '@/utils/day/types';
import { formatClockTime, getFirstName } from '@/utils/format';

import { ChildSummaryRow } from './ChildSummaryRow';
import { RoomTotals } from './RoomTotals';

interface RoomDayProps {
  report: SummaryReport;
  summary: RoomSummary;
  isEmbedded?: boolean;
}

export function RoomDay({ report, summary, isEmbedded }: RoomDayProps) {
  const { t } = useTranslation();
  const actionSheet = useActionSheet(report.centre.id);
  const count = summary.missingSignOutCount;
  const firstMissing = summary.children.find((child) => child.isSignOutMissing);
  const totals = <RoomTotals summary={summary} />;

  function proposeSignOut(childId: string) {
    actionSheet.proposeRecord({ tool: 'sign_out_child', childId, date: report.date });
  }

  if (summary.children.length === 0) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        message={t('summary.empty', { roomName: summary.room.name })}
      />
    );
  }
  return (
    <>
      {firstMissing && (
        <Callout
          tone="danger"
          title={t('summary.missingSignOuts', { count })}
          text={t('summary.missingSignOutHint', {
            count,
            name: getFirstName(firstMissing.name),
            time: formatClockTime(firstMissing.usualLeave),
          })}
        />
      )}
      {isEmbedded ? totals : <Card>{totals}</Card>}
      <RowSection isEmbedded={isEmbedded}>
        {summary.children.map((child) => (
          <ChildSummaryRow
            key={child.id}
            report={report}
            child={child}
            onSignOut={() => proposeSignOut(child.id)}
          />
        ))}
      </RowSection>
      <ActionSheet controller={actionSheet} />
    </>
  );
}
