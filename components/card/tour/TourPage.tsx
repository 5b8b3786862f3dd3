import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RequestBubble } from '@/components/chat/RequestBubble';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { CareExample } from './CareExample';
import { HelpExample } from './HelpExample';
import { RatioExample } from './RatioExample';
import { RosterExample } from './RosterExample';

export const TOUR_TOPICS = ['care', 'ratios', 'roster', 'help'] as const;

interface TourPageProps {
  topic: (typeof TOUR_TOPICS)[number];
}

const examples = {
  care: CareExample,
  ratios: RatioExample,
  roster: RosterExample,
  help: HelpExample,
};

export function TourPage({ topic }: TourPageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const Example = examples[topic];
  const request = t(`tour.${topic}.request`);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View
        accessible
        role="img"
        aria-label={t('tour.example', { request })}
        style={[
          styles.illustration,
          { minHeight: height * 0.48, backgroundColor: colors.primaryTint },
        ]}
      >
        <View aria-hidden style={styles.conversation}>
          <RequestBubble text={request} />
          <Example />
        </View>
      </View>
      <Text variant="title" role="heading" align="center">
        {t(`tour.${topic}.title`)}
      </Text>
      <Text variant="message" color="textMuted" align="center">
        {t(`tour.${topic}.description`)}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  illustration: {
    justifyContent: 'center',
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  conversation: { gap: spacing.md, pointerEvents: 'none' },
});
