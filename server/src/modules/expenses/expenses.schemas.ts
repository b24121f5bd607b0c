import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  centsSchema,
  dateSchema,
  freeText,
  idSchema,
  recordFields,
  versionFields,
} from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { EXPENSE_CATEGORIES } from './expenses.tables.ts';

const expenseCategorySchema = z.enum(EXPENSE_CATEGORIES).meta({ id: 'ExpenseCategory' });

export const expenseSchema = z
  .object({
    ...recordFields,
    /** The kind of record that `id` refers to. Only an `expense` is edited through /expenses. */
    source: z.enum(['expense', 'vet_visit', 'procedure']),
    date: z.string(),
    category: expenseCategorySchema,
    amountCents: z.int(),
    description: z.string(),
    vendor: z.string(),
    animal: animalReferenceSchema.nullable(),
    voidReason: z.string().nullable(),
  })
  .meta({ id: 'Expense' });

export const categoryTotalSchema = z
  .object({ category: expenseCategorySchema, amountCents: z.int() })
  .meta({ id: 'ExpenseCategoryTotal' });

export const expenseTotalsSchema = z
  .object({ totalCents: z.int(), categories: z.array(categoryTotalSchema) })
  .meta({ id: 'ExpenseTotals' });

export const createExpenseSchema = z.object({
  date: dateSchema.optional(),
  category: expenseCategorySchema,
  amountCents: centsSchema.positive(),
  description: freeText(300).optional(),
  vendor: freeText().optional(),
  animalId: idSchema.nullish(),
});

export const updateExpenseSchema = createExpenseSchema.partial().extend(versionFields);

export const listExpensesQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  category: expenseCategorySchema.optional(),
  animalId: idSchema.optional(),
});

export type ExpenseDetail = z.output<typeof expenseSchema>;
export type CreateExpenseInput = z.output<typeof createExpenseSchema>;
export type UpdateExpenseInput = z.output<typeof updateExpenseSchema>;
export type ListExpensesQuery = z.output<typeof listExpensesQuerySchema>;
