import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import type { Contact } from '@/utils/families/types';

import { ContactRow } from './ContactRow';

interface ContactListProps {
  contacts: readonly Contact[];
}

function getGroup({ isParent, isEmergency }: Contact) {
  if (isParent) return 'parents';
  return isEmergency ? 'emergency' : 'other';
}

/** The groups follow the order of `contacts`, in which a requested contact comes first. */
export function ContactList({ contacts }: ContactListProps) {
  const { t } = useTranslation();

  if (contacts.length === 0) {
    return (
      <Callout
        tone="warning"
        title={t('families.noContactsTitle')}
        text={t('families.noContactsText')}
      />
    );
  }

  return [...new Set(contacts.map(getGroup))].map((group) => (
    <Section key={group} title={t(`families.groups.${group}`)}>
      <ListGroup>
        {contacts
          .filter((contact) => getGroup(contact) === group)
          .map((contact) => (
            <ContactRow key={contact.id} contact={contact} />
          ))}
      </ListGroup>
    </Section>
  ));
}
