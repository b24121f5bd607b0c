import type { ReactNode } from 'react';
import { getVisibleData, QueryBoundary, type QueryState } from './QueryBoundary';
import { ScreenScaffold } from './ScreenScaffold';
import { DetailSkeleton } from './Skeleton';

interface QueryScreenProps<Data> {
  /** The title while there is no data. */
  title: string;
  query: QueryState<Data>;
  /** Renders the whole screen, including its ScreenScaffold or FormScreen. */
  children: (data: Data) => ReactNode;
}

/** For a screen whose header, footer or form depends on the record that it loads. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <ScreenScaffold title={title} isNarrow>
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {children}
      </QueryBoundary>
    </ScreenScaffold>
  );
}
