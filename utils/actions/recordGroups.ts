import type { Schema } from '@/utils/api/types';

import type { Action, ArgumentChanges, FieldError, RecordGroup, RecordItem } from './types';

export function getRecordsContent({ content }: Action): Schema<'RecordsContent'> {
  if (content.kind !== 'records') {
    throw new Error(`Expected content.kind "records", received "${content.kind}".`);
  }
  return content;
}

/** A choice of names, and a sign-out with its collector and arrival time, need more than a row. */
function canShareHeading({ subject, candidates, arguments: args }: RecordItem): boolean {
  return subject !== null && candidates.length === 0 && args.tool !== 'sign_out_child';
}

export function groupRecordItems(items: readonly RecordItem[]): RecordGroup[] {
  const groupsByKey = new Map<string, RecordGroup>();
  for (const item of items) {
    const key = canShareHeading(item) ? item.arguments.tool : item.id;
    const group = groupsByKey.get(key);
    if (group) group.push(item);
    else groupsByKey.set(key, [item]);
  }
  return [...groupsByKey.values()];
}

/** The value that every element has, or undefined when they differ. */
export function getSharedValue<Value>(values: readonly Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

export function applyChanges(items: readonly RecordItem[], changes: ArgumentChanges): RecordItem[] {
  return items.map((item) => ({ ...item, arguments: { ...item.arguments, ...changes } }));
}

/** True when the card asks for the value with a control, so that no red message is needed. */
function isPrompt({ code, field }: FieldError, item: RecordItem): boolean {
  if (code !== 'required') return code === 'unchanged';
  return field === 'childId' ? item.candidates.length > 0 : field !== 'time';
}

export function getRuleErrors(item: RecordItem): FieldError[] {
  return item.fieldErrors.filter((error) => !isPrompt(error, item));
}

export function hasRuleError(item: RecordItem, field: keyof ArgumentChanges): boolean {
  return getRuleErrors(item).some((error) => error.field === field);
}

/** True for the sign-out of a child who was never signed in. */
export function needsArrivalTime(item: RecordItem): boolean {
  const { arrivalTime }: ArgumentChanges = item.arguments;
  return Boolean(arrivalTime) || item.fieldErrors.some(({ field }) => field === 'arrivalTime');
}
