import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { CheckboxMark } from '@/components/ui/CheckboxMark';
import { NoteList } from '@/components/ui/NoteList';
import { RowContent } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getRuleErrors } from '@/utils/actions/recordGroups';
import { describeEntry, formatItemTime } from '@/utils/actions/recordText';
import type { RecordItem, Room } from '@/utils/actions/types';
import { joinDetails } from '@/utils/format';

import { ChecklistBadge } from './ChecklistBadge';
import { FieldErrorList } from './FieldErrorList';

interface ChecklistRowProps {
  item: RecordItem;
  rooms: readonly Room[];
  timezone: string;
  isSelected: boolean;
  isLocked: boolean;
  showTime: boolean;
  /** An error message that the checklist shows once for all rows. */
  sharedError?: string;
  onSelectionChange: (itemId: string, isSelected: boolean) => void;
  onValuePress: (item: RecordItem) => void;
}

const AVATAR_SIZE = 36;

export const ChecklistRow = memo(function ChecklistRow({
  item,
  rooms,
  timezone,
  isSelected,
  isLocked,
  showTime,
  sharedError,
  onSelectionChange,
  onValuePress,
}: ChecklistRowProps) {
  const isLargeText = useIsLargeText();
  const { original } = item;
  const name = item.subject?.name ?? '';
  const subtitle = joinDetails([
    original && describeEntry(original),
    showTime && formatItemTime(item, timezone),
  ]);
  const errors = getRuleErrors(item).filter(({ message }) => message !== sharedError);
  const toggleSelection = () => onSelectionChange(item.id, !isSelected);
  const badge = (
    <ChecklistBadge
      item={item}
      rooms={rooms}
      isSelected={isSelected}
      disabled={isLocked}
      onPress={() => onValuePress(item)}
    />
  );

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={joinDetails([name, subtitle])}
          aria-checked={isSelected}
          disabled={isLocked}
          onPress={toggleSelection}
          style={styles.child}
        >
          <Avatar name={name} size={AVATAR_SIZE} />
          <RowContent
            title={name}
            titleWeight="regular"
            titleColor={isSelected ? 'text' : 'textMuted'}
            subtitle={subtitle}
          />
        </Touchable>
        {!isLargeText && <View style={styles.badge}>{badge}</View>}
        {/* A second touch target for the same checkbox, so it is hidden from screen readers. */}
        <Touchable
          aria-hidden
          tabIndex={-1}
          disabled={isLocked}
          onPress={toggleSelection}
          style={styles.mark}
        >
          <CheckboxMark checked={isSelected} />
        </Touchable>
      </View>
      {isLargeText && <View style={styles.stackedBadge}>{badge}</View>}
      {isSelected && errors.length + item.notes.length > 0 && (
        <View style={styles.messages}>
          <FieldErrorList errors={errors} />
          <NoteList notes={item.notes} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  child: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  stackedBadge: { alignItems: 'flex-start', paddingLeft: AVATAR_SIZE + spacing.md },
  badge: { maxWidth: '40%', paddingLeft: spacing.xs },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.sm,
  },
  // Indented under the name, so that an allergy cannot be read as the next child's.
  messages: { gap: spacing.xs, paddingLeft: AVATAR_SIZE + spacing.md, paddingBottom: spacing.xs },
});
