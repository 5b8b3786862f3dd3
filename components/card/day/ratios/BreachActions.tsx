import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TileRow } from '@/components/ui/TileRow';
import { useCentrePermission } from '@/hooks/useCentrePermission';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useEmergencyRoll } from '@/hooks/useEmergencyRoll';
import type { CentreRoom } from '@/utils/room/types';

interface BreachActionsProps extends CentreRoom {
  onMove: () => void;
}

/** Who is signed in to a room in breach, and what the user can do about it. */
export function BreachActions({ centre, room, onMove }: BreachActionsProps) {
  const { t } = useTranslation();
  const canOpenTeam = useCentrePermission(centre.id, 'team');
  const userId = useCurrentUser()?.id;
  const groups = useEmergencyRoll(centre.id).data?.groups ?? [];
  const roomStaff = groups
    .filter((group) => group.room?.id === room.id)
    .flatMap(({ staff }) => staff)
    .filter(({ activity }) => activity === 'inRoom');
  const userOnSite = groups.flatMap(({ staff }) => staff).find(({ id }) => id === userId);
  const canMove = userOnSite !== undefined && !roomStaff.includes(userOnSite);

  return (
    <>
      {roomStaff.length > 0 && (
        <Text variant="caption" color="textMuted">
          {t('ratios.inRoom', { names: roomStaff.map(({ name }) => name).join(', ') })}
        </Text>
      )}
      {(canMove || canOpenTeam) && (
        <TileRow minTileWidth={132}>
          {canMove && (
            <Button
              variant="tonal"
              size="compact"
              label={t('ratios.moveHere')}
              accessibilityLabel={t('ratios.moveToRoom', { roomName: room.name })}
              onPress={onMove}
            />
          )}
          {canOpenTeam && (
            <Button
              variant="outline"
              size="compact"
              label={t('team.open')}
              onPress={() => router.navigate('/team')}
            />
          )}
        </TileRow>
      )}
    </>
  );
}
