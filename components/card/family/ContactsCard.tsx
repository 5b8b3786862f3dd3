import { useState } from 'react';

import { HealthAlertBadge } from '@/components/card/room/HealthAlertBadge';
import { FamilyContactSheet } from '@/components/sheet/family/FamilyContactSheet';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { describeChild } from '@/utils/families/directory';
import type { ContactSheet, ContactsReport } from '@/utils/families/types';

import { ContactRow } from './ContactRow';

interface ContactsCardProps {
  report: ContactsReport;
}

export function ContactsCard({ report }: ContactsCardProps) {
  const [openSheet, setOpenSheet] = useState<ContactSheet | null>(null);

  return (
    <>
      {report.sheets.map((sheet) => (
        <ListGroup key={sheet.child.id}>
          <ListRow
            leading={<Avatar name={sheet.child.name} />}
            title={sheet.child.name}
            subtitle={describeChild(sheet.child)}
            trailing={<HealthAlertBadge alerts={sheet.healthAlerts} />}
            showChevron={sheet.healthAlerts.length === 0}
            onPress={() => setOpenSheet(sheet)}
          />
          {sheet.contacts.map((contact) => (
            <ContactRow key={contact.id} contact={contact} />
          ))}
        </ListGroup>
      ))}
      {openSheet && (
        <FamilyContactSheet report={report} sheet={openSheet} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
