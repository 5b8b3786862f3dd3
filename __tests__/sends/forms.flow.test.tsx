import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';

import {
  buildTwoCentreManager,
  mockApi,
  mockApiError,
  pressButton,
  renderApp,
  setOnline,
} from '@/__tests__/support';

import { fillField, incident, message, mockSendAction, ticket } from './fixtures';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const seriousNote = { code: 'serious', tone: 'danger', title: 'Tell Sarah now.', text: '' };

async function openForm(content, { updateResult = {}, centreId = 'banksia', query = '' } = {}) {
  const api = mockSendAction(content, updateResult);
  await renderApp({ url: '/more', user: buildTwoCentreManager(), centreId });
  act(() => router.push(`/${content.kind}${query}`));
  return api;
}

async function waitForFormToClose() {
  await waitFor(() => expect(screen).toHavePathname('/more'));
}

test('Confirm sends the edited text', async () => {
  const { updates, confirmations } = await openForm(message);
  await fillField('Your message', 'We need wipes.');

  await pressButton('Confirm');

  await waitForFormToClose();
  expect(updates[0].body.content.body).toBe('We need wipes.');
  expect(confirmations.map(({ body }) => body)).toEqual([{ version: 2 }]);
});

test('an unticked recipient is left out', async () => {
  const { updates } = await openForm(message);
  await userEvent.press(await screen.findByRole('checkbox', { name: /Josh/ }));

  await pressButton('Confirm');

  await waitForFormToClose();
  expect(updates[0].body.content.contactIds).toEqual(['emma']);
});

test('a whole room can be chosen by tapping', async () => {
  const { updates } = await openForm(message);
  await pressButton(/Noah Williams/);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Possums' }));
  await pressButton('Done');

  await waitFor(() => expect(updates[0]?.body.content.childIds).toEqual(['noah', 'zoe']));
});

test('a new warning needs a second Confirm', async () => {
  const { confirmations } = await openForm(incident, { updateResult: { notes: [seriousNote] } });

  await pressButton('Confirm');
  await screen.findByText(/then confirm again/);
  expect(confirmations).toHaveLength(0);
  await pressButton('Confirm');

  await waitForFormToClose();
});

test("the server's field error appears beside its field", async () => {
  const fieldErrors = [{ field: 'time', code: 'future_time', message: '15:10 is in the future.' }];
  const { confirmations } = await openForm(incident, { updateResult: { fieldErrors } });

  await pressButton('Confirm');

  expect(await screen.findByText('15:10 is in the future.')).toBeOnTheScreen();
  expect(confirmations).toHaveLength(0);
});

test('text over the limit is kept, with an error', async () => {
  await openForm(ticket);

  await fillField('Subject', 'x'.repeat(201));

  expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('x'.repeat(201));
});

test('typed text survives a failed request', async () => {
  await openForm(ticket);
  mockApiError('patch', '/actions/:id', 500, { message: 'Something went wrong.' });
  await fillField('Subject', 'Photos');

  await pressButton('Confirm');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Photos');
});

test('Retry confirms again without changing the text', async () => {
  const { action, updates } = await openForm(ticket);
  const failedAction = { ...action, version: 2, state: 'failed' };
  const confirmations = mockApi('post', '/actions/:id/confirm', failedAction);

  await pressButton('Confirm');
  await pressButton('Retry');

  await waitFor(() => expect(confirmations).toHaveLength(2));
  expect(updates).toHaveLength(1);
});

test('Confirm is disabled offline', async () => {
  await openForm(ticket);
  await screen.findByLabelText('Subject');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test.each(['Back', 'Cancel'])('%s asks before discarding typed text', async (buttonName) => {
  await openForm(ticket);
  await fillField('Subject', 'Photos');

  await pressButton(buttonName);
  await pressButton('Keep it');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Photos');
});

test('discarding a form opened by tap cancels its action', async () => {
  const { cancellations } = await openForm(ticket);
  await fillField('Subject', 'Photos');

  await pressButton('Cancel');
  await pressButton('Discard');

  await waitForFormToClose();
  await waitFor(() => expect(cancellations).toHaveLength(1));
});

test('leaving a form opened from a card keeps the card', async () => {
  const { cancellations } = await openForm(ticket, { query: '?actionId=existing' });

  await pressButton('Cancel');

  await waitForFormToClose();
  expect(cancellations).toHaveLength(0);
});

test('under All my centres the form asks for a centre first', async () => {
  const { proposals } = await openForm(ticket, { centreId: 'all' });

  await pressButton(/Riverside/);

  await screen.findByLabelText('Subject');
  expect(proposals.map(({ body }) => body.centreId)).toEqual(['riverside']);
});

test('a refused screenshot shows the reason', async () => {
  await openForm(ticket);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.png', width: 1, height: 1 }],
  });
  mockApiError('post', '/screenshots', 400, { message: 'That picture is over 10 MB.' });

  await pressButton('Add a screenshot');

  expect(await screen.findByText('That picture is over 10 MB.')).toBeOnTheScreen();
});
