import {
  formatAge,
  formatDayAndTime,
  formatDuration,
  formatLongDate,
  formatMoney,
  formatNameList,
  formatRecentTime,
  formatShortDuration,
  formatTime,
  getElapsedMinutes,
  getInitials,
  getLocalDate,
  joinDetails,
  shiftDate,
} from '@/utils/format';

const SYDNEY = 'Australia/Sydney';

test.each([
  ['Australia/Brisbane', '08:15'],
  [SYDNEY, '09:15'],
  ['Australia/Adelaide', '08:45'],
])('a time in %s is shown as %s', (timezone, expected) => {
  expect(formatTime('2027-02-08T22:15:00Z', timezone)).toBe(expected);
});

test("the local date is the centre's, not UTC's", () => {
  expect(getLocalDate('2027-01-10T21:20:00Z', SYDNEY)).toBe('2027-01-11');
});

test.each([
  ['2027-02-09T08:15:00+11:00', 'Today 08:15'],
  ['2027-02-08T17:30:00+11:00', 'Yesterday 17:30'],
  ['2027-02-05T17:30:00+11:00', '5 Feb 17:30'],
])('%s is shown as %s', (instant, expected) => {
  expect(formatDayAndTime(instant, SYDNEY, '2027-02-09T12:00:00+11:00')).toBe(expected);
});

test.each([
  ['2027-02-09T08:15:00+11:00', '08:15'],
  ['2027-02-08T17:30:00+11:00', '17:30 yesterday'],
  ['2027-02-05T17:30:00+11:00', '17:30 on 5 Feb'],
])('inside a sentence, %s is shown as %s', (instant, expected) => {
  expect(formatRecentTime(instant, SYDNEY, '2027-02-09T12:00:00+11:00')).toBe(expected);
});

test('a date is shown with its weekday', () => {
  expect(formatLongDate('2027-02-09')).toBe('Tuesday 9 February');
});

test('shifting a date crosses a month boundary', () => {
  expect(shiftDate('2027-03-01', -1)).toBe('2027-02-28');
});

test('elapsed time includes the hour repeated when daylight saving ends', () => {
  expect(getElapsedMinutes('2027-04-04T01:30:00+11:00', '2027-04-04T03:30:00+10:00')).toBe(180);
});

test.each([
  [38, '38 min'],
  [120, '2 h'],
  [224, '3 h 44 min'],
])('%i minutes is shown as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test('a short duration pads its minutes', () => {
  expect(formatShortDuration(125)).toBe('2 h 05');
});

test.each([
  [1, '1 month'],
  [23, '23 months'],
  [24, '2 years'],
  [31, '2 years 7 months'],
])('an age of %i months is shown as %s', (months, expected) => {
  expect(formatAge(months)).toBe(expected);
});

test('cents are shown as dollars', () => {
  expect(formatMoney(118450)).toBe('$1,184.50');
});

test.each([
  ["Isla O'Brien", 'IO'],
  ['Mary Jane van Dyk', 'MD'],
  ['Émile', 'É'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [['Leo'], 'Leo'],
  [['Leo', 'Zoë', 'Ava'], 'Leo, Zoë and Ava'],
  [['Leo', 'Zoë', 'Ava', 'Mia'], 'Leo, Zoë and 2 others'],
])('the names %j are listed as %s', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});

test('empty details are left out', () => {
  expect(joinDetails(['Possums', null, '', '10:31'])).toBe('Possums · 10:31');
});
