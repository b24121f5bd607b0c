import { useState } from 'react';
import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { SearchBar } from '@/components/shared/SearchBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { listCasesInfiniteOptions, type CaseStatus } from '@/services/api';
import { CaseCard } from '../components/CaseCard';

export function CasesTab({ addAction }: { addAction: ButtonAction | undefined }) {
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<CaseStatus>('open');
  const query = usePagedQuery(listCasesInfiniteOptions({ query: search ? { search } : { status } }));

  return (
    <PaginatedList
      query={query}
      header={
        <>
          <SearchBar placeholder={t('cases.searchPlaceholder')} value={search} onSearch={setSearch} />
          {search === '' && (
            <FilterChips
              options={toOptions(t('cases.statuses', { returnObjects: true }))}
              value={status}
              onChange={setStatus}
            />
          )}
        </>
      }
      renderItem={(officerCase) => (
        <CaseCard
          officerCase={officerCase}
          onPress={() => navigation.navigate('Case', { caseId: officerCase.id })}
        />
      )}
      emptyState={
        search ? (
          <NoResults onClear={() => setSearch('')} />
        ) : (
          <EmptyState
            icon="shield"
            animals={['husky', 'calicoCat']}
            title={t(`cases.emptyTitles.${status}`)}
            message={t(`cases.emptyMessages.${status}`)}
            action={addAction}
          />
        )
      }
    />
  );
}
