import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { EMERGENCY_ROLL_ITEM, MENU_SECTIONS } from '@/constants/navigation';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';

import { MenuRow } from './MenuRow';

export function MoreMenu() {
  const { t } = useTranslation();
  const { permissions } = useSelectedCentre();

  return (
    <>
      <ListGroup>
        <MenuRow item={EMERGENCY_ROLL_ITEM} />
      </ListGroup>
      {MENU_SECTIONS.map(({ key, items }) => (
        <Section key={key} title={t(`navigation.sections.${key}`)}>
          <ListGroup>
            {items
              .filter(({ permission }) => !permission || permissions.includes(permission))
              .map((item) => (
                <MenuRow key={item.key} item={item} />
              ))}
          </ListGroup>
        </Section>
      ))}
    </>
  );
}
