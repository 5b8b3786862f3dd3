import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Ratio } from '@/utils/day/types';

interface EducatorIconsProps {
  ratio: Ratio;
}

const ICON_SIZE = 22;
const ICONS_PER_ROW = 4;
const MAX_ROW_COUNT = 2;
/** In a narrower window, the counts leave the width of one icon. */
const MIN_WIDTH_FOR_FULL_ROW = 360;

/** One figure for each educator, present or missing. It repeats the counts, so it is decorative. */
export function EducatorIcons({ ratio }: EducatorIconsProps) {
  const isLargeText = useIsLargeText();
  const iconsPerRow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_ROW ? 1 : ICONS_PER_ROW;
  const iconCount = ratio.educatorCount + ratio.missingCount;
  if (isLargeText || iconCount > iconsPerRow * MAX_ROW_COUNT) return null;

  return (
    <View style={styles.icons}>
      {Array.from({ length: iconCount }, (_, index) =>
        index < ratio.educatorCount ? (
          <Icon key={index} name="account" size={ICON_SIZE} color="brand" />
        ) : (
          <Icon key={index} name="account-alert-outline" size={ICON_SIZE} color="danger" />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icons: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: ICON_SIZE * ICONS_PER_ROW,
  },
});
