import { InvoiceStatusBadge } from '@/components/shared/accounting/InvoiceStatusBadge';
import { Avatar } from '@/components/shared/Avatar';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { SearchBar } from '@/components/shared/SearchBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { ALL_OPTION, toOptions } from '@/lib/options';
import { listInvoicesInfiniteOptions } from '@/services/api';
import type { AccountingTabProps } from '../accounting-view';
import { LedgerRow } from '../components/LedgerRow';
import { useLedgerSearch } from '../useLedgerSearch';

export function InvoicesTab(tabProps: AccountingTabProps) {
  const { view, onChangeView, addAction } = tabProps;
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const { search, setSearch, isFiltered, clearFilters } = useLedgerSearch(tabProps);
  const query = usePagedQuery(listInvoicesInfiniteOptions({ query: { search, status: view.status } }));
  const isEmpty = !isFiltered && query.data?.length === 0;

  return (
    <PaginatedList
      query={query}
      getGroupTitle={({ date }) => formatDate(date, 'monthYear')}
      header={
        !isEmpty && (
          <>
            <SearchBar placeholder={t('invoices.searchPlaceholder')} value={search} onSearch={setSearch} />
            <FilterChips
              options={[ALL_OPTION, ...toOptions(t('invoices.filters', { returnObjects: true }))]}
              value={view.status}
              onChange={(status) => onChangeView({ tab: 'invoices', status })}
            />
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
