import i18n from '@/i18n';
import type { Schema } from '@/utils/api/types';

import { toolsByRecordType } from './appearance';
import type { ArgumentChanges, RecordItem, RecordTool, Room } from './types';

export interface ValueOption {
  value: string;
  label: string;
  /** Null when the value has to be typed in the editor. */
  changes: ArgumentChanges | null;
}

/** The one value of a record that can be chosen with a tap, such as a nappy's or a bottle's. */
export interface RecordValue {
  field: keyof ArgumentChanges;
  label: string;
  /** Null while the value is missing. */
  text: string | null;
  selectedOption: string | null;
  options: ValueOption[];
}

type CareValues = Pick<
  Schema<'CareArguments'>,
  'detail' | 'amountMl' | 'amountOz' | 'mealPortion' | 'mealType'
>;

export const OTHER_OPTION = 'other';
const NON_CONTACT_OPTION = 'nonContact';

const NAPPY_DETAILS = ['wet', 'soiled', 'wet_and_soiled', 'dry'] as const;
const TOILET_DETAILS = [...NAPPY_DETAILS, 'accident'] as const;
const MEAL_PORTIONS = ['none', 'some', 'most', 'all'] as const;
const COMMON_BOTTLE_AMOUNTS_ML = [60, 90, 120, 150, 180, 210, 240];

function buildValue(value: Omit<RecordValue, 'text'>): RecordValue {
  const text = value.options.find((option) => option.value === value.selectedOption)?.label;
  return { ...value, text: text ?? null };
}

function formatBottleAmount(amount: number, ounces?: number | null): string {
  return ounces
    ? i18n.t('actions.ounceConversion', { ounces, amount })
    : i18n.t('actions.millilitres', { amount });
}

function getBottleValue({ amountMl = null, amountOz }: CareValues): RecordValue {
  const isOtherAmount = amountMl !== null && !COMMON_BOTTLE_AMOUNTS_ML.includes(amountMl);
  return {
    field: 'amountMl',
    label: i18n.t('actions.fields.amount'),
    text: amountMl === null ? null : formatBottleAmount(amountMl, amountOz),
    selectedOption: isOtherAmount ? OTHER_OPTION : (amountMl?.toString() ?? null),
    options: [
      ...COMMON_BOTTLE_AMOUNTS_ML.map((amount) => ({
        value: String(amount),
        label: formatBottleAmount(amount),
        changes: { amountMl: amount },
      })),
      { value: OTHER_OPTION, label: i18n.t('actions.otherAmount'), changes: null },
    ],
  };
}

export function getCareValue(tool: RecordTool, values: CareValues): RecordValue | null {
  switch (tool) {
    case 'record_nappy':
      return buildValue({
        field: 'detail',
        label: i18n.t('actions.fields.nappy'),
        selectedOption: values.detail ?? null,
        options: NAPPY_DETAILS.map((detail) => ({
          value: detail,
          label: i18n.t(`actions.details.${detail}`),
          changes: { detail },
        })),
      });
    case 'record_toilet':
      return buildValue({
        field: 'detail',
        label: i18n.t('actions.fields.toilet'),
        selectedOption: values.detail ?? null,
        options: TOILET_DETAILS.map((detail) => ({
          value: detail,
          label: i18n.t(`actions.toiletDetails.${detail}`),
          changes: { detail },
        })),
      });
    case 'record_meal':
      return buildValue({
        field: 'mealPortion',
        label: i18n.t('actions.fields.mealPortion'),
        selectedOption: values.mealPortion ?? null,
        options: MEAL_PORTIONS.map((mealPortion) => ({
          value: mealPortion,
          label: i18n.t(`actions.mealPortions.${mealPortion}`),
          changes: { mealPortion },
        })),
      });
    case 'record_bottle':
      return getBottleValue(values);
    default:
      return null;
  }
}

function getCollectorValue(
  { collectedByContactId = null, collectedByName }: Schema<'AttendanceArguments'>,
  collectors: RecordItem['collectors'],
): RecordValue {
  const value = buildValue({
    field: 'collectedByContactId',
    label: i18n.t('actions.fields.collector'),
    selectedOption: collectedByContactId,
    options: [
      ...collectors.map(({ contactId, name, relation }) => ({
        value: contactId,
        label: `${name} (${relation})`,
        changes: { collectedByContactId: contactId, collectedByName: '' },
      })),
      { value: OTHER_OPTION, label: i18n.t('actions.someoneElse'), changes: null },
    ],
  });
  if (value.text || !collectedByName) return value;
  return { ...value, text: collectedByName, selectedOption: OTHER_OPTION };
}

function getRoomValue(
  { tool, destinationRoomId = null, isNonContact }: ArgumentChanges & { tool: RecordTool },
  rooms: readonly Room[],
): RecordValue {
  const options: ValueOption[] = rooms.map(({ id, name }) => ({
    value: id,
    label: name,
    changes: { destinationRoomId: id, isNonContact: false },
  }));
  if (tool !== 'move_child') {
    options.push({
      value: NON_CONTACT_OPTION,
      label: i18n.t('actions.nonContact'),
      changes: { destinationRoomId: null, isNonContact: true },
    });
  }
  return buildValue({
    field: 'destinationRoomId',
    label: i18n.t(tool === 'sign_in_staff' ? 'actions.fields.room' : 'actions.fields.destination'),
    selectedOption: isNonContact ? NON_CONTACT_OPTION : destinationRoomId,
    options,
  });
}

/** The item's tool or, for a correction, the tool that made the original record. */
export function getValueTool({ arguments: { tool }, original }: RecordItem): RecordTool {
  return tool === 'update_record' && original ? toolsByRecordType[original.type] : tool;
}

/** The item's care values. A correction keeps the original's value where it has none. */
export function getCareValues({ arguments: args, original }: RecordItem): CareValues {
  const values: ArgumentChanges = args;
  return {
    detail: values.detail ?? original?.detail,
    amountMl: values.amountMl ?? original?.amountMl,
    amountOz: values.amountOz,
    mealPortion: values.mealPortion ?? original?.mealPortion,
    mealType: values.mealType ?? original?.mealType,
  };
}

export function getRecordValue(item: RecordItem, rooms: readonly Room[]): RecordValue | null {
  const args = item.arguments;
  switch (args.tool) {
    case 'sign_out_child':
      return getCollectorValue(args, item.collectors);
    case 'sign_in_staff':
      return getRoomValue(args, rooms);
    case 'move_child':
    case 'move_staff':
      return getRoomValue(
        args,
        rooms.filter(
          ({ id, name }) => id === args.destinationRoomId || name !== item.subject?.roomName,
        ),
      );
    default:
      return getCareValue(getValueTool(item), getCareValues(item));
  }
}
