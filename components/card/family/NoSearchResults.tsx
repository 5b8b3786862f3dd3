import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

import { useSearch } from './SearchProvider';

interface NoSearchResultsProps {
  /** Shown when the list is empty without a search. */
  emptyMessage: string;
}

export function NoSearchResults({ emptyMessage }: NoSearchResultsProps) {
  const { t } = useTranslation();
  const { search, clearSearch } = useSearch();

  if (!search) return <EmptyState icon="home-heart" message={emptyMessage} />;
  return (
    <EmptyState
      icon="account-search-outline"
      message={t('families.search.noMatch', { search })}
      action={{ label: t('families.search.showAll'), onPress: clearSearch }}
    />
  );
}
