import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RollCallController } from '@/hooks/useRollCall';
import type { RollCall } from '@/utils/roll/types';

interface RollCallButtonsProps {
  rollCall: RollCall;
  controller: RollCallController;
}

export function RollCallButtons({ rollCall, controller }: RollCallButtonsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <View style={styles.buttons}>
      <Button
        variant="outline"
        label={t('roll.discard.label')}
        onPress={() => setIsConfirmingDiscard(true)}
      />
      <Button
        label={isOnline ? t('roll.save') : t('roll.saveOffline')}
        disabled={!isOnline}
        onPress={() => controller.proposeRollCall(rollCall)}
        style={styles.save}
      />
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title={t('roll.discard.title')}
        message={t('roll.discard.message')}
        confirmLabel={t('roll.discard.confirm')}
        destructive
        onConfirm={() => controller.discardRollCall(rollCall)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  save: { flex: 1 },
});
