import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useChildContacts } from '@/hooks/useChildContacts';
import { listRestrictedContacts } from '@/utils/families/directory';

interface CollectionRestrictionsProps {
  childId: string;
}

/** For a child who has a restriction. It is flagged even when the contacts cannot be loaded. */
export function CollectionRestrictions({ childId }: CollectionRestrictionsProps) {
  const { t } = useTranslation();
  const sheet = useChildContacts(childId).data?.sheet;
  if (!sheet) {
    return (
      <Callout tone="danger" icon="account-cancel-outline" title={t('families.restriction')} />
    );
  }

  return listRestrictedContacts(sheet).map(({ id, name, collectionRestriction }) => (
    <Callout
      key={id}
      tone="danger"
      icon="account-cancel-outline"
      title={t('families.restrictionFor', { name })}
      text={collectionRestriction}
    />
  ));
}
