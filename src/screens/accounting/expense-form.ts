import { z } from 'zod';
import {
  createOptionalChoiceSchema,
  createRequiredChoiceSchema,
  moneySchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import { toMoneyInput } from '@/lib/numbers';
import type { AnimalReference, Expense, ExpenseCategory } from '@/services/api';

export const expenseFormSchema = z.object({
  amountCents: moneySchema,
  category: createRequiredChoiceSchema<ExpenseCategory>(),
  description: textSchema,
  animal: createOptionalChoiceSchema<AnimalReference>(),
  vendor: textSchema,
  date: requiredTextSchema,
});

export function toExpenseFormValues(
  expense: Partial<Expense> & Pick<Expense, 'animal' | 'date'>,
): z.input<typeof expenseFormSchema> {
  return {
    amountCents: toMoneyInput(expense.amountCents),
    category: expense.category ?? null,
    description: expense.description ?? '',
    animal: expense.animal,
    vendor: expense.vendor ?? '',
    date: expense.date,
  };
}
