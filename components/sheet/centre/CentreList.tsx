import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useMemberships } from '@/hooks/useMemberships';
import { ALL_CENTRES } from '@/redux/centreSlice';
import { joinDetails } from '@/utils/format';

interface CentreListProps {
  /** A centre id or `ALL_CENTRES`. With a selection the rows are radio buttons. */
  selection?: string;
  includeAllCentres: boolean;
  onSelect: (selection: string) => void;
}

export function CentreList({ selection, includeAllCentres, onSelect }: CentreListProps) {
  const { t } = useTranslation();
  const memberships = useMemberships();

  const options = memberships.map(({ centre, role }) => ({
    value: centre.id,
    title: centre.name,
    subtitle: joinDetails([t(`centres.roles.${role}`), centre.state]),
  }));
  if (includeAllCentres && memberships.length > 1) {
    options.push({
      value: ALL_CENTRES,
      title: t('centres.all'),
      subtitle: t('centres.allDescription'),
    });
  }

  return (
    <ListGroup>
      {options.map(({ value, title, subtitle }) => (
        <ListRow
          key={value}
          title={title}
          subtitle={subtitle}
          leading={
            value === ALL_CENTRES ? (
              <IconTile icon="home-group" tone="info" />
            ) : (
              <IconTile icon="home-outline" tone="primary" />
            )
          }
          role={selection ? 'radio' : 'button'}
          checked={selection ? value === selection : undefined}
          onPress={() => onSelect(value)}
        />
      ))}
    </ListGroup>
  );
}
