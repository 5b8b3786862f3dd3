import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { spacing } from '@/constants/theme';

interface MicrophonePromptProps {
  onDismiss: () => void;
}

export function MicrophonePrompt({ onDismiss }: MicrophonePromptProps) {
  const { t } = useTranslation();

  function openSettings() {
    onDismiss();
    void Linking.openSettings();
  }

  return (
    <View style={styles.container}>
      <Callout
        tone="warning"
        icon="microphone-off"
        title={t('voice.deniedTitle')}
        text={t('voice.notices.denied')}
      />
      <View style={styles.buttons}>
        <Button label={t('voice.dismiss')} variant="muted" size="compact" onPress={onDismiss} />
        <Button
          label={t('voice.openSettings')}
          variant="tonal"
          size="compact"
          onPress={openSettings}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
