import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListSkeleton, LoadingState, RoomView, Screen } from '@/components';
import { useOpenRoom } from '@/hooks/useCurrentRoom';

export default function RoomScreen() {
  const { t } = useTranslation();
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const { openRoom, isLoading } = useOpenRoom(roomId);

  if (openRoom) return <RoomView key={openRoom.room.id} {...openRoom} />;

  return (
    <Screen headerVariant="tab" title={t('room.title')}>
      {isLoading ? (
        <LoadingState>
          <ListSkeleton rowCount={8} />
        </LoadingState>
      ) : (
        <EmptyState icon="door-open" message={t('common.noRooms')} />
      )}
    </Screen>
  );
}
