import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { useCapabilities } from '@/hooks/useCapabilities';

import { CapabilitiesCard } from './CapabilitiesCard';

export function Starters() {
  const { t } = useTranslation();
  const starters = useCapabilities().data?.starters;

  if (!starters) return null;
  return (
    <Section title={t('chat.trySaying')}>
      <CapabilitiesCard examples={starters} showsLink={false} />
    </Section>
  );
}
