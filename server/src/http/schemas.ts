import { z } from 'zod';

// Field schemas that the modules share.

const MAX_CENTS = 100_000_000_000;

function isSupportedYear(value: string): boolean {
  return value >= '1900' && value < '2200';
}

export const idSchema = z.uuid();

export const dateSchema = z.iso.date().refine(isSupportedYear, 'Enter a year between 1900 and 2199');

export const periodQuerySchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'Choose a date on or after the start date',
  });

export const timeSchema = z.iso.time({ precision: -1 });

/** Accepts any UTC offset and yields the stored form, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isSupportedYear, 'Enter a year between 1900 and 2199')
  .overwrite((value) => new Date(value).toISOString());

export const centsSchema = z.int().min(0).max(MAX_CENTS);

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export function requiredText(maxLength = 200) {
  return z.string().trim().min(1).max(maxLength);
}

/** Text that may be empty. Empty text is stored as '' and never as null. */
export function freeText(maxLength = 200) {
  return z.string().trim().max(maxLength);
}

export const notesSchema = freeText(10_000);

/** A `true` or `false` query parameter. */
export const queryBooleanSchema = z.stringbool().meta({ type: 'boolean' });

/** The field that every PATCH body carries: the `updatedAt` that the client read. */
export const versionFields = { updatedAt: instantSchema };

export const recordFields = { id: z.string(), createdAt: z.string(), updatedAt: z.string() };

export const reasonSchema = z.object({ reason: requiredText(1000) });

export const namedReferenceSchema = z
  .object({ id: z.string(), name: z.string() })
  .meta({ id: 'NamedReference' });

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ErrorBody' });
