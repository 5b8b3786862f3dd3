import { useTranslation } from 'react-i18next';

import { NoSearchResults } from '@/components/card/family/NoSearchResults';
import { useSearch } from '@/components/card/family/SearchProvider';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { searchSheetsByRoom } from '@/utils/families/directory';
import type { ContactSheet } from '@/utils/families/types';
import { formatAge } from '@/utils/format';

interface ChildOptionsProps {
  sheets: readonly ContactSheet[];
  selectedIds: readonly string[];
  allowsMultiple?: boolean;
  /** Receives one child's id, or the ids of a whole room. */
  onPress: (childIds: string[]) => void;
}

export function ChildOptions({ sheets, selectedIds, allowsMultiple, onPress }: ChildOptionsProps) {
  const { t } = useTranslation();
  const { search } = useSearch();
  const rooms = searchSheetsByRoom(sheets, search);

  if (rooms.length === 0) return <NoSearchResults emptyMessage={t('families.noChildren')} />;

  return (
    <>
      {allowsMultiple && !search && (
        <Section title={t('sends.picker.wholeRoom')}>
          <ChipRow wrap>
            {rooms.map((room) => (
              <Chip
                key={room.roomName}
                role="checkbox"
                label={room.roomName}
                selected={room.sheets.every(({ child }) => selectedIds.includes(child.id))}
                onPress={() => onPress(room.sheets.map(({ child }) => child.id))}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      {rooms.map((room) => (
        <Section key={room.roomName} title={room.roomName}>
          <ListGroup>
            {room.sheets.map(({ child }) => (
              <ListRow
                key={child.id}
                role={allowsMultiple ? 'checkbox' : 'radio'}
                checked={selectedIds.includes(child.id)}
                leading={<Avatar name={child.name} />}
                title={child.name}
                subtitle={formatAge(child.ageMonths)}
                onPress={() => onPress([child.id])}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </>
  );
}
