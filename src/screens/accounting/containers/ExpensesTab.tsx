import { View } from 'react-native';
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
import { listExpensesInfiniteOptions, type Expense } from '@/services/api';
import type { AccountingTabProps } from '../accounting-view';
import { ExpenseRow } from '../components/ExpenseRow';
import { PeriodChip } from '../components/PeriodChip';
import { useExpenseLink } from '../useExpenseLink';
import { useLedgerSearch } from '../useLedgerSearch';

export function ExpensesTab(tabProps: AccountingTabProps) {
  const { view, onChangeView, addAction } = tabProps;
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const getRecordHandler = useExpenseLink();
  const { search, setSearch, isFiltered, clearFilters } = useLedgerSearch(tabProps);
  const { category, startDate, endDate } = view;
  const query = usePagedQuery(
    listExpensesInfiniteOptions({ query: { search, category, startDate, endDate } }),
  );
  const isEmpty = !isFiltered && query.data?.length === 0;
  const getAnimalHandler = ({ animal }: Expense) =>
    animal ? () => navigation.push('Animal', { animalId: animal.id, tab: 'expenses' }) : undefined;

  return (
    <PaginatedList
      query={query}
      getGroupTitle={({ date }) => formatDate(date, 'monthYear')}
      header={
        !isEmpty && (
          <>
            <SearchBar placeholder={t('expenses.searchPlaceholder')} value={search} onSearch={setSearch} />
            <View className="flex-row flex-wrap gap-2">
              <OptionChip
                label={t('expenses.category')}
                allLabel={t('expenses.allCategories')}
                options={toOptions(t('expenses.categories', { returnObjects: true }))}
                value={category}
                onChange={(value) => onChangeView({ ...view, category: value })}
              />
              <PeriodChip {...tabProps} />
            </View>
          </>
        )
      }
      renderItem={(expense) => (
        <ListGroup>
          <ExpenseRow
            expense={expense}
            hasColumns={isDesktop}
            onPress={getRecordHandler(expense) ?? getAnimalHandler(expense)}
          />
        </ListGroup>
      )}
      emptyState={
        isFiltered ? (
          <NoResults onClear={clearFilters} />
        ) : (
          <EmptyState
            icon="cart"
            animals={['husky', 'gingerCat']}
            title={t('expenses.emptyTitle')}
            message={t('expenses.emptyMessage')}
            action={addAction}
          />
        )
      }
    />
  );
}
