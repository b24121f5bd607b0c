import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';
import Constants from 'expo-constants';
import { getErrorBody } from './errors';
import { QUERY_KEY_PREFIX, queryStorage } from './query-storage';

const persister = experimental_createQueryPersister({
  storage: queryStorage,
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
      refetchOnReconnect: 'always',
      staleTime: 10_000,
      retry: (failureCount, error) => failureCount < 1 && onlineManager.isOnline() && !getErrorBody(error),
    },
    // The default mode queues an offline write and sends it later; an offline write must be refused.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
