import { useState } from 'react';
import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { SearchBar } from '@/components/shared/SearchBar';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import { toOptions } from '@/lib/options';
import { listCallsInfiniteOptions } from '@/services/api';
import { CallCard } from '../components/CallCard';

const POLL_INTERVAL_MS = 30_000;

export function CallsTab({ addAction }: { addAction: ButtonAction | undefined }) {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const filterQueries = {
    open: { status: 'open' },
    mine: { status: 'open', officerId: user.id },
    resolved: { status: 'resolved' },
  } as const;
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<keyof typeof filterQueries>('open');
  const query = usePagedQuery(
    listCallsInfiniteOptions({ query: search ? { search } : filterQueries[filter] }),
    {
      refetchInterval: POLL_INTERVAL_MS,
    },
  );

  const filterOptions = toOptions(t('calls.filters', { returnObjects: true })).map(({ value, label }) => {
    const callCount = value === 'resolved' ? 0 : query.firstPage?.counts[value];
    return { value, label: callCount ? `${label} ${formatNumber(callCount)}` : label };
  });

  return (
    <PaginatedList
      query={query}
      header={
        <>
          <SearchBar placeholder={t('calls.searchPlaceholder')} value={search} onSearch={setSearch} />
          {search === '' && <FilterChips options={filterOptions} value={filter} onChange={setFilter} />}
        </>
      }
      renderItem={(call) => (
        <CallCard call={call} onPress={() => navigation.navigate('Call', { callId: call.id })} />
      )}
      emptyState={
        search ? (
          <NoResults onClear={() => setSearch('')} />
        ) : (
          <EmptyState
            icon="call"
            animals={['redDog', 'tuxedoCat']}
            title={t(`calls.emptyTitles.${filter}`)}
            message={t(`calls.emptyMessages.${filter}`)}
            action={addAction}
          />
        )
      }
    />
  );
}
