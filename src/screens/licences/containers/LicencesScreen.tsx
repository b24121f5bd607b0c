import { useState } from 'react';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import type { IconAction } from '@/components/shared/IconButton';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { ALL_OPTION, type Option } from '@/lib/options';
import {
  countLicencesOptions,
  listLicencesInfiniteOptions,
  type CurrentLicenceStatus,
  type Licence,
} from '@/services/api';
import { LicenceListItem } from '../components/LicenceListItem';
import { RenewLicenceSheet } from './LicenceSheets';

export function LicencesScreen() {
  const navigation = useAppNavigation();
  const canEdit = usePermissions().canWrite('licences:write');
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<CurrentLicenceStatus>();
  const [licenceToRenew, setLicenceToRenew] = useState<Licence>();
  const query = usePagedQuery(listLicencesInfiniteOptions({ query: { search, status } }));
  const expiringCount = useApiQuery(countLicencesOptions()).data?.expiringCount;

  const hasNoLicences = !search && !status && query.data?.length === 0;
  const statusOptions: Option<CurrentLicenceStatus | undefined>[] = [
    ALL_OPTION,
    {
      value: 'expiring',
      label: expiringCount
        ? t('licences.expiringFilter', { count: expiringCount })
        : t('licences.statuses.expiring'),
    },
    { value: 'expired', label: t('licences.statuses.expired') },
    { value: 'valid', label: t('licences.statuses.valid') },
  ];
  const addAction: IconAction | undefined = canEdit
    ? { icon: 'add', label: t('licences.addLicence'), onPress: () => navigation.navigate('NewLicence') }
    : undefined;

  function clearFilters() {
    setSearch('');
    setStatus(undefined);
  }

  function renderEmptyState() {
    if (hasNoLicences) {
      return (
        <EmptyState
          icon="ribbon"
          animals={['husky', 'calicoCat']}
          title={t('licences.emptyTitle')}
          message={t('licences.emptyMessage')}
          action={addAction}
        />
      );
    }
    if (search || status !== 'expiring') return <NoResults onClear={clearFilters} />;
    return (
      <EmptyState
        isCompact
        icon="checkmark-circle-outline"
        title={t('licences.noneExpiringTitle')}
        message={t('licences.noneExpiringMessage')}
      />
    );
  }

  return (
    <ScreenScaffold
      title={t('licences.title')}
      isScrollable={false}
      primaryAction={addAction}
      headerContent={
        <SearchBar placeholder={t('licences.searchPlaceholder')} value={search} onSearch={setSearch} />
      }
    >
      <PaginatedList
        query={query}
        header={!hasNoLicences && <FilterChips options={statusOptions} value={status} onChange={setStatus} />}
        renderItem={(licence) => (
          <LicenceListItem
            licence={licence}
            onPress={() => navigation.navigate('Animal', { animalId: licence.animal.id, tab: 'licence' })}
            onRenew={canEdit && licence.status !== 'valid' ? () => setLicenceToRenew(licence) : undefined}
          />
        )}
        emptyState={renderEmptyState()}
      />
      {licenceToRenew && (
        <RenewLicenceSheet licence={licenceToRenew} onClose={() => setLicenceToRenew(undefined)} />
      )}
    </ScreenScaffold>
  );
}
