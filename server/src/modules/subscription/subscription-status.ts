import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { OrgContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { PLAN_STATUSES, PLANS } from '../organisations/organisations.tables.ts';

const GRACE_PERIOD_DAYS = 14;

export const subscriptionSchema = z
  .object({
    plan: z.enum(PLANS),
    planStatus: z.enum(PLAN_STATUSES),
    /** Days until a past-due subscription becomes read-only; null in any other status. */
    graceDaysLeft: z.int().nullable(),
    isReadOnly: z.boolean(),
  })
  .meta({ id: 'Subscription' });

export function getSubscription(context: OrgContext): z.output<typeof subscriptionSchema> {
  const { plan, planStatus, pastDueSince } = context.billing.getStatus(context.organisation);
  if (planStatus !== 'past_due' || !pastDueSince) {
    return { plan, planStatus, graceDaysLeft: null, isReadOnly: planStatus === 'cancelled' };
  }
  const daysPastDue = Math.floor(
    (context.clock.now().getTime() - Date.parse(pastDueSince)) / millisecondsInDay,
  );
  const graceDaysLeft = Math.max(0, GRACE_PERIOD_DAYS - daysPastDue);
  return { plan, planStatus, graceDaysLeft, isReadOnly: graceDaysLeft === 0 };
}

export function assertSubscriptionIsWritable(context: OrgContext): void {
  const { isReadOnly, planStatus } = getSubscription(context);
  if (!isReadOnly) return;
  const cause = planStatus === 'cancelled' ? 'is cancelled' : 'is past due';
  throw new ApiError(402, 'subscription_read_only', `Your subscription ${cause}, so Tailstead is read-only.`);
}
