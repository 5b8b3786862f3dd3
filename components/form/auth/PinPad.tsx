import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { PIN_LENGTH } from '@/utils/session';

const DIGITS = [...'1234567890'];

interface PinPadProps {
  error?: string;
  /** The pad ignores further digits until this settles, and then clears itself. */
  onComplete: (pin: string) => Promise<void>;
}

export function PinPad({ error, onComplete }: PinPadProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [pin, setPin] = useState('');
  const isComplete = pin.length === PIN_LENGTH;
  useAnnouncement(error);

  function appendDigit(digit: string) {
    const nextPin = pin + digit;
    setPin(nextPin);
    if (nextPin.length === PIN_LENGTH) void onComplete(nextPin).finally(() => setPin(''));
  }

  return (
    <View style={styles.pad}>
      <View
        accessible
        aria-label={t('sharedDevice.pinProgress', { entered: pin.length, total: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index < pin.length
                ? { borderColor: colors.primary, backgroundColor: colors.primary }
                : { borderColor: colors.controlBorder },
            ]}
          />
        ))}
      </View>
      <Text role="alert" color="danger" align="center" style={styles.error}>
        {error}
      </Text>
      <View style={styles.keys}>
        {DIGITS.map((digit) => (
          <Touchable
            key={digit}
            disabled={isComplete}
            onPress={() => appendDigit(digit)}
            style={[styles.key, { backgroundColor: colors.background }]}
          >
            <Text variant="title" weight="medium">
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('sharedDevice.deleteDigit')}
          disabled={isComplete}
          onPress={() => setPin(pin.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} color="textMuted" />
        </Touchable>
      </View>
    </View>
  );
}

const KEY_WIDTH = 82;

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: radii.pill },
  // Reserves a line, so that the keys do not move when an error appears.
  error: { minHeight: 21 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.md,
    width: KEY_WIDTH * 3 + spacing.md * 2,
  },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    width: KEY_WIDTH,
    height: 60,
    borderRadius: radii.pill,
  },
});
