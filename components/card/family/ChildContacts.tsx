import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { useChildContacts } from '@/hooks/useChildContacts';

import { FamilyDetails } from './FamilyDetails';

interface ChildContactsProps {
  childId: string;
}

export function ChildContacts({ childId }: ChildContactsProps) {
  const query = useChildContacts(childId);

  return (
    <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {({ centre, sheet }) => <FamilyDetails centreId={centre.id} sheet={sheet} />}
    </QueryContent>
  );
}
