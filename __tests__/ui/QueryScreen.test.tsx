import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders, setOnline } from '@/__tests__/support';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Text } from '@/components/ui/Text';
import { ApiError } from '@/utils/api/errors';
import { syncServerClock } from '@/utils/api/serverClock';

async function renderQuery(state = {}) {
  const query = { data: undefined, error: null, dataUpdatedAt: 0, refetch: jest.fn(), ...state };
  await renderWithProviders(
    <QueryScreen title="Report" query={query}>
      {(data) => <Text>{data}</Text>}
    </QueryScreen>,
  );
  await screen.findByText('Report');
  return query;
}

test('a query without data shows a skeleton', async () => {
  await renderQuery();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('Retry refetches a failed query', async () => {
  const query = await renderQuery({ error: new ApiError('http', 500) });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('a refusal hides cached data', async () => {
  await renderQuery({ data: 'Cached', error: new ApiError('http', 403) });

  expect(screen.getByText("Your account doesn't have access to that")).toBeOnTheScreen();
  expect(screen.queryByText('Cached')).toBeNull();
});

test('a failed refresh keeps the data and says that it is old', async () => {
  await renderQuery({
    data: 'Cached',
    dataUpdatedAt: Date.now(),
    error: new ApiError('http', 500),
  });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't refresh.")).toBeOnTheScreen();
});

test("offline, cached data is labelled with its time by the server's clock", async () => {
  syncServerClock('2027-02-09T13:20:30+11:00');
  await renderQuery({ data: 'Cached', dataUpdatedAt: Date.now() - 2 * 60_000 });

  await setOnline(false);

  expect(screen.getByText('No connection · last updated 13:18')).toBeOnTheScreen();
});
