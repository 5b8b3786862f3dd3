import { screen, waitFor, within } from '@testing-library/react-native';

import { pressControl } from '@/__tests__/actions/renderCard';
import { buildBreachReport } from '@/__tests__/day/fixtures';
import { mockApi, mockApiError, pressButton, renderApp } from '@/__tests__/support';

import { buildRoom, buildRoomReport, noah, possums } from './fixtures';
import { renderRoom } from './renderRoom';

test("the tab opens on the user's room", async () => {
  const koalas = buildRoom('Koalas', { children: possums.children });
  await renderRoom(buildRoomReport({ rooms: [koalas] }));

  expect(screen.getByRole('heading', { name: 'Koalas' })).toBeOnTheScreen();
  expect(screen.getByText('2 here · 1 asleep')).toBeOnTheScreen();
});

test("a child's row shows last care, what is due and their alert", async () => {
  await renderRoom();

  const row = within(screen.getByRole('checkbox', { name: /Noah Williams/ }));
  expect(row.getByText('Nappy 07:55 · Bottle 09:30')).toBeOnTheScreen();
  expect(row.getByText('Nappy due')).toBeOnTheScreen();
  expect(row.getByText('Allergy')).toBeOnTheScreen();
});

test('selecting an expected child replaces a selection of present children', async () => {
  await renderRoom();

  await pressControl('checkbox', /Noah Williams/);
  await pressControl('checkbox', /Ava Thompson/);

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('Select all proposes a whole-room record for the children who are here', async () => {
  const proposals = mockApiError('post', '/actions', 500);
  await renderRoom();

  await pressButton('Select all');
  await pressButton('Meal');

  await waitFor(() => expect(proposals).toHaveLength(1));
  expect(proposals[0].body.content.items).toEqual([
    { arguments: { tool: 'record_meal', childId: 'leo' }, isWholeRoom: true },
    { arguments: { tool: 'record_meal', childId: 'noah' }, isWholeRoom: true },
  ]);
});

test('a centre without health data is told so', async () => {
  await renderRoom(buildRoomReport({ hasHealthData: false }));

  expect(screen.getByText("Health information isn't loaded.")).toBeOnTheScreen();
});

test('a room without children has an empty state', async () => {
  await renderRoom();
  mockApi('get', '/room-status', [buildRoomReport({ rooms: [buildRoom('Koalas')] })]);

  await pressButton(/Possums/);
  await pressControl('radio', /Koalas/);

  expect(await screen.findByText('No children are enrolled in Koalas.')).toBeOnTheScreen();
});

test('a room in breach says so', async () => {
  mockApi('get', '/ratios', [buildBreachReport()]);

  await renderRoom();

  expect(await screen.findByText('1 educator short. Kangaroos can spare one.')).toBeOnTheScreen();
});

test('a child with a collection restriction has a badge', async () => {
  const children = [{ ...noah, hasCollectionRestriction: true }];

  await renderRoom(buildRoomReport({ rooms: [buildRoom('Possums', { children })] }));

  const row = within(screen.getByRole('checkbox', { name: /Noah Williams/ }));
  expect(await row.findByText('Restriction')).toBeOnTheScreen();
});

test('Incident opens a draft for the selected child', async () => {
  await renderRoom();
  await pressControl('checkbox', /Noah Williams/);
  await pressButton('More records');

  await pressButton('Incident');

  expect(screen).toHavePathnameWithParams('/incident?centreId=banksia&childId=noah');
});

test('the first room opens when the roster fails to load', async () => {
  mockApiError('get', '/roster', 500);
  mockApi('get', '/room-status', [buildRoomReport()]);

  await renderApp({ url: '/room' });

  expect(await screen.findByText('Noah Williams')).toBeOnTheScreen();
});
