import { ChildHeading } from '@/components/card/family/ChildHeading';
import { ContactList } from '@/components/card/family/ContactList';
import { HealthAlertList } from '@/components/card/room/HealthAlertList';
import { Sheet } from '@/components/sheet/Sheet';
import type { RollChild } from '@/utils/roll/types';

interface RollContactSheetProps {
  sheet: RollChild;
  onClose: () => void;
}

/** Shows the contacts that came with the roll, so it needs no connection. */
export function RollContactSheet({ sheet, onClose }: RollContactSheetProps) {
  const { child, healthAlerts, contacts } = sheet;

  return (
    <Sheet isOpen onClose={onClose}>
      <ChildHeading child={child} />
      <HealthAlertList alerts={healthAlerts} />
      <ContactList contacts={contacts} />
    </Sheet>
  );
}
