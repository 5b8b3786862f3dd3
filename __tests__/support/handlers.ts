import { http, HttpResponse } from 'msw';

import { apiUrl } from './apiUrl';

/** The responses that a test gets unless it mocks the route itself. */
export const defaultHandlers = [
  http.get(apiUrl('/chat/messages'), () => HttpResponse.json({ messages: [], nextCursor: null })),
  http.get(apiUrl('/emergency-roll'), () => HttpResponse.json([])),
  // Keep this one last: it matches every request.
  http.all(apiUrl('/*'), ({ request }) => {
    const message = `No mock for ${request.method} ${new URL(request.url).pathname}`;
    return HttpResponse.json({ code: 'not_found', message, fieldErrors: [] }, { status: 404 });
  }),
];
