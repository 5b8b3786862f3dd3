import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { EMERGENCY_ROLL_ITEM, type MenuItem } from '@/constants/navigation';
import type { Schema } from '@/utils/api/types';

interface LinkCardProps {
  screen: Schema<'LinkCard'>['screen'];
}

const linksByScreen: Record<LinkCardProps['screen'], Omit<MenuItem, 'key'>> = {
  emergencyRoll: EMERGENCY_ROLL_ITEM,
  families: { href: '/families', icon: 'home-heart', tone: 'info' },
  room: { href: '/room', icon: 'account-group-outline', tone: 'primary' },
};

export function LinkCard({ screen }: LinkCardProps) {
  const { t } = useTranslation();
  const { href, icon, tone } = linksByScreen[screen];

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(`chat.links.${screen}`)}
        onPress={() => router.navigate(href)}
      />
    </ListGroup>
  );
}
