import type { InfiniteData } from '@tanstack/react-query';

/** A refresh requests every loaded page in sequence, so a list that is opened again starts with at most this many. */
export const MAX_RETAINED_PAGE_COUNT = 4;

export function hasExcessPages(data: unknown): data is InfiniteData<unknown> {
  const pageParams = (data as Partial<InfiniteData<unknown>> | null | undefined)?.pageParams;
  return pageParams !== undefined && pageParams.length > MAX_RETAINED_PAGE_COUNT;
}

export function dropExcessPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, MAX_RETAINED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_RETAINED_PAGE_COUNT),
  };
}
