import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { MenuItem } from '@/constants/navigation';

interface MenuRowProps {
  item: MenuItem;
}

export function MenuRow({ item }: MenuRowProps) {
  const { t } = useTranslation();

  return (
    <ListRow
      title={t(`navigation.items.${item.key}.title`)}
      subtitle={t(`navigation.items.${item.key}.description`)}
      leading={<IconTile icon={item.icon} tone={item.tone} />}
      onPress={() => router.navigate(item.href)}
    />
  );
}
