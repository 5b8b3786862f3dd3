import { screen, waitFor } from '@testing-library/react-native';

import { mockApi, pressButton } from '@/__tests__/support';

import { buildItem, buildRecordsAction, markDone } from './fixtures';
import { pressControl, renderCard } from './renderCard';

const mockOnRowRender = jest.fn();

// Each row has one Avatar, so a Profiler around it reports each render of that row.
jest.mock('@/components/ui/Avatar', () => {
  const { Profiler } = jest.requireActual('react');
  const { Avatar } = jest.requireActual('@/components/ui/Avatar');
  return {
    Avatar: (props) => (
      <Profiler id={props.name} onRender={mockOnRowRender}>
        <Avatar {...props} />
      </Profiler>
    ),
  };
});

function buildNappy(name, overrides = {}) {
  return buildItem(
    name,
    { tool: 'record_nappy', detail: 'wet' },
    { id: name, isWholeRoom: true, ...overrides },
  );
}

const action = buildRecordsAction([
  buildNappy('Ava'),
  buildNappy('Mia'),
  buildNappy('Noah'),
  buildNappy('Leo', { isSelected: false, skipReason: { code: 'asleep', label: 'Asleep' } }),
]);

test('a child who is asleep starts unticked, with the reason', async () => {
  await renderCard(action);

  expect(screen.getByRole('checkbox', { name: 'Leo' })).not.toBeChecked();
  expect(screen.getByText('Asleep')).toBeOnTheScreen();
});

test('Confirm sends only the ticked children', async () => {
  const confirmations = mockApi('post', '/actions/:id/confirm', markDone(action));
  await renderCard(action);

  await pressControl('checkbox', 'Mia');
  await pressButton('Confirm 2');
  await screen.findByText('Saved 08:15');

  expect(confirmations[0].body).toEqual({ version: 1, selectedItemIds: ['Ava', 'Noah'] });
});

test("changing one child's value keeps the other children's values and ticks", async () => {
  const updates = mockApi('patch', '/actions/:id', action);
  await renderCard(action);
  await pressControl('checkbox', 'Mia');

  await pressButton('Nappy for Noah: Wet');
  await pressControl('radio', 'Soiled');

  await waitFor(() => expect(updates).toHaveLength(1));
  expect(updates[0].body.content.items).toMatchObject([
    { id: 'Ava', isSelected: true, arguments: { detail: 'wet' } },
    { id: 'Mia', isSelected: false },
    { id: 'Noah', isSelected: true, arguments: { detail: 'soiled' } },
    { id: 'Leo', isSelected: false },
  ]);
});

test('unticking the child with an error enables Confirm', async () => {
  const fieldErrors = [{ field: 'time', code: 'not_present', message: "Mia wasn't signed in." }];
  await renderCard(buildRecordsAction([buildNappy('Ava'), buildNappy('Mia', { fieldErrors })]));
  expect(screen.getByRole('button', { name: 'Confirm 2' })).toBeDisabled();

  await pressControl('checkbox', 'Mia');

  expect(screen.getByRole('button', { name: 'Confirm 1' })).toBeEnabled();
});

test('ticking one of 30 children re-renders one row', async () => {
  const items = Array.from({ length: 30 }, (_, index) => buildNappy(`Child ${index}`));
  await renderCard(buildRecordsAction(items));
  mockOnRowRender.mockClear();

  await pressControl('checkbox', 'Child 7');

  expect(mockOnRowRender.mock.calls.map(([id]) => id)).toEqual(['Child 7']);
});

test('an absence over several days lists each day without a time', async () => {
  const items = ['2027-02-10', '2027-02-11'].map((date) =>
    buildItem(
      'Ava',
      { tool: 'mark_child_absent' },
      { id: date, occurredAt: `${date}T10:00:00+11:00` },
    ),
  );

  await renderCard(buildRecordsAction(items));

  expect(screen.getByText('Thursday 11 February')).toBeOnTheScreen();
});
