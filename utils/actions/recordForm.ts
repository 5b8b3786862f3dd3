import { array, object, string } from 'yup';

import i18n from '@/i18n';
import { formatClockTime, formatTime } from '@/utils/format';

import { applyChanges, getSharedValue } from './recordGroups';
import { getCareValues, getRecordValue, OTHER_OPTION } from './recordValues';
import type { ArgumentChanges, RecordGroup, RecordItem, Room } from './types';

/** The editor's values for one group. A value that its items do not share is empty. */
export interface GroupFormValues {
  time: string;
  arrivalTime: string;
  /** The chosen ValueOption. A bottle uses `amountMl` instead. */
  option: string;
  amountMl: string;
  mealType: NonNullable<ArgumentChanges['mealType']> | '';
  collectedByName: string;
}

export const recordFormSchema = object({
  groups: array(
    object({
      amountMl: string().matches(/^\d+$/, { message: () => i18n.t('actions.editor.wholeNumber') }),
      collectedByName: string().when('option', {
        is: OTHER_OPTION,
        then: (schema) => schema.trim().required(() => i18n.t('actions.editor.nameRequired')),
      }),
    }),
  ),
});

function getItemFormValues(
  item: RecordItem,
  rooms: readonly Room[],
  timezone: string,
): GroupFormValues {
  const args: ArgumentChanges = item.arguments;
  const { amountMl, mealType } = getCareValues(item);
  const value = getRecordValue(item, rooms);
  return {
    time: item.occurredAt
      ? formatTime(item.occurredAt, timezone)
      : formatClockTime(args.time ?? ''),
    arrivalTime: formatClockTime(args.arrivalTime ?? ''),
    option: value?.field === 'amountMl' ? '' : (value?.selectedOption ?? ''),
    amountMl: amountMl?.toString() ?? '',
    mealType: mealType ?? '',
    collectedByName: args.collectedByName ?? '',
  };
}

export function getGroupFormValues(
  group: RecordGroup,
  rooms: readonly Room[],
  timezone: string,
): GroupFormValues {
  const itemValues = group.map((item) => getItemFormValues(item, rooms, timezone));
  const getField = <Field extends keyof GroupFormValues>(field: Field) =>
    getSharedValue(itemValues.map((values) => values[field])) ?? '';

  return {
    time: getField('time'),
    arrivalTime: getField('arrivalTime'),
    option: getField('option'),
    amountMl: getField('amountMl'),
    mealType: getField('mealType'),
    collectedByName: getField('collectedByName'),
  };
}

/** Applies only the fields that were edited, so that each child keeps their other values. */
export function applyFormValues(
  group: RecordGroup,
  values: GroupFormValues,
  rooms: readonly Room[],
  timezone: string,
): RecordItem[] {
  const initialValues = getGroupFormValues(group, rooms, timezone);
  const isEdited = (field: keyof GroupFormValues) => values[field] !== initialValues[field];
  const option = getRecordValue(group[0], rooms)?.options.find(
    ({ value }) => value === values.option,
  );
  const changes: ArgumentChanges = isEdited('option') ? { ...option?.changes } : {};

  if (isEdited('time')) changes.time = values.time;
  if (isEdited('arrivalTime')) changes.arrivalTime = values.arrivalTime;
  if (isEdited('mealType')) changes.mealType = values.mealType || null;
  if (isEdited('amountMl')) changes.amountMl = values.amountMl ? Number(values.amountMl) : null;
  if (values.option === OTHER_OPTION && values.collectedByName) {
    changes.collectedByContactId = null;
    changes.collectedByName = values.collectedByName.trim();
  }
  return applyChanges(group, changes);
}
