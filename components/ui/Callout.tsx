import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, type Tone, toneColors } from '@/constants/theme';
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

/** An action that would leave the message less than this width wraps under it. */
const MIN_MESSAGE_WIDTH = 170;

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
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.callout, { backgroundColor: colors[background] }]}>
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} color={foreground} />
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          color={foreground}
          style={[styles.text, styles.fill]}
        >
          {title ? (
            <Text weight="semibold" color={foreground} style={styles.text}>
              {text ? formatLeadIn(title) : title}
            </Text>
          ) : null}
          {title && text ? ' ' : null}
          {text}
        </Text>
      </View>
      {action && <Button variant="outline" size="compact" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  message: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  fill: { flex: 1 },
  text: { fontSize: 14, lineHeight: 20 },
  action: { flexShrink: 1 },
});
