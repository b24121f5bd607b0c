import type { RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { hasPermission } from '../users/permissions.ts';
import { applyDraftTaxRate } from './invoice-lifecycle.ts';
import { invoices, type Invoice, type Payment } from './invoices.tables.ts';

type AccountingPermission = 'accounting:read' | 'accounting:write';

/** True with `permission`, and for a user who may record the outcome that the invoice belongs to. */
export function hasInvoiceAccess(
  context: RequestContext,
  invoice: Invoice,
  permission: AccountingPermission,
): boolean {
  if (hasPermission(context, permission)) return true;
  return invoice.collectPermission !== null && hasPermission(context, invoice.collectPermission);
}

export function getPermittedInvoice(
  context: RequestContext,
  id: string,
  permission: AccountingPermission,
): Invoice {
  const invoice = getRecord(context, invoices, id);
  if (!hasInvoiceAccess(context, invoice, permission)) throw new ForbiddenError();
  return applyDraftTaxRate(context, invoice);
}

export function canCorrectPayment(context: RequestContext, payment: Payment): boolean {
  return hasPermission(context, 'accounting:write') || payment.recordedById === context.userId;
}
