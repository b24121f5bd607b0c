import { z } from 'zod';
import { t } from '@/i18n';
import { parseNumber, toNumberInput } from './numbers';

// Schemas that convert what a field holds to what the API takes. An empty text, date or time field
// holds ''; a picker with nothing chosen holds null.

const REQUIRED_MESSAGE = t('common.validation.required');

export const textSchema = z.string().trim();

/** Also for a required date or time. */
export const requiredTextSchema = textSchema.min(1, REQUIRED_MESSAGE);

export const emailSchema = requiredTextSchema.pipe(z.email(t('common.validation.email')));

export const newPasswordSchema = z.string().min(8, t('common.validation.password'));

export function createNumberSchema(maxDecimals: number) {
  return requiredTextSchema.transform((text, context) => {
    const value = parseNumber(text, maxDecimals);
    if (value !== null) return value;
    context.addIssue(
      maxDecimals === 0
        ? t('common.validation.wholeNumber', { text })
        : t('common.validation.number', { text, example: toNumberInput(maxDecimals === 1 ? 12.5 : 12.75) }),
    );
    return z.NEVER;
  });
}

/** Yields integer cents. */
export const moneySchema = createNumberSchema(2).transform((amount) => Math.round(amount * 100));

/** Lets the field stay empty, in which case it yields null. */
export function allowEmpty<Output>(schema: z.ZodType<Output, string>) {
  return textSchema.transform((text) => text || null).pipe(schema.nullable());
}

/** For a picker or chips that start with nothing chosen. */
export function createRequiredChoiceSchema<Value>() {
  return z.custom<Value | null>().transform((value, context) => {
    if (value !== null) return value;
    context.addIssue(REQUIRED_MESSAGE);
    return z.NEVER;
  });
}

export function createOptionalChoiceSchema<Value>() {
  return z.custom<Value | null>();
}
