import { FormScreen } from '@/components/shared/FormScreen';
import { OptionalRecordScreen } from '@/components/shared/OptionalRecordScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { createExpenseMutation, getAnimalOptions, type AnimalReference } from '@/services/api';
import { ExpenseFields } from '../components/ExpenseFields';
import { expenseFormSchema, toExpenseFormValues } from '../expense-form';

function NewExpenseForm({ initialAnimal }: { initialAnimal: AnimalReference | null }) {
  const form = useAppForm(
    expenseFormSchema,
    toExpenseFormValues({ animal: initialAnimal, date: useFormat().getToday() }),
  );
  const { save, isSaving } = useSaveAndGoBack(createExpenseMutation(), {
    form,
    successMessage: t('expenses.expenseSaved'),
  });

  return (
    <FormScreen
      title={t('expenses.newExpense')}
      form={form}
      submitLabel={t('expenses.saveExpense')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(({ animal, ...values }) =>
        save({ body: { ...values, animalId: animal?.id } }),
      )}
    >
      <ExpenseFields form={form} />
    </FormScreen>
  );
}

export function NewExpenseScreen() {
  const params = useRouteParams<'NewExpense'>();
  return (
    <OptionalRecordScreen
      title={t('expenses.newExpense')}
      recordId={params?.animalId}
      getQueryOptions={getAnimalOptions}
    >
      {(animal) => <NewExpenseForm initialAnimal={animal} />}
    </OptionalRecordScreen>
  );
}
