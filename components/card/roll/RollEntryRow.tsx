import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { RollCallController } from '@/hooks/useRollCall';
import type { RollEntry } from '@/utils/roll/rows';
import type { RollChild } from '@/utils/roll/types';

import { RollChildRow } from './RollChildRow';

interface RollEntryRowProps {
  entry: RollEntry;
  controller: RollCallController;
  onOpenContacts: (sheet: RollChild) => void;
}

export function RollEntryRow({ entry, controller, onOpenContacts }: RollEntryRowProps) {
  const { t } = useTranslation();
  const toggleEntry = () => controller.togglePerson(entry.id);

  switch (entry.type) {
    case 'child':
      return (
        <RollChildRow
          sheet={entry.sheet}
          isAccounted={entry.isAccounted}
          onToggle={toggleEntry}
          onOpenContacts={() => onOpenContacts(entry.sheet)}
        />
      );
    case 'staff':
      return (
        <ListRow
          role="checkbox"
          checked={entry.isAccounted}
          title={entry.member.name}
          subtitle={t(`roll.staffActivity.${entry.member.activity}`)}
          leading={<IconTile icon="badge-account-outline" tone="neutral" size={44} />}
          onPress={toggleEntry}
        />
      );
    case 'added':
      return (
        <ListRow
          title={entry.name}
          subtitle={t('roll.accountedFor')}
          leading={<Avatar name={entry.name} size={44} selected />}
          action={
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel={t('roll.removeName', { name: entry.name })}
              onPress={() => controller.removeName(entry.name)}
            />
          }
        />
      );
  }
}
