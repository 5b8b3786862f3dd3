import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, sizes, typography } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';

interface ComposerFieldProps {
  value: string;
  isListening: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** The window width, at the default text size, below which the full placeholder would wrap. */
const MIN_WIDTH_FOR_PLACEHOLDER = 360;

export function ComposerField({ value, isListening, onChangeText, onSubmit }: ComposerFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const [isFocused, setIsFocused] = useState(false);
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_PLACEHOLDER;
  const placeholder = t(isNarrow ? 'chat.shortPlaceholder' : 'chat.placeholder');

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: colors.border },
        (isFocused || isListening) && {
          borderColor: colors.brand,
          boxShadow: `0 0 0 1px ${colors.brand}`,
        },
      ]}
    >
      <TextInput
        multiline
        aria-label={t('chat.fieldLabel')}
        value={value}
        placeholder={isOnline ? placeholder : t('common.noConnection')}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.brand}
        readOnly={!isOnline}
        enterKeyHint="send"
        blurOnSubmit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: isOnline ? colors.text : colors.textMuted }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, alignSelf: 'center', borderWidth: 1, borderRadius: sizes.input / 2 },
  input: {
    ...typography.message,
    maxHeight: 140,
    paddingHorizontal: 18,
    paddingTop: 14,
    paddingBottom: 14,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
