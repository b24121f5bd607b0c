import type { OrgContext } from '../../context.ts';
import { ValidationError } from '../../http/errors.ts';
import { getToday } from '../../lib/dates.ts';

/** Throws a field error for `date` when it is after today. Undefined means unchanged. */
export function assertNotFuture(context: OrgContext, date: string | undefined): void {
  if (date && date > getToday(context))
    throw new ValidationError({ date: 'Choose today or an earlier date' });
}
