import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { apiUrl } from './apiUrl';
import { defaultHandlers } from './handlers';

export const server = setupServer(...defaultHandlers);

/**
 * Answers a route with `response`: a JSON body, a Response, or a function of the request that
 * returns either. Returns a list that fills with the requests received.
 */
export function mockApi(method, route, response) {
  const requests = [];

  server.use(
    http[method](apiUrl(route), async ({ request, params }) => {
      const headers = Object.fromEntries(request.headers);
      const text = await request.text();
      const body = text && headers['content-type']?.includes('json') ? JSON.parse(text) : text;
      const query = Object.fromEntries(new URL(request.url).searchParams);
      const received = { body, query, params, headers };
      requests.push(received);

      const result = typeof response === 'function' ? await response(received) : response;
      if (result === undefined) return new HttpResponse(null, { status: 204 });
      return result instanceof Response ? result : HttpResponse.json(result);
    }),
  );

  return requests;
}

export function mockApiError(method, route, status, error = {}) {
  const body = { code: 'error', message: 'The request failed.', fieldErrors: [], ...error };
  return mockApi(method, route, () => HttpResponse.json(body, { status }));
}
