import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import {
  organisations,
  type Organisation,
  type Plan,
} from '../modules/organisations/organisations.tables.ts';

export type BillingStatus = Pick<Organisation, 'plan' | 'planStatus' | 'pastDueSince'>;

export interface Billing {
  getStatus(organisation: Organisation): BillingStatus;
  startPlan(organisation: Organisation, plan: Plan): BillingStatus;
  cancel(organisation: Organisation): BillingStatus;
}

/** Sets the status as the operator. Returns false when no organisation has `orgId`. */
export function setPlanStatus(
  db: Database,
  orgId: string,
  planStatus: BillingStatus['planStatus'],
  now: string,
): boolean {
  // Repeating 'past_due' does not restart the grace period.
  const pastDueSince =
    planStatus === 'past_due' ? sql`coalesce(${organisations.pastDueSince}, ${now})` : null;
  const changes = planStatus === 'cancelled' ? { planStatus } : { planStatus, pastDueSince };
  return db.update(organisations).set(changes).where(eq(organisations.id, orgId)).run().changes > 0;
}

function saveBillingStatus(db: Database, orgId: string, status: BillingStatus): BillingStatus {
  db.update(organisations).set(status).where(eq(organisations.id, orgId)).run();
  return status;
}

/** Billing for an operator who invoices outside the app: the status is stored on the organisation. */
export function createInvoicedBilling(db: Database): Billing {
  return {
    getStatus: ({ plan, planStatus, pastDueSince }) => ({ plan, planStatus, pastDueSince }),
    // Only the operator clears `pastDueSince`, so cancelling and restarting does not erase an unpaid invoice.
    startPlan: ({ id, pastDueSince }, plan) =>
      saveBillingStatus(db, id, { plan, planStatus: pastDueSince ? 'past_due' : 'active', pastDueSince }),
    cancel: ({ id, plan, pastDueSince }) =>
      saveBillingStatus(db, id, { plan, planStatus: 'cancelled', pastDueSince }),
  };
}
