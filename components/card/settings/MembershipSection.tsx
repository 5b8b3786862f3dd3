import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useMemberships } from '@/hooks/useMemberships';
import { joinDetails } from '@/utils/format';

export function MembershipSection() {
  const { t } = useTranslation();
  const memberships = useMemberships();

  return (
    <Section title={t('settings.centres', { count: memberships.length })}>
      <ListGroup>
        {memberships.map(({ centre, role, financialAccess }) => (
          <ListRow
            key={centre.id}
            title={centre.name}
            subtitle={joinDetails([
              t(`centres.roles.${role}`),
              financialAccess ? t('settings.financialAccess') : undefined,
            ])}
            leading={<IconTile icon="home-outline" tone="primary" />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
