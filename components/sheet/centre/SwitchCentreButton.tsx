import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useMemberships } from '@/hooks/useMemberships';

import { CentreSwitcherSheet } from './CentreSwitcherSheet';

/** Renders nothing for a user with one centre. */
export function SwitchCentreButton() {
  const { t } = useTranslation();
  const memberships = useMemberships();
  const [isOpen, setIsOpen] = useState(false);

  if (memberships.length < 2) return null;

  return (
    <>
      <Button
        label={t('centres.switch')}
        accessibilityLabel={t('centres.switchTitle')}
        icon="swap-horizontal"
        variant="outline"
        size="compact"
        onPress={() => setIsOpen(true)}
      />
      <CentreSwitcherSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
