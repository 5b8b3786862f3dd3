import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Schema } from '@/utils/api/types';

interface HelpSourceLinkProps {
  source: Schema<'HelpSource'>;
}

export function HelpSourceLink({ source: { title, url } }: HelpSourceLinkProps) {
  const { t } = useTranslation();

  return (
    <ListRow
      role="link"
      title={title}
      titleColor="textMuted"
      titleWeight="regular"
      accessibilityLabel={t('help.openArticleLabel', { title })}
      leading={<Icon name="book-open-outline" color="textMuted" />}
      trailing={
        <Text variant="caption" weight="semibold" color="primary">
          {t('help.openArticle')}
        </Text>
      }
      onPress={() => openBrowserAsync(url)}
    />
  );
}
