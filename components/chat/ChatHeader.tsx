import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CentreSwitcherSheet } from '@/components/sheet/centre/CentreSwitcherSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useRoster } from '@/hooks/useDayReports';
import { useMemberships } from '@/hooks/useMemberships';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';
import { useTheme } from '@/hooks/useTheme';

function useSubtitle(): string | undefined {
  const { t } = useTranslation();
  const { isAllCentres, memberships } = useSelectedCentre();
  const roster = useRoster().data?.at(0);

  if (isAllCentres) return t('chat.header.centreCount', { count: memberships.length });
  if (!roster) return undefined;
  if (!roster.presence) return t('chat.header.offShift');
  return t(`chat.header.${roster.presence.activity}`, { roomName: roster.presence.roomName });
}

export function ChatHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { centre } = useSelectedCentre();
  const canSwitch = useMemberships().length > 1;
  const subtitle = useSubtitle();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

  const titles = (
    <>
      <View style={styles.titleRow}>
        <Text role="heading" variant="subheading" style={styles.title} {...textProps}>
          {centre?.name ?? t('centres.all')}
        </Text>
        {canSwitch && <Icon name="chevron-down" />}
      </View>
      {subtitle ? (
        <Text variant="caption" color="textMuted" {...textProps}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <View testID="chat-header" style={[styles.header, { borderColor: colors.border }]}>
      <Logo size={36} />
      {canSwitch ? (
        <Touchable
          accessibilityHint={t('centres.switchTitle')}
          onPress={() => setIsSwitcherOpen(true)}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <IconButton
        icon="lightbulb-on-outline"
        accessibilityLabel={t('capabilities.title')}
        onPress={() => router.push('/capabilities')}
      />
      <CentreSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1, fontSize: 17 },
});
