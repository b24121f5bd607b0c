import { View } from 'react-native';
import { InvoiceStatusBadge } from '@/components/shared/accounting/InvoiceStatusBadge';
import { Avatar } from '@/components/shared/Avatar';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { OptionChip } from '@/components/shared/OptionChip';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { SearchBar } from '@/components/shared/SearchBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { toOptions } from '@/lib/options';
import { listInvoicesInfiniteOptions } from '@/services/api';
import type { AccountingTabProps } from '../accounting-view';
import { LedgerRow } from '../components/LedgerRow';
import { PeriodChip } from '../components/PeriodChip';
import { useLedgerSearch } from '../useLedgerSearch';

export function InvoicesTab(tabProps: AccountingTabProps) {
  const { view, onChangeView, addAction } = tabProps;
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const { search, setSearch, isFiltered, clearFilters } = useLedgerSearch(tabProps);
  const { status, startDate, endDate } = view;
  const query = usePagedQuery(listInvoicesInfiniteOptions({ query: { search, status, startDate, endDate } }));
  const isEmpty = !isFiltered && query.data?.length === 0;

  return (
    <PaginatedList
      query={query}
      getGroupTitle={({ date }) => formatDate(date, 'monthYear')}
      header={
        !isEmpty && (
          <>
            <SearchBar placeholder={t('invoices.searchPlaceholder')} value={search} onSearch={setSearch} />
            <View className="flex-row flex-wrap gap-2">
              <OptionChip
                label={t('invoices.status')}
                allLabel={t('invoices.allStatuses')}
                options={toOptions(t('invoices.filters', { returnObjects: true }))}
                value={status}
                onChange={(value) => onChangeView({ ...view, status: value })}
              />
              <PeriodChip {...tabProps} />
            </View>
          </>
        )
      }
      renderItem={(invoice) => (
        <ListGroup>
          <LedgerRow
            title={invoice.person.name}
            leading={<Avatar name={invoice.person.name} />}
            date={invoice.date}
            reference={invoice.number}
            description={invoice.description}
            amountCents={invoice.totalCents}
            badge={<InvoiceStatusBadge invoice={invoice} />}
            isVoid={invoice.status === 'void'}
            hasColumns={isDesktop}
            onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
          />
        </ListGroup>
      )}
      emptyState={
        isFiltered ? (
          <NoResults onClear={clearFilters} />
        ) : (
          <EmptyState
            icon="receipt"
            animals={['beagle', 'greyCat']}
            title={t('invoices.emptyTitle')}
            message={t('invoices.emptyMessage')}
            action={addAction}
          />
        )
      }
    />
  );
}
