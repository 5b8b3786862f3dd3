import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowSection } from '@/components/card/day/RowSection';
import { ActionSheet } from '@/components/sheet/action/ActionSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { useActionSheet } from '@/hooks/useActionSheet';
import { useCentreNavigation } from '@/hooks/useCentreNavigation';
import { useCentrePermission } from '@/hooks/useCentrePermission';
import type { BriefingFlag, BriefingReport } from '@/utils/day/types';

import { FlagRow } from './FlagRow';
import { HourlyForecast } from './HourlyForecast';

interface FlagListProps {
  report: BriefingReport;
  isEmbedded?: boolean;
}

export function FlagList({ report, isEmbedded }: FlagListProps) {
  const { t } = useTranslation();
  const actionSheet = useActionSheet(report.centre.id);
  const openScreen = useCentreNavigation(report.centre);
  const [breach, setBreach] = useState<BriefingFlag>();
  const canOpenTeam = useCentrePermission(report.centre.id, 'team');
  const canOpenSummary = useCentrePermission(report.centre.id, 'roomSummaries');

  function getPressHandler(flag: BriefingFlag): (() => void) | undefined {
    const { kind, date, roomId, staffId } = flag;
    if (kind === 'forecastBreach') return () => setBreach(flag);
    if (kind === 'noResponsiblePerson')
      return () => actionSheet.proposeRecord({ tool: 'set_responsible_person' });
    if (kind === 'staffSignOut')
      return () => actionSheet.proposeRecord({ tool: 'sign_out_staff', staffId, date });
    if (kind === 'vacantShift' && canOpenTeam) {
      return () => openScreen({ pathname: '/team', params: { date } });
    }
    if (kind === 'childSignOut' && canOpenSummary) {
      return () => openScreen({ pathname: '/summary', params: { date, roomId } });
    }
    return undefined;
  }

  return (
    <>
      {report.flags.length === 0 && (
        <Callout
          tone="primary"
          title={t(report.isWholeCentre ? 'briefing.allClear' : 'briefing.allClearForUser')}
          text={t('briefing.allClearDetail')}
        />
      )}
      <RowSection title={t('briefing.needsAction')} isEmbedded={isEmbedded}>
        {report.flags.map((flag, index) => (
          <FlagRow key={index} flag={flag} onPress={getPressHandler(flag)} />
        ))}
      </RowSection>
      {breach && (
        <Sheet
          isOpen
          title={breach.title}
          subtitle={breach.text}
          onClose={() => setBreach(undefined)}
        >
          <Card>
            <HourlyForecast
              report={report}
              roomId={breach.roomId ?? null}
              initialHour={breach.hour}
            />
          </Card>
        </Sheet>
      )}
      <ActionSheet controller={actionSheet} />
    </>
  );
}
