import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildRollReport } from '@/__tests__/safety/rollReport';
import {
  advanceTime,
  buildTwoCentreManager,
  mockApi,
  pressButton,
  renderApp,
  riverside,
  setOnline,
} from '@/__tests__/support';

import { buildBreachReport, buildRatioReport, buildRoomRatio, mockProposals } from './fixtures';

async function openRatios(reports, options = {}) {
  const requests = mockApi('get', '/ratios', reports);
  await renderApp({ url: '/ratios', ...options });
  await screen.findAllByTestId('service-ratio');
  return requests;
}

function getPossumsCard() {
  return within(screen.getByTestId('room-ratio-Possums'));
}

test('a breach says how many educators are missing and which room can spare one', async () => {
  await openRatios([buildBreachReport()]);

  expect(getPossumsCard().getByText('Breach')).toBeVisible();
  expect(getPossumsCard().getByText('Needs 1 more. Kangaroos can spare one.')).toBeVisible();
});

test('the tab announces a breach', async () => {
  await openRatios([buildBreachReport()]);

  expect(await screen.findByRole('tab', { name: 'Ratios, in breach' })).toBeVisible();
});

test('a missing rule is shown in place of a status', async () => {
  const room = buildRoomRatio('Possums', { status: 'missingRule', requiredCount: null });
  await openRatios([buildRatioReport({ rooms: [room] })]);

  expect(getPossumsCard().getByText('Rule missing')).toBeVisible();
});

test('a mixed room shows both figures and the reason', async () => {
  await openRatios([
    buildRatioReport({ rooms: [buildRoomRatio('Possums', { fractionSumCount: 1 })] }),
  ]);

  expect(getPossumsCard().getByText(/gives 1.*requires 2.*youngest child/)).toBeVisible();
});

test('with no Responsible Person, Take over proposes the handover', async () => {
  const proposals = mockProposals();
  const note = { code: 'no_responsible_person', tone: 'danger', title: 'Nobody.', text: '' };
  await openRatios([buildRatioReport({ responsiblePerson: null, notes: [note] })]);

  await userEvent.press(screen.getByRole('button', { name: 'Take over' }));

  await waitFor(() => expect(proposals).toHaveLength(1));
  expect(proposals[0].body.content.items).toEqual([
    { arguments: { tool: 'set_responsible_person' } },
  ]);
});

test('under All my centres, a centre in breach comes first', async () => {
  const reports = [buildRatioReport(), buildBreachReport({ centre: riverside })];
  await openRatios(reports, { user: buildTwoCentreManager(), centreId: 'all' });

  const [firstSection] = screen.getAllByTestId('centre-section');

  expect(firstSection).toHaveTextContent(/Riverside.*QLD rules/);
});

test('ratios refresh after 60 seconds', async () => {
  await openRatios([buildRatioReport()]);
  mockApi('get', '/ratios', [buildBreachReport()]);

  await advanceTime(60_000);

  expect(await screen.findByText('Breach')).toBeVisible();
});

test('five minutes offline give one banner, the cached ratios and no requests', async () => {
  const requests = await openRatios([buildBreachReport()]);
  await setOnline(false);
  const requestCount = requests.length;

  await advanceTime(5 * 60_000);

  expect(screen.getAllByText(/last updated/)).toHaveLength(1);
  expect(getPossumsCard().getByText('Breach')).toBeVisible();
  expect(requests).toHaveLength(requestCount);
});

test('an educator elsewhere on site can move to a room in breach', async () => {
  const proposals = mockProposals();
  const staff = [{ id: 'priya', name: 'Priya Nair', activity: 'nonContact' }];
  mockApi('get', '/emergency-roll', [
    buildRollReport({ groups: [{ room: null, children: [], staff }] }),
  ]);
  await openRatios([buildBreachReport()]);

  await pressButton('Move me here, to Possums');

  await waitFor(() => expect(proposals).toHaveLength(1));
  expect(proposals[0].body.content.items).toEqual([
    { arguments: { tool: 'move_staff', destinationRoomId: 'possums' } },
  ]);
});
