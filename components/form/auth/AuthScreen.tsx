import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface AuthScreenProps {
  title: string;
  subtitle: string;
  /** Replaces the logo. */
  icon?: IconName;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthScreen({ title, subtitle, icon, onBack, children }: AuthScreenProps) {
  return (
    <Screen background="surface" keyboardAware onBack={onBack}>
      <View style={[styles.content, !onBack && styles.withoutHeader]}>
        {icon ? <IconTile icon={icon} size={56} /> : <Logo size={64} />}
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="message" color="textMuted">
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: spacing.sm,
  },
  withoutHeader: { paddingTop: spacing.xl },
  titles: { gap: spacing.xs, marginBottom: spacing.sm },
});
