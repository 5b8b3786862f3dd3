import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneColors, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CalloutProps {
  tone?: Tone;
  title?: string;
  text?: string;
  icon?: IconName;
  action?: ButtonAction;
}

const toneIcons: Record<Tone, IconName> = {
  primary: 'check-circle-outline',
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  info: 'information-outline',
  sleep: 'weather-night',
  neutral: 'information-outline',
};

/** The title and the text share a line, so a title needs its own closing punctuation. */
function formatLeadIn(title: string): string {
  return /[.!?:]$/.test(title) ? title : `${title}.`;
}

export function Callout({
  tone = 'info',
  title,
  text,
  icon = toneIcons[tone],
  action,
}: CalloutProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.callout, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <Text role={tone === 'danger' ? 'alert' : undefined} color={foreground} style={styles.text}>
          {title ? (
            <Text weight="semibold" color={foreground} style={styles.text}>
              {text ? formatLeadIn(title) : title}
            </Text>
          ) : null}
          {title && text ? ' ' : null}
          {text}
        </Text>
        {action && <Button variant="outline" size="compact" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  content: { flex: 1, gap: spacing.sm },
  text: { fontSize: 14, lineHeight: 20 },
  action: { alignSelf: 'flex-start' },
});
