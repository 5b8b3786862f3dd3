import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneColors, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  dot?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, trailingIcon, dot }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const leadingIcon = dot ? 'circle-medium' : icon;

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {leadingIcon && <Icon name={leadingIcon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && (
        <View style={styles.trailingIcon}>
          <Icon name={trailingIcon} size={16} color={foreground} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  trailingIcon: { marginHorizontal: -spacing.xs },
});
