import { useState } from 'react';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { SearchBar } from '@/components/shared/SearchBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { ALL_OPTION, toOptions } from '@/lib/options';
import { listDonationsInfiniteOptions, type DonationKind } from '@/services/api';
import type { AccountingTabProps } from '../accounting-view';
import { DonationRow } from '../components/DonationRow';

export function DonationsTab({ onAdd }: AccountingTabProps) {
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<DonationKind>();
  const query = usePagedQuery(listDonationsInfiniteOptions({ query: { search, kind } }));
  const isFiltered = search !== '' || kind !== undefined;
  const isEmpty = !isFiltered && query.data?.length === 0;

  function clearFilters() {
    setSearch('');
    setKind(undefined);
  }

  return (
    <PaginatedList
      query={query}
      getGroupTitle={({ date }) => formatDate(date, 'monthYear')}
      header={
        <>
          <SearchBar placeholder={t('donations.searchPlaceholder')} value={search} onSearch={setSearch} />
          {!isEmpty && (
            <FilterChips
              options={[ALL_OPTION, ...toOptions(t('donations.kinds', { returnObjects: true }))]}
              value={kind}
              onChange={setKind}
            />
          )}
          {!isFiltered && !isEmpty && (
            <ListGroup>
              <ListRow
                title={t('donations.statements.title')}
                subtitle={t('donations.statements.description')}
                leading={<IconTile icon="documents-outline" size={44} />}
                onPress={() => navigation.navigate('DonorStatements')}
              />
            </ListGroup>
          )}
        </>
      }
      renderItem={(donation) => (
        <ListGroup>
          <DonationRow
            donation={donation}
            hasColumns={isDesktop}
            onPress={() => navigation.navigate('Donation', { donationId: donation.id })}
          />
        </ListGroup>
      )}
      emptyState={
        isFiltered ? (
          <NoResults onClear={clearFilters} />
        ) : (
          <EmptyState
            icon="gift"
            animals={['goldenDog', 'calicoCat']}
            title={t('donations.emptyTitle')}
            message={t('donations.emptyMessage')}
            action={onAdd && { icon: 'add', label: t('donations.addFirst'), onPress: onAdd }}
          />
        )
      }
    />
  );
}
