import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns';

import { buildRosterReport } from '@/__tests__/day/fixtures';
import {
  advanceTime,
  buildTwoCentreManager,
  mockApi,
  pressButton,
  renderApp,
  restartApp,
  riverside,
  setOnline,
  shutDownApp,
} from '@/__tests__/support';
import { selectCachedRoll } from '@/redux/rollSlice';
import { endSession } from '@/utils/session';

import { buildRollReport } from './rollReport';

const url = '/emergency-roll';

async function renderRoll(report = buildRollReport()) {
  mockApi('get', '/emergency-roll', [report]);
  const result = await renderApp({ url });
  await screen.findByText('Ava Thompson');
  return result;
}

function tickPerson(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

test('a roll that was never opened is available offline with its time', async () => {
  mockApi('get', '/emergency-roll', [buildRollReport()]);
  const { store } = await renderApp({ url: '/settings' });
  await waitFor(() => expect(selectCachedRoll(store.getState(), 'banksia')).toBeDefined());
  await setOnline(false);

  await restartApp({ url });

  expect(await screen.findByText("Cow's milk allergy")).toBeOnTheScreen();
  expect(screen.getByText(/As at 10:00/)).toBeOnTheScreen();
});

test('ticks made offline survive a restart', async () => {
  await renderRoll();
  await setOnline(false);
  tickPerson(/Ava Thompson/);

  await restartApp({ url });

  expect(await screen.findByRole('checkbox', { name: /Ava Thompson/ })).toBeChecked();
});

test('the filter leaves those who are not accounted for', async () => {
  await renderRoll();
  tickPerson(/Ava Thompson/);

  fireEvent.press(screen.getByText('Still to find'));

  expect(screen.queryByText('Ava Thompson')).toBeNull();
  expect(screen.getByText('Rohan Mehta')).toBeOnTheScreen();
});

test('a person ticked under the filter keeps their row', async () => {
  await renderRoll();
  fireEvent.press(screen.getByText('Still to find'));

  tickPerson(/Ava Thompson/);

  expect(screen.getByRole('checkbox', { name: /Ava Thompson/ })).toBeChecked();
});

test("a child's contacts open offline", async () => {
  await renderRoll();
  await setOnline(false);

  await pressButton('Call a contact for Noah Williams');

  expect(await screen.findByRole('button', { name: /Call Emma Williams/ })).toBeOnTheScreen();
});

test('saving is disabled offline', async () => {
  await renderRoll();
  tickPerson(/Ava Thompson/);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save once online' })).toBeDisabled();
});

test('saving proposes a card with the ticks and the added names', async () => {
  const requests = mockApi('post', '/actions', () => new Promise(() => {}));
  await renderRoll();
  tickPerson(/Ava Thompson/);
  await pressButton('Add a name');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Sam Lee ');
  await pressButton('Add to roll');
  await screen.findByText('2 of 4 accounted for');

  await pressButton('Save roll');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body.content.items[0].arguments).toMatchObject({
    tool: 'record_emergency_roll',
    accountedIds: ['ava'],
    unaccountedIds: ['noah', 'rohan'],
    addedNames: ['Sam Lee'],
  });
});

test('ticks from an earlier drill do not count in a new roll', async () => {
  await renderRoll();
  tickPerson(/Ava Thompson/);

  jest.setSystemTime(Date.now() + minutesToMilliseconds(30));
  await advanceTime(15_000);

  expect(await screen.findByText("An earlier roll isn't saved")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Ava Thompson/ })).not.toBeChecked();
});

test('a centre with no health data is told so', async () => {
  await renderRoll(buildRollReport({ hasHealthData: false }));

  expect(screen.getByText("Health information isn't loaded.")).toBeOnTheScreen();
});

test('all centres shows the roll of the chosen centre', async () => {
  mockApi('get', '/emergency-roll', ({ query }) => [
    buildRollReport(query.centreId === riverside.id ? { centre: riverside, groups: [] } : {}),
  ]);
  await renderApp({ url, user: buildTwoCentreManager(), centreId: 'all' });

  fireEvent.press(await screen.findByText('Riverside'));

  expect(await screen.findByText(/Nobody is signed in/)).toBeOnTheScreen();
});

test('signing out erases the stored roll', async () => {
  const { store, persistor } = await renderRoll();

  await act(() => store.dispatch(endSession('signedOut')));

  await persistor.flush();
  expect(await AsyncStorage.getItem('persist:roll')).not.toContain('Ava');
});

test('unsaved ticks survive an expired session', async () => {
  const { store } = await renderRoll();
  tickPerson(/Ava Thompson/);
  await act(() => store.dispatch(endSession('expired')));
  await shutDownApp();

  await renderRoll();

  expect(screen.getByRole('checkbox', { name: /Ava Thompson/ })).toBeChecked();
});

test("the user's room comes first", async () => {
  const [possums] = buildRollReport().groups;
  const room = { id: 'koalas', name: 'Koalas', ageBand: '2to3' };
  const koalas = { room, children: [], staff: [{ id: 'ana', name: 'Ana', activity: 'inRoom' }] };
  mockApi('get', '/roster', [buildRosterReport({ currentRoom: room })]);

  await renderRoll(buildRollReport({ groups: [possums, koalas] }));

  await waitFor(() => expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Ana/));
});
