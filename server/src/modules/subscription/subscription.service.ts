import type { OrgContext } from '../../context.ts';
import { writeAuditEntry } from '../audit/audit.service.ts';
import type { Plan } from '../organisations/organisations.tables.ts';
import type { BillingStatus } from '../../integrations/billing.ts';
import { getSubscription } from './subscription-status.ts';

function recordStatusChange(context: OrgContext, status: BillingStatus) {
  writeAuditEntry(context, {
    action: 'update',
    entity: 'subscriptions',
    entityId: context.orgId,
    label: '',
    changedFields: ['plan', 'planStatus'],
  });
  return getSubscription({ ...context, organisation: { ...context.organisation, ...status } });
}

export function startPlan(context: OrgContext, plan: Plan) {
  return recordStatusChange(context, context.billing.startPlan(context.organisation, plan));
}

export function cancelSubscription(context: OrgContext) {
  return recordStatusChange(context, context.billing.cancel(context.organisation));
}
