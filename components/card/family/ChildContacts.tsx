import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { useApiQuery } from '@/hooks/useApiQuery';

import { FamilyDetails } from './FamilyDetails';

interface ChildContactsProps {
  childId: string;
}

export function ChildContacts({ childId }: ChildContactsProps) {
  const query = useApiQuery('/contacts', { query: { childId } });

  return (
    <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {([report]) =>
        report?.sheets[0] && <FamilyDetails centreId={report.centre.id} sheet={report.sheets[0]} />
      }
    </QueryContent>
  );
}
