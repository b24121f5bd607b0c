import type { OrgContext } from '../context.ts';
import { getToday } from '../lib/dates.ts';
import { ValidationError } from './errors.ts';

/** Throws a ValidationError for `field` when `date` is after today in the organisation's timezone. */
export function assertNotInFuture(context: OrgContext, field: string, date: string | null | undefined): void {
  if (date && date > getToday(context))
    throw new ValidationError({ [field]: 'This cannot be in the future' });
}
