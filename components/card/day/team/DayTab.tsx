import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { RosterDay } from '@/utils/day/types';
import { countUnfilledShifts } from '@/utils/day/weeks';
import { formatLongDate, formatShortDay, joinDetails } from '@/utils/format';

interface DayTabProps {
  day: RosterDay;
  isSelected: boolean;
  onPress: () => void;
}

/** Up to seven tabs share the width of a small phone. */
const MAX_LABEL_SCALE = 1.3;

export function DayTab({ day, isSelected, onPress }: DayTabProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [weekday, dayOfMonth] = formatShortDay(day.date).split(' ');
  const count = countUnfilledShifts(day);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinDetails([
        formatLongDate(day.date),
        count > 0 && t('team.unfilledCount', { count }),
      ])}
      onPress={onPress}
      style={[
        styles.tab,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textMuted'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {weekday}
      </Text>
      <View style={styles.date}>
        <Text
          variant="subheading"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {dayOfMonth}
        </Text>
        {count > 0 && (
          <Icon name="alert-circle" size={14} color={isSelected ? 'onPrimary' : 'warning'} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  date: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
