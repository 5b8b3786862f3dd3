import { useTranslation } from 'react-i18next';

import { formatTime } from '@/utils/format';
import { listSleepingChildren } from '@/utils/room/rooms';
import type { RoomStatusReport } from '@/utils/room/types';

import { NameGroup } from './NameGroup';
import { RoomReportCard } from './RoomReportCard';

interface DueCareCardProps {
  report: RoomStatusReport;
}

export function DueCareCard({ report }: DueCareCardProps) {
  const { t } = useTranslation();
  const { timezone } = report.centre;

  return (
    <RoomReportCard
      report={report}
      icon="clock-outline"
      tone="warning"
      title={t('room.due.cardTitle')}
      rooms={report.rooms.filter(
        (status) => status.dueTasks.length > 0 || listSleepingChildren(status).length > 0,
      )}
      emptyMessage={t('room.due.nothing')}
    >
      {({ children, dueTasks }) => (
        <>
          {dueTasks.map(({ task, childIds }) => (
            <NameGroup
              key={task}
              label={t(`room.due.badges.${task}`)}
              color="warning"
              names={children.filter(({ id }) => childIds.includes(id)).map(({ name }) => name)}
            />
          ))}
          <NameGroup
            label={t('room.due.asleep')}
            color="sleep"
            names={children.flatMap(({ name, asleepSince }) =>
              asleepSince
                ? t('room.due.sleeper', { name, time: formatTime(asleepSince, timezone) })
                : [],
            )}
          />
        </>
      )}
    </RoomReportCard>
  );
}
