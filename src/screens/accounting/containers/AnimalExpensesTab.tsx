import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import type { ButtonAction } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { getAnimalExpenseTotalsOptions, listExpensesInfiniteOptions } from '@/services/api';
import { ExpenseBreakdown } from '../components/ExpenseBreakdown';
import { ExpenseRow } from '../components/ExpenseRow';
import { useExpenseLink } from '../useExpenseLink';

export function AnimalExpensesTab({ animalId }: { animalId: string }) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const { formatMoney } = useFormat();
  const getRecordHandler = useExpenseLink();
  const { data: totals } = useApiQuery(getAnimalExpenseTotalsOptions({ path: { id: animalId } }));
  const query = usePagedQuery(listExpensesInfiniteOptions({ query: { animalId } }));
  const addAction: ButtonAction = {
    icon: 'add',
    label: t('expenses.addExpense'),
    onPress: () => navigation.navigate('NewExpense', { animalId }),
  };

  return (
    <>
      {totals && totals.totalCents > 0 && (
        <Card className="gap-2">
          <View>
            <AppText color="textMuted">{t('expenses.totalCost')}</AppText>
            <AppText variant="title">{formatMoney(totals.totalCents)}</AppText>
          </View>
          <ExpenseBreakdown categories={totals.categories} />
        </Card>
      )}
      <Section
        title={t('accounting.tabs.expenses')}
        action={canWrite('accounting:write') ? addAction : undefined}
      >
        <PagedGroup
          query={query}
          renderItem={(expense) => (
            <ExpenseRow expense={{ ...expense, animal: null }} onPress={getRecordHandler(expense)} />
          )}
          emptyState={
            <EmptyState
              isCompact
              icon="cart-outline"
              tone="warning"
              title={t('expenses.emptyTitle')}
              message={t('expenses.emptyMessage')}
            />
          }
        />
      </Section>
    </>
  );
}
