import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/sheet/action/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useActionSheet } from '@/hooks/useActionSheet';
import type { RosterReport } from '@/utils/day/types';
import { formatLongDate } from '@/utils/format';

import { OwnWeek } from './OwnWeek';
import { ShiftCard } from './ShiftCard';
import { WeekBrowser } from './WeekBrowser';

interface CentreOwnDayProps {
  report: RosterReport;
}

export function CentreOwnDay({ report }: CentreOwnDayProps) {
  const { t } = useTranslation();
  const actionSheet = useActionSheet(report.centre.id);
  const { presence, responsiblePerson } = report;

  return (
    <>
      {report.forgottenSignOuts.map(({ date }) => (
        <Callout
          key={date}
          tone="warning"
          title={t('myDay.forgotten.title', { date: formatLongDate(date) })}
          action={{
            label: t('myDay.forgotten.action'),
            onPress: () => actionSheet.proposeRecord({ tool: 'sign_out_staff', date }),
          }}
        />
      ))}
      <ShiftCard report={report} onPropose={actionSheet.proposeRecord} />
      {presence && (
        <ListGroup testID="responsible-person">
          <ListRow
            leading={
              <IconTile
                icon="shield-account-outline"
                tone={responsiblePerson ? 'primary' : 'warning'}
              />
            }
            title={responsiblePerson?.name ?? t('ratios.responsiblePerson.nobody')}
            subtitle={t('ratios.responsiblePerson.title')}
            action={
              responsiblePerson?.id !== presence.staffId && (
                <Button
                  variant="text"
                  size="compact"
                  label={t('ratios.responsiblePerson.takeOver')}
                  onPress={() => actionSheet.proposeRecord({ tool: 'set_responsible_person' })}
                />
              )
            }
          />
        </ListGroup>
      )}
      <WeekBrowser route="/roster" report={report}>
        {(week) => <OwnWeek report={report} week={week} />}
      </WeekBrowser>
      <ActionSheet controller={actionSheet} />
    </>
  );
}
