import type { OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { toAnimalReference } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { indexRecord } from '../search-index/search-index.service.ts';
import type { CreateExpenseInput, ExpenseDetail, UpdateExpenseInput } from './expenses.schemas.ts';
import { expenses, type Expense } from './expenses.tables.ts';

function toExpenseDetail(context: OrgContext, expense: Expense): ExpenseDetail {
  const animal = expense.animalId ? toAnimalReference(getRecord(context, animals, expense.animalId)) : null;
  return { ...expense, source: 'expense', animal };
}

function getActiveExpense(context: OrgContext, id: string): Expense {
  const expense = getRecord(context, expenses, id);
  if (expense.voidedAt) throw new BusinessRuleError('expense_void', 'This expense is void.');
  return expense;
}

function assertValidExpense(context: OrgContext, { date, animalId }: Partial<CreateExpenseInput>): void {
  assertNotInFuture(context, 'date', date);
  if (animalId) getRecord(context, animals, animalId);
}

export function indexExpense(
  context: OrgContext,
  { id, description, vendor, category }: Pick<Expense, 'id' | 'description' | 'vendor' | 'category'>,
): void {
  indexRecord(context, expenses, id, [description, vendor, category]);
}

export function getExpense(context: OrgContext, id: string): ExpenseDetail {
  return toExpenseDetail(context, getRecord(context, expenses, id));
}

export function createExpense(context: OrgContext, input: CreateExpenseInput): ExpenseDetail {
  assertValidExpense(context, input);
  const expense = insertRecord(context, expenses, { ...input, date: input.date ?? getToday(context) });
  indexExpense(context, expense);
  return toExpenseDetail(context, expense);
}

export function updateExpense(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateExpenseInput,
): ExpenseDetail {
  assertNotStale(getActiveExpense(context, id), updatedAt);
  assertValidExpense(context, changes);
  const expense = updateRecord(context, expenses, id, changes);
  indexExpense(context, expense);
  return toExpenseDetail(context, expense);
}

export function voidExpense(context: OrgContext, id: string, reason: string): ExpenseDetail {
  getActiveExpense(context, id);
  return toExpenseDetail(
    context,
    updateRecord(context, expenses, id, { voidedAt: getNow(context), voidReason: reason }),
  );
}
