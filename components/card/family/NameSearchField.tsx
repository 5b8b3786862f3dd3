import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/ui/IconButton';

import { useSearch } from './SearchProvider';

interface NameSearchFieldProps {
  placeholder: string;
}

export function NameSearchField({ placeholder }: NameSearchFieldProps) {
  const { t } = useTranslation();
  const { search, clearSearch } = useSearch();

  return (
    <TextField
      name="search"
      label={t('families.search.label')}
      placeholder={placeholder}
      icon="magnify"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        search !== '' && (
          <IconButton
            icon="close"
            variant="plain"
            accessibilityLabel={t('families.search.clear')}
            onPress={clearSearch}
          />
        )
      }
    />
  );
}
