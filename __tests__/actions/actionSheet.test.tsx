import { screen, waitFor } from '@testing-library/react-native';

import {
  buildTwoCentreManager,
  mockApi,
  mockApiError,
  renderWithProviders,
} from '@/__tests__/support';
import { ActionSheet } from '@/components/sheet/action/ActionSheet';
import { Button } from '@/components/ui/Button';
import { useActionSheet } from '@/hooks/useActionSheet';
import { ALL_CENTRES } from '@/hooks/useSelectedCentre';

import { buildItem, buildRecordsAction, markDone } from './fixtures';
import { pressControl } from './renderCard';

const action = buildRecordsAction([buildItem('Priya Nair', { tool: 'start_break' })]);

function BreakButton() {
  const actionSheet = useActionSheet();

  return (
    <>
      <Button
        label="Break"
        onPress={() => actionSheet.proposeRecords([{ arguments: { tool: 'start_break' } }])}
      />
      <ActionSheet controller={actionSheet} />
    </>
  );
}

test('a saved action closes the sheet with a toast', async () => {
  mockApi('post', '/actions', action);
  mockApi('post', '/actions/:id/confirm', markDone(action));
  await renderWithProviders(<BreakButton />);

  await pressControl('button', 'Break');
  await pressControl('button', 'Confirm');

  expect(await screen.findByText('Priya Nair started a break')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByTestId('action-sheet')).toBeNull());
});

test('closing the sheet cancels its action', async () => {
  mockApi('post', '/actions', action);
  const cancellations = mockApi('post', '/actions/:id/cancel', { ...action, state: 'cancelled' });
  await renderWithProviders(<BreakButton />);

  await pressControl('button', 'Break');
  await pressControl('button', 'Cancel');

  await waitFor(() => expect(cancellations).toMatchObject([{ params: { id: action.id } }]));
});

test('a failed proposal can be retried', async () => {
  mockApiError('post', '/actions', 500, { message: 'Something went wrong.' });
  await renderWithProviders(<BreakButton />);
  await pressControl('button', 'Break');
  await screen.findByText('Something went wrong.');

  mockApi('post', '/actions', action);
  await pressControl('button', 'Retry');

  expect(await screen.findByText('Start break')).toBeOnTheScreen();
});

test('under "All my centres" a proposal asks for the centre', async () => {
  const proposals = mockApi('post', '/actions', action);
  await renderWithProviders(<BreakButton />, {
    user: buildTwoCentreManager(),
    centreId: ALL_CENTRES,
  });

  await pressControl('button', 'Break');
  await pressControl('radio', /Riverside/);
  await screen.findByText('Start break');

  expect(proposals).toMatchObject([{ body: { centreId: 'riverside' } }]);
});
