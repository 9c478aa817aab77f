import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from './ApiError';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      // Persisted queries must outlive their screens to be readable offline.
      gcTime: Infinity,
      retry: (failureCount, error) =>
        failureCount < 1 && isTransientError(error) && error.status !== 401,
    },
    // Offline, a mutation fails with a message. It is not sent later without the user's knowledge.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Query `meta` that stores the query's data on the phone, for reading offline. */
export const PERSISTED = { isPersisted: true };
