import { screen, waitFor } from '@testing-library/react-native';

import {
  mockApi,
  mockApiError,
  pressButton,
  renderWithProviders,
  setOnline,
} from '@/__tests__/support';
import { ActionSheet } from '@/components/sheet/action/ActionSheet';
import { Button } from '@/components/ui/Button';
import { useActionSheet } from '@/hooks/useActionSheet';

import { buildItem, buildRecordsAction, markDone } from './fixtures';

const action = buildRecordsAction([buildItem('Priya Nair', { tool: 'start_break' })]);

function BreakButton() {
  const actionSheet = useActionSheet('banksia');

  return (
    <>
      <Button label="Break" onPress={() => actionSheet.proposeRecord({ tool: 'start_break' })} />
      <ActionSheet controller={actionSheet} />
    </>
  );
}

test('a saved action closes the sheet with a toast', async () => {
  mockApi('post', '/actions', action);
  mockApi('post', '/actions/:id/confirm', markDone(action));
  await renderWithProviders(<BreakButton />);

  await pressButton('Break');
  await pressButton('Confirm');

  expect(await screen.findByText('Priya Nair started a break')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByTestId('action-sheet')).toBeNull());
});

test('closing the sheet cancels its action', async () => {
  mockApi('post', '/actions', action);
  const cancellations = mockApi('post', '/actions/:id/cancel', { ...action, state: 'cancelled' });
  await renderWithProviders(<BreakButton />);

  await pressButton('Break');
  await pressButton('Cancel');

  await waitFor(() => expect(cancellations).toMatchObject([{ params: { id: action.id } }]));
});

test('a failed proposal can be retried', async () => {
  mockApiError('post', '/actions', 500, { message: 'Something went wrong.' });
  await renderWithProviders(<BreakButton />);
  await pressButton('Break');
  await screen.findByText('Something went wrong.');

  mockApi('post', '/actions', action);
  await pressButton('Retry');

  expect(await screen.findByText('Start break')).toBeOnTheScreen();
});

test('offline, the sheet says that nothing was recorded', async () => {
  await renderWithProviders(<BreakButton />);
  await setOnline(false);

  await pressButton('Break');

  expect(await screen.findByText('Nothing was recorded')).toBeOnTheScreen();
});
