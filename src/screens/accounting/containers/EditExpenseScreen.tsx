import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ReasonSheet } from '@/components/shared/ReasonSheet';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getExpenseOptions, updateExpenseMutation, voidExpenseMutation, type Expense } from '@/services/api';
import { ExpenseFields } from '../components/ExpenseFields';
import { expenseFormSchema, toExpenseFormValues } from '../expense-form';

function EditExpenseForm({ expense }: { expense: Expense }) {
  const path = { id: expense.id };
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  const form = useRecordForm(expenseFormSchema, expense, toExpenseFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateExpenseMutation(), { form });
  const voiding = useSaveAndGoBack(voidExpenseMutation(), {
    form,
    successMessage: t('expenses.expenseVoided'),
  });
  const submitChanges = form.handleSubmit((values) => {
    const { animal, ...changes } = form.getChanges(values);
    return save({ path, body: { ...changes, animalId: animal && animal.id } });
  });

  return (
    <FormScreen title={t('expenses.editExpense')} form={form} isSaving={isSaving} onSubmit={submitChanges}>
      <ExpenseFields form={form} />
      <Button
        label={t('expenses.voidExpense')}
        variant="danger"
        size="small"
        onPress={() => setIsVoidSheetOpen(true)}
      />
      {isVoidSheetOpen && (
        <ReasonSheet
          title={t('expenses.voidExpense')}
          message={t('expenses.voidMessage')}
          isSaving={voiding.isSaving}
          onSubmit={(reason) => voiding.save({ path, body: { reason } })}
          onClose={() => setIsVoidSheetOpen(false)}
        />
      )}
    </FormScreen>
  );
}

export function EditExpenseScreen() {
  const { expenseId } = useRouteParams<'EditExpense'>();
  const query = useApiQuery(getExpenseOptions({ path: { id: expenseId } }));
  return (
    <QueryScreen title={t('expenses.editExpense')} query={query}>
      {(expense) => <EditExpenseForm expense={expense} />}
    </QueryScreen>
  );
}
