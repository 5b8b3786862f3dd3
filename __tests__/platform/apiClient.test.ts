import { HttpResponse } from 'msw';

import { mockApi, mockApiError } from '@/__tests__/support/api';
import { setSessionToken } from '@/utils/api/client';
import { apiGet, apiPost } from '@/utils/api/requests';
import { getServerTime } from '@/utils/api/serverClock';
import { recordUserActivity } from '@/utils/userActivity';

beforeEach(() => {
  jest.useFakeTimers();
});

test('a request carries the session token', async () => {
  const requests = mockApi('get', '/centres', []);
  setSessionToken('secret');

  await apiGet('/centres');

  expect(requests[0].headers.authorization).toBe('Bearer secret');
});

test('a request reports the seconds since the last touch', async () => {
  const requests = mockApi('get', '/centres', []);
  recordUserActivity();
  jest.advanceTimersByTime(90_000);

  await apiGet('/centres');

  expect(requests[0].headers['x-idle-seconds']).toBe('90');
});

test('a path parameter is encoded', async () => {
  const requests = mockApi('post', '/actions/:id/cancel', {});

  await apiPost('/actions/{id}/cancel', { path: { id: 'a/b' } });

  expect(requests[0].params.id).toBe('a/b');
});

test('server time follows the response header, not the device clock', async () => {
  const expectedTime = Date.now() - 3 * 60_000;
  const headers = { 'X-Server-Time': new Date(expectedTime).toISOString() };
  mockApi('get', '/centres', () => HttpResponse.json([], { headers }));

  await apiGet('/centres');

  expect(Math.abs(getServerTime() - expectedTime)).toBeLessThan(1000);
});

test("a refusal rejects with the server's message and field errors", async () => {
  const fieldErrors = [{ field: 'date', code: 'invalid', message: 'Enter a date.' }];
  mockApiError('get', '/centres', 400, { message: 'Check the date.', fieldErrors });

  await expect(apiGet('/centres')).rejects.toMatchObject({
    kind: 'http',
    status: 400,
    message: 'Check the date.',
    fieldErrors,
  });
});

test('HTML with status 200 is an error', async () => {
  mockApi('get', '/centres', () => HttpResponse.html('<h1>Guest Wi-Fi</h1>'));

  await expect(apiGet('/centres')).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('a stalled request times out after 20 seconds', async () => {
  mockApi('get', '/centres', () => new Promise(() => undefined));
  const onError = jest.fn();

  apiGet('/centres').catch(onError);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});
