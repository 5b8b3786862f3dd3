import i18n from '@/i18n';
import { joinDetails } from '@/utils/format';

import { getRuleErrors, getSharedValue } from './recordGroups';
import { formatItemTime, getToolTitle } from './recordText';
import { getCareValues, getRecordValue, type RecordValue } from './recordValues';
import type { RecordGroup, Room } from './types';

interface GroupDescription {
  title: string;
  subtitle: string;
  /** The value to set for the whole group; null when its tool has none. */
  sharedValue: RecordValue | null;
  sharedTime?: string;
  sharedError?: string;
  isValueMissing: boolean;
}

/** Collects what the items of `group` have in common, so that the card says it once. */
export function describeGroup(
  group: RecordGroup,
  rooms: readonly Room[],
  timezone: string,
): GroupDescription {
  const { tool } = group[0].arguments;
  const values = group.map((item) => getRecordValue(item, rooms));
  const text = getSharedValue(values.map((value) => value?.text)) ?? null;
  const selectedOption = getSharedValue(values.map((value) => value?.selectedOption)) ?? null;
  const mealType =
    tool === 'record_meal' && getSharedValue(group.map((item) => getCareValues(item).mealType));
  const sharedTime = getSharedValue(group.map((item) => formatItemTime(item, timezone)));
  const includedItems = group.filter((item) => !item.skipReason);
  const [firstValue] = values;

  return {
    title: joinDetails([
      mealType ? i18n.t(`actions.mealTypes.${mealType}`) : getToolTitle(tool),
      text,
    ]),
    subtitle: joinDetails([
      getSharedValue(group.map((item) => item.subject?.roomName)),
      sharedTime,
    ]),
    sharedValue: firstValue ? { ...firstValue, text, selectedOption } : null,
    sharedTime,
    sharedError: getSharedValue(includedItems.map((item) => getRuleErrors(item)[0]?.message)),
    isValueMissing: values.some((value) => value?.text === null),
  };
}
