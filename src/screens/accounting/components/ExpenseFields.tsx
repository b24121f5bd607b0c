import { useWatch } from 'react-hook-form';
import { AnimalField } from '@/components/shared/fields/AnimalField';
import { DateField } from '@/components/shared/fields/DateField';
import { MoneyField } from '@/components/shared/fields/MoneyField';
import { SelectField } from '@/components/shared/fields/SelectField';
import { TextField } from '@/components/shared/fields/TextField';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { expenseFormSchema } from '../expense-form';
import { EXPENSE_TILES } from './ExpenseRow';

export function ExpenseFields({ form: { control } }: { form: FormOf<typeof expenseFormSchema> }) {
  const { getToday } = useFormat();
  const isVeterinary = useWatch({ control, name: 'category' }) === 'veterinary';
  const categoryOptions = toOptions(t('expenses.categories', { returnObjects: true })).map((option) => ({
    ...option,
    icon: EXPENSE_TILES[option.value].icon,
  }));
  return (
    <>
      <MoneyField control={control} name="amountCents" label={t('accounting.amount')} />
      <SelectField
        control={control}
        name="category"
        label={t('expenses.category')}
        hint={isVeterinary ? t('expenses.veterinaryHint') : undefined}
        options={categoryOptions}
      />
      <TextField
        control={control}
        name="description"
        label={t('expenses.description')}
        placeholder={t('expenses.descriptionPlaceholder')}
      />
      <TextField
        control={control}
        name="vendor"
        label={t('expenses.vendor')}
        placeholder={t('expenses.vendorPlaceholder')}
        kind="name"
      />
      <DateField control={control} name="date" label={t('common.date')} maxDate={getToday()} />
      <AnimalField
        control={control}
        name="animal"
        label={t('expenses.animal')}
        placeholder={t('expenses.general')}
        isOptional
      />
    </>
  );
}
