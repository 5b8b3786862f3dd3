import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  name: string;
  isRejected: boolean;
  onComplete: () => void;
}

/** Digits typed or pasted after a complete code start a new one. */
function extractCode(text: string): string {
  const digits = text.replace(/\D/g, '');
  return digits.length > CODE_LENGTH ? digits.slice(CODE_LENGTH, CODE_LENGTH * 2) : digits;
}

/** One invisible input lies over the boxes, so that autofill, paste and screen readers work. */
export function CodeField({ name, isRejected, onComplete }: CodeFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);

  async function handleChange(text: string) {
    const code = extractCode(text);
    await Promise.all([setTouched(false, false), setValue(code)]);
    if (code.length === CODE_LENGTH && code !== value) onComplete();
  }

  function getBorderColor(index: number) {
    if (isRejected && value.length === CODE_LENGTH) return colors.danger;
    return isFocused && index === value.length ? colors.brand : colors.controlBorder;
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.box, { borderColor: getBorderColor(index) }]}>
              <Text variant="heading" tabular maxFontSizeMultiplier={1.5} style={styles.digit}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code.label')}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          keyboardType="number-pad"
          selectionColor="transparent"
          value={value}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {touched && error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderWidth: 1.5,
    borderRadius: radii.tile,
  },
  digit: { fontSize: 24, lineHeight: 30 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
