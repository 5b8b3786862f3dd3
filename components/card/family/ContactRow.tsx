import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import type { Contact } from '@/utils/families/types';
import { joinDetails } from '@/utils/format';

import { CallButton } from './CallButton';

interface ContactRowProps {
  contact: Contact;
}

const NO_BREAK_SPACE = '\u00a0';

export function ContactRow({ contact }: ContactRowProps) {
  const { t } = useTranslation();
  const { name, relation, phone, collectionRestriction } = contact;
  const phoneLabel = phone ? phone.replaceAll(' ', NO_BREAK_SPACE) : t('families.noPhone');
  const callVariant = collectionRestriction ? 'muted' : 'tonal';

  return (
    <ListRow
      title={name}
      subtitle={joinDetails([relation, phoneLabel])}
      action={phone ? <CallButton name={name} phone={phone} variant={callVariant} /> : null}
      footer={
        collectionRestriction ? (
          <Callout
            tone="danger"
            icon="account-cancel-outline"
            title={t('families.restriction')}
            text={collectionRestriction}
          />
        ) : null
      }
    />
  );
}
