import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
  type QueryFunction,
  type SkipToken,
} from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Data, Key extends QueryKey, PageParam> {
  queryKey: Key;
  queryFn?: QueryFunction<Data, NoInfer<Key>, PageParam> | SkipToken;
}

export interface PagedQuery<Item> {
  /** The items of every loaded page; undefined until the first page arrives. */
  data: Item[] | undefined;
  /** Changes with the search, filter or sort order. */
  queryHash: string;
  error: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
  refetch: () => unknown;
}

/** Loads a cursor-paginated list from generated options: `usePagedQuery(listPeopleInfiniteOptions({ query }))`. */
export function usePagedQuery<Data extends Page, Key extends QueryKey, PageParam>(
  { queryKey, queryFn }: PagedQueryOptions<Data, Key, PageParam>,
  options: { refetchInterval?: number } = {},
): PagedQuery<Data['items'][number]> & { firstPage: Data | undefined } {
  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn,
    // The generated query function takes a cursor string, or an object of extra request parameters.
    initialPageParam: {} as PageParam,
    getNextPageParam: (lastPage: Data) => lastPage.nextCursor as PageParam | null,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const pages = query.data?.pages;

  return {
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    firstPage: pages?.[0],
    queryHash: hashKey(queryKey),
    error: query.error,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    refetch: query.refetch,
  };
}
