import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface MissingSignOutButtonProps {
  /** The child or staff member whose sign-out is missing. */
  name: string;
  onPress: () => void;
}

export function MissingSignOutButton({ name, onPress }: MissingSignOutButtonProps) {
  const { t } = useTranslation();

  return (
    <Button
      variant="tonal"
      size="compact"
      label={t('summary.signOut')}
      accessibilityLabel={t('summary.signOutName', { name })}
      onPress={onPress}
    />
  );
}
