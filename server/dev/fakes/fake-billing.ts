import type { Billing, BillingStatus } from '../../src/integrations/billing.ts';

const INITIAL_STATUS: BillingStatus = { plan: 'monthly', planStatus: 'trialing', pastDueSince: null };

export interface FakeBilling extends Billing {
  setStatus(orgId: string, changes: Partial<BillingStatus>): BillingStatus;
}

export function createFakeBilling(): FakeBilling {
  const statuses = new Map<string, BillingStatus>();

  function setStatus(orgId: string, changes: Partial<BillingStatus>): BillingStatus {
    const status = { ...INITIAL_STATUS, ...statuses.get(orgId), ...changes };
    statuses.set(orgId, status);
    return status;
  }

  return {
    setStatus,
    getStatus: ({ id }) => statuses.get(id) ?? INITIAL_STATUS,
    startPlan: ({ id }, plan) => setStatus(id, { plan, planStatus: 'active', pastDueSince: null }),
    cancel: ({ id }) => setStatus(id, { planStatus: 'cancelled' }),
  };
}
