import type { ReactNode } from 'react';
import { getErrorBody } from '@/services/api/errors';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Returns cached data also after a failed refresh, unless the record is gone or no longer permitted. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  const errorCode = getErrorBody(error)?.code;
  return errorCode === 'forbidden' || errorCode === 'not_found' ? undefined : data;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, its skeleton while loading, or its error with "Try again". */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryBoundaryProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
