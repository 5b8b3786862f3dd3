import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { DropdownBadge } from '@/components/ui/DropdownBadge';
import { toolAppearances } from '@/utils/actions/appearance';
import { hasRuleError } from '@/utils/actions/recordGroups';
import { getRecordValue } from '@/utils/actions/recordValues';
import type { RecordItem, Room } from '@/utils/actions/types';

interface ChecklistBadgeProps {
  item: RecordItem;
  rooms: readonly Room[];
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** A ticked child's value, or the reason why a child started unticked. */
export function ChecklistBadge({
  item,
  rooms,
  isSelected,
  disabled,
  onPress,
}: ChecklistBadgeProps) {
  const { t } = useTranslation();
  const { skipReason, subject } = item;

  if (!isSelected) {
    const appearance = skipReason?.code === 'asleep' ? toolAppearances.start_sleep : {};
    return skipReason && <Badge label={skipReason.label} {...appearance} />;
  }

  const value = getRecordValue(item, rooms);
  if (!value) return null;

  const text = value.text ?? t('actions.choose');
  return (
    <DropdownBadge
      label={text}
      accessibilityLabel={t('actions.valueFor', {
        label: value.label,
        name: subject?.name,
        value: text,
      })}
      tone={hasRuleError(item, value.field) ? 'danger' : toolAppearances[item.arguments.tool].tone}
      disabled={disabled}
      onPress={onPress}
    />
  );
}
