import { useCentrePermission } from '@/hooks/useCentrePermission';
import type { ContactSheet } from '@/utils/families/types';

import { BalanceCard } from './BalanceCard';
import { ContactList } from './ContactList';
import { SendButtons } from './SendButtons';

interface FamilyDetailsProps {
  centreId: string;
  sheet: ContactSheet;
  onNavigate?: () => void;
}

export function FamilyDetails({ centreId, sheet, onNavigate }: FamilyDetailsProps) {
  const canSeeBalance = useCentrePermission(centreId, 'balances');

  return (
    <>
      <ContactList contacts={sheet.contacts} />
      {canSeeBalance && <BalanceCard childId={sheet.child.id} />}
      <SendButtons centreId={centreId} childId={sheet.child.id} onNavigate={onNavigate} />
    </>
  );
}
