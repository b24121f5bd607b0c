import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { MAX_RETAINED_PAGE_COUNT } from '@/services/api/retained-pages';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const PAGE = { items: ['item'], nextCursor: 'next' };
const QUERY_OPTIONS = { queryKey: ['items'], queryFn: async () => PAGE };

/** Caches `pageCount` stale pages, and returns a function that mounts their list, which starts a refresh. */
function createCachedList(pageCount) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(QUERY_OPTIONS.queryKey, {
    pages: Array(pageCount).fill(PAGE),
    pageParams: Array(pageCount).fill(PAGE.nextCursor),
  });
  return () =>
    renderHook(() => usePagedQuery(QUERY_OPTIONS), {
      wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
    });
}

it('loads a page that is requested during a refresh', async () => {
  const renderList = createCachedList(1);
  const { result } = renderList();

  await act(async () => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.data).toHaveLength(2));
});

it('reopens a deeply scrolled list with only its first pages', () => {
  const renderList = createCachedList(20);
  renderList().unmount();

  const { result } = renderList();

  expect(result.current.data).toHaveLength(MAX_RETAINED_PAGE_COUNT);
});
