import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface FieldBoxProps {
  children: ReactNode;
  isInvalid: boolean;
  isFocused?: boolean;
  isMultiline?: boolean;
}

export function FieldBox({ children, isInvalid, isFocused, isMultiline }: FieldBoxProps) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.brand : colors.border;
  const borderColor = isInvalid ? colors.danger : validBorderColor;

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        isMultiline && styles.multiline,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  multiline: { borderRadius: radii.card },
});
