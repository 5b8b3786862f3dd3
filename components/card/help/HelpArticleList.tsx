import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Schema } from '@/utils/api/types';

interface HelpArticleListProps {
  articles: Schema<'HelpSource'>[];
}

export function HelpArticleList({ articles }: HelpArticleListProps) {
  const { t } = useTranslation();
  const categories = [...new Set(articles.map(({ category }) => category))];

  if (articles.length === 0)
    return <EmptyState icon="book-open-outline" message={t('help.empty')} />;

  return categories.map((category) => (
    <Section key={category} title={category}>
      <ListGroup>
        {articles
          .filter((article) => article.category === category)
          .map(({ slug, title, url }) => (
            <ListRow
              key={slug}
              role="link"
              title={title}
              titleWeight="medium"
              showChevron
              onPress={() => openBrowserAsync(url)}
            />
          ))}
      </ListGroup>
    </Section>
  ));
}
