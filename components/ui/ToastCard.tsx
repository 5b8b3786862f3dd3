import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/constants/theme';
import { joinDetails } from '@/utils/format';

import { Card } from './Card';
import { CardHeader } from './CardHeader';
import type { IconName } from './Icon';

interface ToastCardProps {
  icon: IconName;
  tone: Tone;
  title?: string;
  message?: string;
}

export function ToastCard({ icon, tone, title, message }: ToastCardProps) {
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(joinDetails([title, message]));
  }, [title, message]);

  if (!title) return null;

  return (
    <View testID="toast" style={styles.toast}>
      <Card tone={tone} style={styles.card}>
        <CardHeader icon={icon} tone={tone} title={title} subtitle={message} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.lg },
  card: { padding: spacing.md },
});
