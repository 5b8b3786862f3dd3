import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export function RestrictionBadge() {
  const { t } = useTranslation();

  return (
    <Badge tone="danger" icon="account-cancel-outline" label={t('families.restrictionBadge')} />
  );
}
