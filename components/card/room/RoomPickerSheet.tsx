import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet/Sheet';
import { Badge } from '@/components/ui/Badge';
import { CentreSections } from '@/components/ui/CentreSections';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useUserRoom } from '@/hooks/useCurrentRoom';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';

interface RoomPickerSheetProps {
  isOpen: boolean;
  selectedRoomId?: string;
  onSelect: (roomId: string) => void;
  onClose: () => void;
}

export function RoomPickerSheet({ selectedRoomId, onSelect, ...sheetProps }: RoomPickerSheetProps) {
  const { t } = useTranslation();
  const { memberships } = useSelectedCentre();
  const { userRoom } = useUserRoom();

  return (
    <Sheet title={t('room.chooseRoom')} {...sheetProps}>
      <CentreSections reports={memberships.filter(({ rooms }) => rooms.length > 0)}>
        {({ rooms }) => (
          <ListGroup>
            {rooms.map(({ id, name }) => (
              <ListRow
                key={id}
                role="radio"
                checked={id === selectedRoomId}
                title={name}
                trailing={
                  id === userRoom?.id && <Badge tone="primary" label={t('room.yourRoom')} />
                }
                onPress={() => onSelect(id)}
              />
            ))}
          </ListGroup>
        )}
      </CentreSections>
    </Sheet>
  );
}
