import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { MAX_PAGE_SIZE } from '@/services/api/retained-pages';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const PAGE_SIZE = 50;

/** Mounts a keyset-paginated list of the numbers from 1 to `rowCount`, and loads `pageCount` pages of it. */
async function renderLoadedList(rowCount: number, pageCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => index + 1);
  const queryFn = jest.fn(async ({ pageParam }) => {
    const limit = pageParam.query?.limit ?? PAGE_SIZE;
    const matches = typeof pageParam === 'string' ? rows.filter((row) => row > Number(pageParam)) : rows;
    const items = matches.slice(0, limit);
    return { items, nextCursor: matches.length > limit ? String(items.at(-1)) : null };
  });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const renderList = () =>
    renderHook(() => usePagedQuery({ queryKey: ['rows'], queryFn }), {
      wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
    });

  const { result, unmount } = renderList();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    if (pageNumber > 1) await act(async () => result.current.fetchNextPage());
    const expectedLength = Math.min(pageNumber * PAGE_SIZE, rowCount);
    await waitFor(() => expect(result.current.data).toHaveLength(expectedLength));
  }
  queryFn.mockClear();
  return { rows, queryFn, result, unmount, renderList };
}

it('loads a page that is requested during a refresh', async () => {
  const { result } = await renderLoadedList(500, 1);

  await act(async () => {
    void result.current.refetch();
    await result.current.fetchNextPage();
  });

  await waitFor(() => expect(result.current.data).toHaveLength(2 * PAGE_SIZE));
});

it('refreshes four loaded pages with one request', async () => {
  const { rows, queryFn, result } = await renderLoadedList(500, 4);
  rows.unshift(0);

  await act(async () => result.current.refetch());

  await waitFor(() => expect(result.current.data).toEqual(rows.slice(0, 4 * PAGE_SIZE)));
  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('keeps the last row of a fully loaded list when a refresh adds a row', async () => {
  const { rows, result } = await renderLoadedList(70, 2);
  rows.unshift(0);

  await act(async () => result.current.refetch());

  await waitFor(() => expect(result.current.data).toEqual(rows));
});

it('refreshes more rows than one response holds without losing or repeating any', async () => {
  const { rows, result } = await renderLoadedList(500, 6);
  rows.shift();

  await act(async () => result.current.refetch());

  await waitFor(() => expect(result.current.data).toEqual(rows.slice(0, 6 * PAGE_SIZE)));
});

it('reopens a deeply scrolled list with only the rows that one response holds', async () => {
  const { unmount, renderList } = await renderLoadedList(500, 6);
  unmount();

  const { result } = renderList();

  expect(result.current.data).toHaveLength(MAX_PAGE_SIZE);
});
