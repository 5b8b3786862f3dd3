import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function ForbiddenState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      title={t('common.forbidden')}
      message={t('common.forbiddenHint')}
    />
  );
}
