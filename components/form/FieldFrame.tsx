import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface FieldFrameProps {
  children: ReactNode;
  label: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
}

export function FieldFrame({ children, label, error, hint, isFocused }: FieldFrameProps) {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text
        variant="caption"
        weight="semibold"
        color={isFocused ? 'primary' : 'text'}
        style={styles.inset}
      >
        {label}
      </Text>
      {children}
      {error ? (
        <View style={[styles.error, styles.inset]}>
          <Icon name="alert-circle-outline" size={18} color="danger" />
          <Text role="alert" variant="caption" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.xs },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
