import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { navigateBack } from '@/utils/navigateBack';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
  variant?: 'stack' | 'tab';
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  onTitlePress?: () => void;
  onBack?: () => void;
}

export function ScreenHeader({
  variant = 'stack',
  title,
  subtitle,
  action,
  onTitlePress,
  onBack = navigateBack,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const titlesStyle = [styles.titles, useIsLargeText() && styles.wideTitles];
  const isStack = variant === 'stack';
  const titles = title ? (
    <>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={isStack ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="menu-down" size={32} />}
      </View>
      {subtitle ? (
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          numberOfLines={2}
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  ) : null;

  return (
    <View style={[styles.header, isStack && styles.stackHeader]}>
      {isStack && (
        <IconButton
          icon="chevron-left"
          variant="plain"
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
      )}
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={titlesStyle}>
          {titles}
        </Touchable>
      ) : (
        <View style={titlesStyle}>{titles}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stackHeader: { paddingLeft: spacing.sm },
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  // Wraps a wide action onto the next line instead of breaking the title mid-word.
  wideTitles: { minWidth: '65%' },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
