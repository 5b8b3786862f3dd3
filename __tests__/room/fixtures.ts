import { NOW } from '@/__tests__/actions/fixtures';
import { toInstant } from '@/__tests__/day/fixtures';
import { banksia } from '@/__tests__/support';
import type {
  ChildStatus,
  ChildStatusReport,
  RoomStatus,
  RoomStatusReport,
} from '@/utils/room/types';

function buildChild(name: string, overrides: Partial<ChildStatus> = {}): ChildStatus {
  const [firstName] = name.split(' ');
  return {
    id: firstName.toLowerCase(),
    name,
    firstName,
    ageMonths: 14,
    presence: 'here',
    signedInAt: toInstant('07:40'),
    signedOutAt: null,
    asleepSince: null,
    lastWokeAt: null,
    lastNappyAt: null,
    lastFeed: null,
    dueTasks: [],
    healthAlerts: [],
    hasCollectionRestriction: false,
    ...overrides,
  };
}

export const noah = buildChild('Noah Williams', {
  lastNappyAt: toInstant('07:55'),
  lastFeed: { occurredAt: toInstant('09:30'), amountMl: 120, mealType: null },
  dueTasks: ['nappy'],
  healthAlerts: [
    { kind: 'allergy', title: "Cow's milk allergy", instructions: 'Own formula only.' },
  ],
});

export function buildRoom(name: string, overrides: Partial<RoomStatus> = {}): RoomStatus {
  return {
    room: { id: name.toLowerCase(), name, ageBand: 'under2' },
    children: [],
    dueTasks: [],
    nextSleepCheckAt: null,
    ...overrides,
  };
}

export const possums = buildRoom('Possums', {
  children: [
    buildChild('Ava Thompson', { presence: 'expected', signedInAt: null }),
    buildChild('Leo Papadopoulos', { asleepSince: toInstant('09:26') }),
    noah,
  ],
  dueTasks: [{ task: 'nappy', childIds: ['noah'], lastDoneAt: toInstant('07:55') }],
  nextSleepCheckAt: toInstant('10:09'),
});

export function buildRoomReport(overrides: Partial<RoomStatusReport> = {}): RoomStatusReport {
  return {
    centre: banksia,
    generatedAt: NOW,
    hasHealthData: true,
    rooms: [possums],
    ...overrides,
  };
}

export function buildChildReport(overrides: Partial<ChildStatusReport> = {}): ChildStatusReport {
  return {
    centre: banksia,
    generatedAt: NOW,
    date: '2027-02-09',
    hasHealthData: true,
    room: possums.room,
    child: noah,
    timeline: [],
    ...overrides,
  };
}
