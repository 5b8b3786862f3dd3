import i18n from '@/i18n';
import { getServerTime } from '@/utils/api/serverClock';
import {
  formatClockTime,
  formatLongDate,
  formatNameList,
  formatRecentTime,
  getFirstName,
  getLocalDate,
  joinDetails,
} from '@/utils/format';

import { toolAppearances, toolsByRecordType } from './appearance';
import { getSharedValue } from './recordGroups';
import { getCareValue, getCareValues, getValueTool } from './recordValues';
import type {
  ActionSummary,
  ArgumentChanges,
  RecordItem,
  RecordTool,
  TimelineEntry,
} from './types';

const MAX_NAMED_CHILDREN = 3;

export function getToolTitle(tool: RecordTool): string {
  return i18n.t(`actions.tools.${tool}.title`);
}

export function formatItemTime(
  { occurredAt, arguments: args }: RecordItem,
  timezone: string,
): string {
  if (occurredAt && args.tool === 'mark_child_absent') {
    return formatLongDate(getLocalDate(occurredAt, timezone));
  }
  if (occurredAt) return formatRecentTime(occurredAt, timezone, getServerTime());
  // occurredAt is null for a local time that daylight saving skips.
  return args.time ? formatClockTime(args.time) : i18n.t('actions.choose');
}

function describeCareValues(tool: RecordTool, values: ArgumentChanges): string {
  const { mealType, mealPortion } = values;
  if (tool !== 'record_meal') return getCareValue(tool, values)?.text ?? '';
  return joinDetails([
    mealType && i18n.t(`actions.mealTypes.${mealType}`),
    mealPortion && i18n.t(`actions.mealResults.${mealPortion}`),
  ]);
}

export function describeEntry(entry: TimelineEntry): string {
  return joinDetails([
    // "Lunch" already says that the record is a meal.
    !entry.mealType && i18n.t(`actions.recordTypes.${entry.type}`),
    describeCareValues(toolsByRecordType[entry.type], entry),
    entry.roomName,
    entry.collectedBy && i18n.t('actions.collectedBy', { name: entry.collectedBy }),
  ]);
}

export function listSubjectNames(items: readonly RecordItem[]): string[] {
  const subjects = items.flatMap((item) => item.subject ?? []);
  return [...new Map(subjects.map(({ id, name }) => [id, name])).values()];
}

export function describeSubjects(items: readonly RecordItem[]): string {
  const names = listSubjectNames(items);
  const areChildren = items.every(({ subject }) => subject?.ageMonths !== null);
  if (areChildren && names.length > MAX_NAMED_CHILDREN) {
    return i18n.t('common.childCount', { count: names.length });
  }
  return formatNameList(names.length > 1 ? names.map(getFirstName) : names);
}

function describeItemResult(item: RecordItem): string | undefined {
  if ('isNonContact' in item.arguments && item.arguments.isNonContact)
    return i18n.t('actions.nonContact');
  const roomName = item.destinationRoomName ?? item.subject?.roomName ?? undefined;
  return describeCareValues(getValueTool(item), getCareValues(item)) || roomName;
}

export function summariseRecords(allItems: readonly RecordItem[], timezone: string): ActionSummary {
  const selectedItems = allItems.filter((item) => item.isSelected);
  const items = selectedItems.length > 0 ? selectedItems : allItems;
  const tools = items.map((item) => item.arguments.tool);
  const tool = getSharedValue(tools);
  const name = describeSubjects(items);

  if (!tool) {
    return {
      icon: 'playlist-check',
      tone: 'primary',
      title: joinDetails([...new Set(tools)].map(getToolTitle)),
      detail: name,
    };
  }

  const time = getSharedValue(
    items.map((item) => (item.original ? undefined : formatItemTime(item, timezone))),
  );
  return {
    ...toolAppearances[tool],
    title: getToolTitle(tool),
    doneTitle: i18n.t(`actions.tools.${tool}.done`, { name }),
    doneLabel: time && i18n.t('actions.saved', { time }),
    detail: getSharedValue(items.map(describeItemResult)),
  };
}
