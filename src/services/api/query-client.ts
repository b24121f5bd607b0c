import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import Constants from 'expo-constants';
import { getErrorBody } from './errors';
import { QUERY_KEY_PREFIX, queryStorage } from './query-storage';
import { dropExcessPages, hasExcessPages } from './retained-pages';

function serializeQuery({ state, ...query }: PersistedQuery): string {
  const data = hasExcessPages(state.data) ? dropExcessPages(state.data) : state.data;
  return JSON.stringify({ ...query, state: { ...state, data } });
}

const persister = experimental_createQueryPersister({
  storage: queryStorage,
  serialize: serializeQuery,
  prefix: QUERY_KEY_PREFIX,
  maxAge: 2 * millisecondsInWeek,
  // A response cached by another version of the app may have another shape.
  buster: Constants.expoConfig?.version,
  refetchOnRestore: 'always',
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      networkMode: 'always',
      // Only stale queries: refetching all of them would loop while one request fails and the others succeed.
      refetchOnReconnect: true,
      staleTime: 10_000,
      // A covered screen does not observe its queries, and its form is unmounted if their data is collected.
      gcTime: 8 * millisecondsInHour,
      retry: (failureCount, error) => failureCount < 1 && onlineManager.isOnline() && !getErrorBody(error),
    },
    // The default mode queues an offline write and sends it later; an offline write must be refused.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
