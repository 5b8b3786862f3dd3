import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet/Sheet';
import { Badge } from '@/components/ui/Badge';
import { CentreSections } from '@/components/ui/CentreSections';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { describeOccupancy, isUserRoom } from '@/utils/room/rooms';
import type { RoomStatusReport } from '@/utils/room/types';

interface RoomPickerSheetProps {
  isOpen: boolean;
  reports: readonly RoomStatusReport[];
  selectedRoomId?: string;
  onSelect: (roomId: string) => void;
  onClose: () => void;
}

export function RoomPickerSheet({
  reports,
  selectedRoomId,
  onSelect,
  ...sheetProps
}: RoomPickerSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('room.chooseRoom')} {...sheetProps}>
      <CentreSections reports={reports.filter((report) => report.rooms.length > 0)}>
        {(report) => (
          <ListGroup>
            {report.rooms.map((status) => (
              <ListRow
                key={status.room.id}
                role="radio"
                checked={status.room.id === selectedRoomId}
                title={status.room.name}
                subtitle={describeOccupancy(status)}
                trailing={
                  isUserRoom({ report, status }) && (
                    <Badge tone="primary" label={t('room.yourRoom')} />
                  )
                }
                onPress={() => onSelect(status.room.id)}
              />
            ))}
          </ListGroup>
        )}
      </CentreSections>
    </Sheet>
  );
}
