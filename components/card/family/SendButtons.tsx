import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useCentrePermission } from '@/hooks/useCentrePermission';

interface SendButtonsProps {
  centreId?: string;
  childId?: string;
  onNavigate?: () => void;
}

export function SendButtons({ centreId, childId, onNavigate }: SendButtonsProps) {
  const { t } = useTranslation();
  const canMessage = useCentrePermission(centreId, 'parentMessages');

  function openForm(pathname: '/message' | '/incident') {
    onNavigate?.();
    router.push({ pathname, params: { centreId, childId } });
  }

  return (
    <View style={styles.row}>
      {canMessage && (
        <Button
          label={t('families.message')}
          accessibilityLabel={t('families.writeMessage')}
          icon="email-outline"
          variant="outline"
          onPress={() => openForm('/message')}
          style={styles.button}
        />
      )}
      <Button
        label={t('families.incident')}
        accessibilityLabel={t('families.draftIncident')}
        icon="bandage"
        variant="outline"
        onPress={() => openForm('/incident')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
