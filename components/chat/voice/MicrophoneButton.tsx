import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { VoiceInput } from '@/hooks/useVoiceInput';

interface MicrophoneButtonProps {
  voice: VoiceInput;
  disabled?: boolean;
}

/** How far a thumb can drift from the button without ending the dictation. */
const PRESS_RETENTION_OFFSET = 120;

export function MicrophoneButton({ voice, disabled = false }: MicrophoneButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isListening = voice.phase === 'listening';
  const isDisabled = disabled && !voice.isActive;
  const toggleDictation = voice.isActive ? voice.stop : voice.start;

  useEffect(() => {
    if (isListening) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }, [isListening]);

  return (
    <Pressable
      role="button"
      aria-label={t(voice.isActive ? 'voice.stop' : 'voice.start')}
      accessibilityHint={voice.isActive ? undefined : t('voice.startHint')}
      disabled={isDisabled}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={voice.start}
      onPressOut={voice.stop}
      // A screen reader cannot hold: VoiceOver sends the tap, and TalkBack the action.
      onAccessibilityTap={toggleDictation}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleDictation}
    >
      {voice.isActive && <View style={[styles.halo, { backgroundColor: colors.brand }]} />}
      <View
        style={[styles.button, { backgroundColor: isDisabled ? colors.border : colors.primary }]}
      >
        <Icon name="microphone" size={26} color={isDisabled ? 'textMuted' : 'onPrimary'} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: -7, borderRadius: radii.pill, opacity: 0.3 },
  button: {
    width: sizes.microphone,
    height: sizes.microphone,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
