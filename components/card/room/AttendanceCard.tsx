import { useTranslation } from 'react-i18next';

import type { ColorName } from '@/constants/theme';
import { listChildren } from '@/utils/room/rooms';
import type { Presence, RoomStatusReport } from '@/utils/room/types';

import { NameGroup } from './NameGroup';
import { RoomReportCard } from './RoomReportCard';

interface AttendanceCardProps {
  report: RoomStatusReport;
}

const presenceGroups: { presence: Presence; color: ColorName }[] = [
  { presence: 'here', color: 'primary' },
  { presence: 'expected', color: 'warning' },
  { presence: 'gone', color: 'textMuted' },
  { presence: 'absent', color: 'textMuted' },
];

export function AttendanceCard({ report }: AttendanceCardProps) {
  const { t } = useTranslation();

  return (
    <RoomReportCard
      report={report}
      icon="account-group-outline"
      tone="primary"
      title={t('room.child.attendance')}
      rooms={report.rooms.filter(({ children }) =>
        children.some((child) => child.presence !== 'notBooked'),
      )}
      emptyMessage={t('room.noAttendance')}
    >
      {(status) =>
        presenceGroups.map(({ presence, color }) => {
          const names = listChildren(status, presence).map((child) => child.name);
          const label = `${t(`room.presence.${presence}`)} · ${names.length}`;
          return <NameGroup key={presence} label={label} color={color} names={names} />;
        })
      }
    </RoomReportCard>
  );
}
