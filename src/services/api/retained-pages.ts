import type { InfiniteData } from '@tanstack/react-query';

// A refresh requests a list's cached pages in sequence, because each cursor comes from the previous response.
// These functions keep that to one page.

/** The largest `limit` that the server accepts. */
export const MAX_PAGE_SIZE = 200;

export interface Page {
  items: unknown[];
  nextCursor: string | null;
}

/** Appends the second page to the first while both fit in one response, and sets the `limit` that reloads them. */
export function mergeLeadingPages(data: InfiniteData<Page>): InfiniteData<Page> {
  const [firstPage, secondPage, ...laterPages] = data.pages;
  if (!firstPage || !secondPage) return data;
  const items = [...firstPage.items, ...secondPage.items];
  if (items.length > MAX_PAGE_SIZE) return data;

  const { nextCursor } = secondPage;
  // A fully loaded list must keep its last item when another is added.
  const limit = nextCursor ? items.length : MAX_PAGE_SIZE;
  return mergeLeadingPages({
    pages: [{ ...firstPage, items, nextCursor }, ...laterPages],
    pageParams: [{ query: { limit } }, ...data.pageParams.slice(2)],
  });
}

export function hasExcessPages(data: unknown): data is InfiniteData<unknown> {
  const pageParams = (data as Partial<InfiniteData<unknown>> | null | undefined)?.pageParams;
  return pageParams !== undefined && pageParams.length > 1;
}

export function dropExcessPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
