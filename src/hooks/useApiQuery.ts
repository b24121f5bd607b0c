import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

/** `useQuery` for a screen: it does not fetch or poll while the screen is covered, and refreshes on return. */
export function useApiQuery<Data, QueryError, Key extends QueryKey>(
  options: UseQueryOptions<Data, QueryError, Data, Key>,
) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
