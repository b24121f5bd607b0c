import { useState } from 'react';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import type { IconAction } from '@/components/shared/IconButton';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { ALL_OPTION, toOptions } from '@/lib/options';
import { listLostReportsInfiniteOptions, type LostReportKind, type LostReportStatus } from '@/services/api';
import { ReportCard } from '../components/ReportCard';
import { getStatusBadge } from '../components/SubjectSummary';

export function LostReportsScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<LostReportStatus>('open');
  const [kind, setKind] = useState<LostReportKind>();
  const query = usePagedQuery(
    listLostReportsInfiniteOptions({ query: search ? { search, kind } : { status, kind } }),
  );

  const isFiltered = search !== '' || kind !== undefined;
  const hasNoReports = !isFiltered && query.data?.length === 0;
  const addAction: IconAction | undefined = canWrite('lostReports:write')
    ? { icon: 'add', label: t('lostReports.addReport'), onPress: () => navigation.navigate('NewLostReport') }
    : undefined;

  function clearFilters() {
    setSearch('');
    setKind(undefined);
  }

  return (
    <ScreenScaffold
      title={t('lostReports.title')}
      isScrollable={false}
      primaryAction={addAction}
      headerContent={
        <>
          <SearchBar placeholder={t('lostReports.searchPlaceholder')} value={search} onSearch={setSearch} />
          {search === '' && (
            <SegmentedControl
              options={toOptions(t('lostReports.statuses', { returnObjects: true }))}
              value={status}
              onChange={setStatus}
            />
          )}
        </>
      }
    >
      <PaginatedList
        query={query}
        header={
          !hasNoReports && (
            <FilterChips
              options={[ALL_OPTION, ...toOptions(t('lostReports.kinds', { returnObjects: true }))]}
              value={kind}
              onChange={setKind}
            />
          )
        }
        renderItem={(report) => (
          <ReportCard
            report={report}
            badge={search ? getStatusBadge(report) : undefined}
            onPress={() => navigation.navigate('LostReport', { lostReportId: report.id })}
          />
        )}
        emptyState={
          isFiltered ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="search"
              animals={['husky', 'gingerCat']}
              title={t(`lostReports.emptyTitles.${status}`)}
              message={t(`lostReports.emptyMessages.${status}`)}
              action={addAction}
            />
          )
        }
      />
    </ScreenScaffold>
  );
}
