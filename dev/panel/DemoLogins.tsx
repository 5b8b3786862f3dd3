import { Avatar, ListGroup, ListRow, Section } from '@/components';

import { listDemoLogins } from '../devApi';
import { useDevQuery } from './useDevQuery';

export function DemoLogins() {
  const { data: logins } = useDevQuery('logins', listDemoLogins);
  if (!logins) return null;

  return (
    <Section title="Logins" detail={`Password: ${logins[0].password}`}>
      <ListGroup>
        {logins.map(({ username, displayName, description }) => (
          <ListRow
            key={username}
            title={username}
            subtitle={description}
            leading={<Avatar name={displayName} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
