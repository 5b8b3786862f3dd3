import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({ icon, message, title, tone, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.text}>
        {title ? (
          <Text variant="subheading" align="center">
            {title}
          </Text>
        ) : null}
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {action && <Button variant="tonal" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.xs, width: '100%', maxWidth: 340 },
  action: { minWidth: 128 },
});
