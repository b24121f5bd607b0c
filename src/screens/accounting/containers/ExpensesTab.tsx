import { View } from 'react-native';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { OptionChip } from '@/components/shared/OptionChip';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { toOptions } from '@/lib/options';
import { listExpensesInfiniteOptions, type Expense } from '@/services/api';
import type { AccountingTabProps } from '../accounting-view';
import { ExpenseRow } from '../components/ExpenseRow';
import { useExpenseLink } from '../useExpenseLink';

export function ExpensesTab({ view, onChangeView, onAdd }: AccountingTabProps) {
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const getRecordHandler = useExpenseLink();
  const query = usePagedQuery(listExpensesInfiniteOptions({ query: { category: view.category } }));
  const getAnimalHandler = ({ animal }: Expense) =>
    animal ? () => navigation.push('Animal', { animalId: animal.id, tab: 'expenses' }) : undefined;

  return (
    <PaginatedList
      query={query}
      getGroupTitle={({ date }) => formatDate(date, 'monthYear')}
      header={
        <View className="flex-row">
          <OptionChip
            label={t('expenses.allCategories')}
            options={toOptions(t('expenses.categories', { returnObjects: true }))}
            value={view.category}
            onChange={(category) => onChangeView({ tab: 'expenses', category })}
          />
        </View>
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
        view.category ? (
          <NoResults onClear={() => onChangeView({ tab: 'expenses' })} />
        ) : (
          <EmptyState
            icon="cart"
            animals={['husky', 'gingerCat']}
            title={t('expenses.emptyTitle')}
            message={t('expenses.emptyMessage')}
            action={onAdd && { icon: 'add', label: t('expenses.addFirst'), onPress: onAdd }}
          />
        )
      }
    />
  );
}
