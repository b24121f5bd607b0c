import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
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
  const { animalId = '' } = useRouteParams<'NewExpense'>() ?? {};
  const query = useApiQuery({ ...getAnimalOptions({ path: { id: animalId } }), enabled: animalId !== '' });
  if (!animalId) return <NewExpenseForm initialAnimal={null} />;
  return (
    <QueryScreen title={t('expenses.newExpense')} query={query}>
      {(animal) => <NewExpenseForm initialAnimal={animal} />}
    </QueryScreen>
  );
}
