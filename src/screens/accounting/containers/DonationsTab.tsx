import { View } from 'react-native';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { OptionChip } from '@/components/shared/OptionChip';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { SearchBar } from '@/components/shared/SearchBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { toOptions } from '@/lib/options';
import { listDonationsInfiniteOptions } from '@/services/api';
import type { AccountingTabProps } from '../accounting-view';
import { DonationRow } from '../components/DonationRow';
import { PeriodChip } from '../components/PeriodChip';
import { useLedgerSearch } from '../useLedgerSearch';

export function DonationsTab(tabProps: AccountingTabProps) {
  const { view, onChangeView, addAction } = tabProps;
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const { search, setSearch, isFiltered, clearFilters } = useLedgerSearch(tabProps);
  const { kind, startDate, endDate } = view;
  const query = usePagedQuery(listDonationsInfiniteOptions({ query: { search, kind, startDate, endDate } }));
  const isEmpty = !isFiltered && query.data?.length === 0;

  return (
    <PaginatedList
      query={query}
      getGroupTitle={({ date }) => formatDate(date, 'monthYear')}
      header={
        !isEmpty && (
          <>
            <SearchBar placeholder={t('donations.searchPlaceholder')} value={search} onSearch={setSearch} />
            <View className="flex-row flex-wrap gap-2">
              <OptionChip
                label={t('donations.kind')}
                allLabel={t('donations.allKinds')}
                options={toOptions(t('donations.kinds', { returnObjects: true }))}
                value={kind}
                onChange={(value) => onChangeView({ ...view, kind: value })}
              />
              <PeriodChip {...tabProps} />
            </View>
            {!isFiltered && (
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
        )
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
            action={addAction}
          />
        )
      }
    />
  );
}
