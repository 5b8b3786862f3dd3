import { banksia } from '@/__tests__/support';
import type { Action, RecordArguments, RecordItem, TimelineEntry } from '@/utils/actions/types';

export const NOW = '2027-02-09T10:04:00+11:00';

export function buildItem(
  name: string,
  args: RecordArguments,
  overrides: Partial<RecordItem> = {},
): RecordItem {
  return {
    id: `${name}:${args.tool}`,
    arguments: args,
    isSelected: true,
    isWholeRoom: false,
    candidateIds: [],
    candidates: [],
    subject: { id: name, name, roomName: 'Possums', ageMonths: 14 },
    occurredAt: '2027-02-09T08:15:00+11:00',
    destinationRoomName: null,
    skipReason: null,
    collectors: [],
    original: null,
    fieldErrors: [],
    notes: [],
    ...overrides,
  };
}

export function buildRecordsAction(items: RecordItem[], overrides: Partial<Action> = {}): Action {
  return {
    id: 'action-1',
    centre: banksia,
    state: 'proposed',
    version: 1,
    content: { kind: 'records', items, notes: [] },
    error: '',
    userName: 'Priya Nair',
    createdAt: NOW,
    confirmedAt: null,
    isExpired: false,
    isCorrected: false,
    canUndo: false,
    ...overrides,
  };
}

export function markDone(action: Action): Action {
  return { ...action, state: 'done', confirmedAt: NOW, canUndo: true };
}

export function buildEntry(overrides: Partial<TimelineEntry> = {}): TimelineEntry {
  return {
    id: 'record-1',
    type: 'bottle',
    occurredAt: '2027-02-09T09:30:00+11:00',
    detail: null,
    amountMl: 120,
    mealPortion: null,
    mealType: null,
    roomName: null,
    collectedBy: null,
    recordedByName: 'Priya Nair',
    canCorrect: true,
    ...overrides,
  };
}
