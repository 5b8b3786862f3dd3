import { useState } from 'react';

import { FamilyContactSheet } from '@/components/sheet/family/FamilyContactSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { describeChild } from '@/utils/families/directory';
import type { ContactSheet, ContactsReport } from '@/utils/families/types';

import { ContactRow } from './ContactRow';
import { FamilyRow } from './FamilyRow';

interface ContactsCardProps {
  report: ContactsReport;
}

export function ContactsCard({ report }: ContactsCardProps) {
  const [openSheet, setOpenSheet] = useState<ContactSheet | null>(null);

  return (
    <>
      {report.sheets.map((sheet) => (
        <ListGroup key={sheet.child.id}>
          <FamilyRow
            sheet={sheet}
            subtitle={describeChild(sheet.child)}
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
