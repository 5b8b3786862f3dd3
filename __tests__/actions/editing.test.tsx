import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi, mockApiError, pressButton } from '@/__tests__/support';

import { buildItem, buildRecordsAction } from './fixtures';
import { pressControl, renderCard } from './renderCard';

const bottle = buildItem('Noah Williams', { tool: 'record_bottle', amountMl: 120 });

function buildErrors(field, code = 'required', message = 'Required.') {
  return { fieldErrors: [{ field, code, message }] };
}

/** Renders a card of `item`, and returns a function that waits for the arguments of its update. */
async function renderEditableCard(item) {
  const updates = mockApi('patch', '/actions/:id', buildRecordsAction([item], { version: 2 }));
  await renderCard(buildRecordsAction([item]));

  return async () => {
    await waitFor(() => expect(updates).toHaveLength(1));
    return updates[0].body.content.items[0].arguments;
  };
}

test('an invalid amount shows the error and disables Confirm', async () => {
  const errors = buildErrors('amountMl', 'out_of_range', 'A bottle must be between 0 and 500 ml.');
  await renderEditableCard({ ...bottle, ...errors });

  expect(screen.getByText(/between 0 and 500 ml/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('an amount stated in ounces shows its conversion', async () => {
  await renderEditableCard(buildItem('Ava', { tool: 'record_bottle', amountMl: 120, amountOz: 4 }));

  expect(screen.getByText('4 oz = 120 ml')).toBeOnTheScreen();
});

test('a missing value is chosen with a chip', async () => {
  const waitForUpdate = await renderEditableCard(
    buildItem('Ava', { tool: 'record_nappy' }, buildErrors('detail')),
  );

  await pressControl('radio', 'Wet and soiled');

  expect(await waitForUpdate()).toMatchObject({ detail: 'wet_and_soiled' });
});

test('a name that matches two children asks which one', async () => {
  const candidates = ['Mia Chen', 'Mia Rossi'].map((name) => ({
    ...bottle.subject,
    id: name,
    name,
  }));
  const waitForUpdate = await renderEditableCard({ ...bottle, subject: null, candidates });
  expect(screen.getByText('Which Mia?')).toBeOnTheScreen();

  await pressControl('radio', /Mia Rossi/);

  expect(await waitForUpdate()).toMatchObject({ childId: 'Mia Rossi' });
});

test('a second sign-in offers to record a return', async () => {
  const waitForUpdate = await renderEditableCard(
    buildItem('Ava', { tool: 'sign_in_child' }, buildErrors('childId', 'already_attended')),
  );

  await pressButton('Record return');

  expect(await waitForUpdate()).toMatchObject({ tool: 'record_child_return' });
});

test('a sign-out without a sign-in asks for the arrival time', async () => {
  const waitForUpdate = await renderEditableCard(
    buildItem('Ava', { tool: 'sign_out_child' }, buildErrors('arrivalTime')),
  );

  await pressButton('Add arrival time');
  await pressButton('Arrived, Choose a time');
  fireEvent.changeText(screen.getByTestId('time-picker'), '07:45');
  await pressButton('Update card');

  expect(await waitForUpdate()).toMatchObject({ arrivalTime: '07:45' });
});

test('a collector who is not a contact is typed by name', async () => {
  const waitForUpdate = await renderEditableCard(buildItem('Ava', { tool: 'sign_out_child' }));

  await pressControl('radio', 'Someone else');
  fireEvent.changeText(await screen.findByLabelText('Their full name'), 'Jo Bloggs');
  await pressButton('Update card');

  expect(await waitForUpdate()).toMatchObject({
    collectedByName: 'Jo Bloggs',
    collectedByContactId: null,
  });
});

test('a staff move offers non-contact time', async () => {
  const waitForUpdate = await renderEditableCard(buildItem('Priya Nair', { tool: 'move_staff' }));

  await pressControl('radio', 'Non-contact time');

  expect(await waitForUpdate()).toMatchObject({ isNonContact: true, destinationRoomId: null });
});

test('the editor sends only the fields that were changed', async () => {
  const waitForUpdate = await renderEditableCard(bottle);

  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Amount'), '150');
  await pressButton('Update card');

  expect(await waitForUpdate()).toEqual({ tool: 'record_bottle', amountMl: 150 });
});

test('the editor refuses an amount that is not a whole number', async () => {
  await renderEditableCard(bottle);

  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Amount'), '1.5');
  await pressButton('Update card');

  expect(await screen.findByText('Enter a whole number, like 120.')).toBeOnTheScreen();
});

test('a failed update keeps what was typed', async () => {
  await renderEditableCard(bottle);
  mockApiError('patch', '/actions/:id', 500);

  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Amount'), '150');
  await pressButton('Update card');
  await screen.findAllByText('Not changed.');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150');
});
