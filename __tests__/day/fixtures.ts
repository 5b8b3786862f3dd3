import { act } from '@testing-library/react-native';

import { buildItem, buildRecordsAction } from '@/__tests__/actions/fixtures';
import { banksia, mockApi } from '@/__tests__/support';
import { syncServerClock } from '@/utils/api/serverClock';
import type {
  BriefingReport,
  ChildDaySummary,
  Ratio,
  RatioReport,
  RoomRatio,
  RoomSummary,
  RosterDay,
  RosterReport,
  RosterShift,
  RosterWeek,
  StaffPresence,
  SummaryReport,
  TeamReport,
} from '@/utils/day/types';
import { shiftDate } from '@/utils/format';

export const TODAY = '2027-02-09';
export const YESTERDAY = '2027-02-08';

/** A Sydney time on `TODAY`. */
export function toInstant(time: string): string {
  return `${TODAY}T${time}:00+11:00`;
}

const reportHeader = { centre: banksia, generatedAt: toInstant('10:42') };

export function setServerTimeToReportTime() {
  act(() => syncServerClock(reportHeader.generatedAt));
}

/** Answers every proposal with a card. Returns the requests. */
export function mockProposals() {
  return mockApi('post', '/actions', ({ body }) =>
    buildRecordsAction([buildItem('Priya Nair', body.content.items[0].arguments)]),
  );
}

function buildRoom(name: string): RoomRatio['room'] {
  return { id: name.toLowerCase(), name, ageBand: 'under2' };
}

function buildRatio(overrides: Partial<Ratio> = {}): Ratio {
  return {
    status: 'atLimit',
    childCount: 8,
    educatorCount: 2,
    requiredCount: 2,
    missingCount: 0,
    spareCount: 0,
    fractionSumCount: null,
    ageBands: [{ ageBand: 'under2', childCount: 8, childrenPerEducator: 4 }],
    ...overrides,
  };
}

export function buildRoomRatio(name: string, ratio: Partial<Ratio> = {}): RoomRatio {
  return { room: buildRoom(name), ratio: buildRatio(ratio), spareEducators: [] };
}

export function buildRatioReport(overrides: Partial<RatioReport> = {}): RatioReport {
  return {
    ...reportHeader,
    service: buildRatio(),
    rooms: [buildRoomRatio('Possums')],
    hasBreach: false,
    responsiblePerson: { id: 'sarah', name: 'Sarah Doyle', since: toInstant('06:30') },
    notes: [],
    ...overrides,
  };
}

export function buildBreachReport(overrides: Partial<RatioReport> = {}): RatioReport {
  const room = buildRoomRatio('Possums', {
    status: 'breach',
    childCount: 9,
    requiredCount: 3,
    missingCount: 1,
  });
  const spareEducators = [{ roomName: 'Kangaroos', educatorCount: 1 }];
  return buildRatioReport({ hasBreach: true, rooms: [{ ...room, spareEducators }], ...overrides });
}

export function buildShift(overrides: Partial<RosterShift> = {}): RosterShift {
  return {
    id: `shift-${overrides.staffName}`,
    startsAt: toInstant('07:00'),
    endsAt: toInstant('15:30'),
    roomId: 'possums',
    roomName: 'Possums',
    staffId: 'priya',
    staffName: 'Priya Nair',
    coverage: 'filled',
    ...overrides,
  };
}

/** `tuesday` holds the week's only shifts and leave. */
export function buildWeek(tuesday: Partial<RosterDay> = {}, startsOn = YESTERDAY): RosterWeek {
  const days = Array.from({ length: 7 }, (_, index) => ({
    date: shiftDate(startsOn, index),
    shifts: [],
    leave: [],
    ...(index === 1 && tuesday),
  }));
  return { startsOn, endsOn: shiftDate(startsOn, 6), days, rosteredMinutes: 510 };
}

export function buildPresence(overrides: Partial<StaffPresence> = {}): StaffPresence {
  return {
    staffId: 'priya',
    staffName: 'Priya Nair',
    activity: 'inRoom',
    roomName: 'Possums',
    signedInAt: toInstant('06:58'),
    activityStartedAt: toInstant('06:58'),
    ...overrides,
  };
}

export function buildRosterReport(overrides: Partial<RosterReport> = {}): RosterReport {
  return {
    ...reportHeader,
    today: TODAY,
    presence: buildPresence(),
    currentRoom: buildRoom('Possums'),
    currentShift: buildShift(),
    currentLeave: null,
    breakMinutes: null,
    signedOutAt: null,
    breakAnswer: null,
    responsiblePerson: null,
    forgottenSignOuts: [],
    week: buildWeek({ shifts: [buildShift()] }),
    ...overrides,
  };
}

export function buildTeamReport(overrides: Partial<TeamReport> = {}): TeamReport {
  return {
    ...reportHeader,
    today: TODAY,
    date: TODAY,
    signedIn: [],
    signedOut: [],
    lateShifts: [],
    upcomingShifts: [],
    onLeave: [],
    responsiblePerson: null,
    forgottenSignOuts: [],
    week: buildWeek(),
    ...overrides,
  };
}

/** Possums is one educator short at 12:00. Koalas has no bookings. */
export function buildBriefingReport(overrides: Partial<BriefingReport> = {}): BriefingReport {
  const emptyHours = Array.from({ length: 13 }, (_, index) => ({
    hour: index + 6,
    childCount: 0,
    rosteredCount: 0,
    requiredCount: 0,
    missingCount: 0,
  }));
  const hours = emptyHours.map(({ hour }) => {
    const missingCount = hour === 12 ? 1 : 0;
    return { hour, childCount: 9, requiredCount: 3, rosteredCount: 3 - missingCount, missingCount };
  });
  return {
    ...reportHeader,
    today: TODAY,
    date: TODAY,
    isWholeCentre: true,
    flags: [],
    bookedCount: 9,
    hours,
    rooms: [
      { room: buildRoom('Possums'), bookedCount: 9, absentCount: 0, hours },
      { room: buildRoom('Koalas'), bookedCount: 0, absentCount: 0, hours: emptyHours },
    ],
    ...overrides,
  };
}

const careTotals = {
  sleepCount: 1,
  sleepMinutes: 80,
  mealCount: 3,
  bottleCount: 2,
  bottleMl: 210,
  nappyCount: 4,
  toiletCount: 0,
};

export function buildChildSummary(overrides: Partial<ChildDaySummary> = {}): ChildDaySummary {
  return {
    id: 'will',
    name: 'Will Harris',
    signedInAt: toInstant('08:40'),
    signedOutAt: null,
    usualLeave: '16:30',
    isSignOutMissing: false,
    care: careTotals,
    ...overrides,
  };
}

export function buildRoomSummary(name: string, children: ChildDaySummary[]): RoomSummary {
  const missingSignOutCount = children.filter((child) => child.isSignOutMissing).length;
  return { room: buildRoom(name), missingSignOutCount, care: careTotals, children };
}

export function buildSummaryReport(rooms: RoomSummary[], date = TODAY): SummaryReport {
  return { ...reportHeader, date, rooms };
}
