import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  replaceEqualDeep,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryFunction,
  type SkipToken,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { dropExcessPages, hasExcessPages, mergeLeadingPages, type Page } from '@/services/api/retained-pages';

/** How long the previous items stay on screen after a search or filter changes, before a skeleton replaces them. */
const PLACEHOLDER_TIMEOUT_MS = 600;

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

function useIsPlaceholderExpired(isPlaceholderData: boolean): boolean {
  const [isExpired, setIsExpired] = useState(false);
  if (isExpired && !isPlaceholderData) setIsExpired(false);
  useEffect(() => {
    if (!isPlaceholderData) return;
    const timeout = setTimeout(() => setIsExpired(true), PLACEHOLDER_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isPlaceholderData]);
  return isExpired;
}

/** Drops the excess pages of the query when its list is closed or changes to another query. */
function usePageCleanup(queryHash: string): void {
  const queryCache = useQueryClient().getQueryCache();
  useEffect(
    () => () => {
      const query = queryCache.get(queryHash);
      if (query && hasExcessPages(query.state.data))
        query.setState({ data: dropExcessPages(query.state.data) });
    },
    [queryCache, queryHash],
  );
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
    structuralSharing: (oldData, data) =>
      replaceEqualDeep(oldData, mergeLeadingPages(data as InfiniteData<Page>)),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  const firstPage = query.data?.pages[0];
  const isPlaceholderExpired = useIsPlaceholderExpired(query.isPlaceholderData);
  // An empty placeholder would show the empty state of the new search or filter before its result is known.
  const isPlaceholderEmpty = query.isPlaceholderData && firstPage?.items.length === 0;
  const pages = isPlaceholderExpired || isPlaceholderEmpty ? undefined : query.data?.pages;
  const [isAwaitingRefresh, setIsAwaitingRefresh] = useState(false);
  const isFetchingNextPage = isAwaitingRefresh || query.isFetchingNextPage;
  usePageCleanup(queryHash);

  async function fetchNextPage() {
    if (!query.hasNextPage || isFetchingNextPage) return;
    // A query runs one fetch at a time, and cancelling a refresh would leave the loaded pages stale.
    if (queryClient.isFetching({ queryKey, exact: true }) > 0) {
      setIsAwaitingRefresh(true);
      await query.refetch({ cancelRefetch: false });
      setIsAwaitingRefresh(false);
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    firstPage,
    queryHash,
    error: query.error,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch: query.refetch,
  };
}
