import { z } from 'zod';
import type { PersonChoice } from '@/components/shared/fields/PersonField';
import { addDays } from '@/lib/dates';
import {
  allowEmpty,
  createNumberSchema,
  createRequiredChoiceSchema,
  moneySchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import { toMoneyInput, toNumberInput } from '@/lib/numbers';
import type { Invoice } from '@/services/api';

const DEFAULT_PAYMENT_TERM_DAYS = 30;

export const lineAmountsSchema = z.object({
  quantity: createNumberSchema(3),
  unitPriceCents: moneySchema,
  isTaxable: z.boolean(),
});

export const invoiceFormSchema = z.object({
  person: createRequiredChoiceSchema<PersonChoice>(),
  lines: z.array(lineAmountsSchema.extend({ description: requiredTextSchema })),
  date: requiredTextSchema,
  dueDate: allowEmpty(textSchema),
  notes: textSchema,
});

type InvoiceFormValues = z.input<typeof invoiceFormSchema>;

export const EMPTY_LINE = { description: '', quantity: '1', unitPriceCents: '', isTaxable: true };

export function createInvoiceFormValues(today: string, person: PersonChoice | null): InvoiceFormValues {
  return {
    person,
    lines: [EMPTY_LINE],
    date: today,
    dueDate: addDays(today, DEFAULT_PAYMENT_TERM_DAYS),
    notes: '',
  };
}

export function toInvoiceFormValues({ person, lines, date, dueDate, notes }: Invoice): InvoiceFormValues {
  return {
    person,
    lines: lines.map(({ description, quantity, unitPriceCents, isTaxable }) => ({
      description,
      quantity: toNumberInput(quantity),
      unitPriceCents: toMoneyInput(unitPriceCents),
      isTaxable,
    })),
    date,
    dueDate: dueDate ?? '',
    notes,
  };
}
