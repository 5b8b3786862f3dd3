import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/ui/SectionHeading';
import type { ChildStatus, RoomStatusReport } from '@/utils/room/types';

import { HealthAlertList } from './HealthAlertList';
import { MissingHealthDataNotice } from './MissingHealthDataNotice';
import { RoomReportCard } from './RoomReportCard';

interface HealthAlertsCardProps {
  report: RoomStatusReport;
}

function hasHealthAlert(child: ChildStatus): boolean {
  return child.healthAlerts.length > 0;
}

export function HealthAlertsCard({ report }: HealthAlertsCardProps) {
  const { t } = useTranslation();

  if (!report.hasHealthData) return <MissingHealthDataNotice />;

  return (
    <RoomReportCard
      report={report}
      icon="medical-bag"
      tone="danger"
      title={t('room.health.title')}
      rooms={report.rooms.filter(({ children }) => children.some(hasHealthAlert))}
      emptyMessage={t('room.health.none')}
    >
      {({ children }) =>
        children.filter(hasHealthAlert).map(({ id, name, presence, healthAlerts }) => (
          <Fragment key={id}>
            <SectionHeading title={name} detail={t(`room.presence.${presence}`)} />
            <HealthAlertList alerts={healthAlerts} />
          </Fragment>
        ))
      }
    </RoomReportCard>
  );
}
