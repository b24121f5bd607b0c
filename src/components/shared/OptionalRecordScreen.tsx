import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { QueryScreen } from './QueryScreen';

interface OptionalRecordScreenProps<Data, QueryError, Key extends QueryKey> {
  /** The title while the record loads. */
  title: string;
  recordId: string | undefined;
  getQueryOptions: (request: { path: { id: string } }) => UseQueryOptions<Data, QueryError, Data, Key>;
  /** Renders the whole screen. It receives null when there is no `recordId`. */
  children: (record: Data | null) => ReactNode;
}

/** A QueryScreen for a form that can be opened with or without a record to prefill it. */
export function OptionalRecordScreen<Data, QueryError, Key extends QueryKey>({
  title,
  recordId = '',
  getQueryOptions,
  children,
}: OptionalRecordScreenProps<Data, QueryError, Key>) {
  const query = useApiQuery({ ...getQueryOptions({ path: { id: recordId } }), enabled: recordId !== '' });
  if (!recordId) return children(null);
  return (
    <QueryScreen title={title} query={query}>
      {children}
    </QueryScreen>
  );
}
