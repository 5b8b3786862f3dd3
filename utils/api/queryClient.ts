import { QueryClient } from '@tanstack/react-query';

export const CACHE_MAX_AGE_MS = 24 * 60 * 60 * 1000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the query's data in memory only. */
      persist?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed read shows Retry at once, and is refetched when the connection returns.
    queries: { gcTime: CACHE_MAX_AGE_MS, staleTime: 5000, retry: false },
    // The default mode would hold a mutation made offline and send it on reconnect.
    mutations: { networkMode: 'always' },
  },
});
