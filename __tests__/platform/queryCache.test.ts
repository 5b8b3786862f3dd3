import AsyncStorage from '@react-native-async-storage/async-storage';

import { eraseQueryCache, openQueryCache } from '@/utils/api/queryCache';
import { queryClient } from '@/utils/api/queryClient';

beforeEach(async () => {
  jest.useFakeTimers();
  await openQueryCache('priya');
});

async function storeQuery(route, data) {
  queryClient.setQueryData([route], data);
  await jest.advanceTimersByTimeAsync(3000);
}

test("one user's cache is not opened for another", async () => {
  await storeQuery('/team', 'roster');

  await openQueryCache('jess');

  expect(queryClient.getQueryData(['/team'])).toBeUndefined();
});

test("a user's cache is restored after another user's session", async () => {
  await storeQuery('/team', 'roster');
  await openQueryCache('jess');

  await openQueryCache('priya');

  expect(queryClient.getQueryData(['/team'])).toBe('roster');
});

test('a cache over the size limit drops its oldest query', async () => {
  await storeQuery('/summary', 'x'.repeat(600_000));
  await storeQuery('/contacts', 'x'.repeat(600_000));

  await openQueryCache('priya');

  const queryKeys = queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
  expect(queryKeys).toEqual([['/contacts']]);
});

test('a throttled write does not recreate an erased cache', async () => {
  queryClient.setQueryData(['/team'], 'roster');

  await eraseQueryCache('priya');
  await jest.advanceTimersByTimeAsync(3000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
