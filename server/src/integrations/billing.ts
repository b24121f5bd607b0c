import { eq } from 'drizzle-orm';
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

export function saveBillingStatus(db: Database, orgId: string, status: BillingStatus): BillingStatus {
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
