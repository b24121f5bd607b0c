import { and, eq, lt, type SQL } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getToday } from '../../lib/dates.ts';
import { toAnimalReference } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { getAddressee } from './addressee.ts';
import { matchesDocumentFilter } from './document-filter.ts';
import { canCorrectPayment, getPermittedInvoice, hasInvoiceAccess } from './invoice-access.ts';
import { applyDraftTaxRate } from './invoice-lifecycle.ts';
import { calculateLineCents, getBalanceCents, getRefundableCents } from './invoice-totals.ts';
import type { InvoiceDetail, ListInvoicesQuery } from './invoices.schemas.ts';
import { invoices, payments, type Invoice } from './invoices.tables.ts';

export function isOverdueOn(today: string): SQL | undefined {
  return and(eq(invoices.status, 'sent'), lt(invoices.dueDate, today));
}

function toInvoiceSummary(invoice: Invoice, today: string) {
  return {
    ...invoice,
    description: invoice.lines.map((line) => line.description).join('; '),
    balanceCents: getBalanceCents(invoice),
    isOverdue: invoice.status === 'sent' && invoice.dueDate !== null && invoice.dueDate < today,
  };
}

function listPermittedActions(context: RequestContext, invoice: Invoice): InvoiceDetail['permittedActions'] {
  const canManage = hasPermission(context, 'accounting:write');
  const canCollect = hasInvoiceAccess(context, invoice, 'accounting:write');
  const actions: InvoiceDetail['permittedActions'] = [];
  if (canManage && invoice.status === 'draft') actions.push('edit', 'issue');
  if (canCollect && invoice.status !== 'void') actions.push('email');
  if (canCollect && getBalanceCents(invoice) > 0) actions.push('payment');
  if (canCollect && getRefundableCents(invoice) > 0) actions.push('refund');
  if (canManage && invoice.status !== 'void' && getRefundableCents(invoice) === 0) actions.push('void');
  return actions;
}

export function listInvoices(context: RequestContext, query: ListInvoicesQuery) {
  const today = getToday(context);
  const keyset = createKeyset(query, 'desc', [invoices.date, invoices.sequenceNumber]);
  const rows = context.db
    .select({ invoice: invoices, person: { id: people.id, name: people.name }, cursor: keyset.cursor })
    .from(invoices)
    .innerJoin(people, eq(people.id, invoices.personId))
    .where(
      and(
        matchesDocumentFilter(context, invoices, query),
        query.status === 'overdue' ? isOverdueOn(today) : query.status && eq(invoices.status, query.status),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ invoice, person }) => ({
    ...toInvoiceSummary(applyDraftTaxRate(context, invoice), today),
    person,
  }));
}

export function listInvoicePayments(context: OrgContext, invoice: Invoice) {
  return context.db
    .select({ payment: payments, recordedByName: users.name })
    .from(payments)
    .leftJoin(users, eq(users.id, payments.recordedById))
    .where(eq(payments.invoiceId, invoice.id))
    .orderBy(payments.date, payments.createdAt)
    .all()
    .map(({ payment, recordedByName }) => ({ ...payment, recordedByName }));
}

export function getInvoice(context: RequestContext, id: string): InvoiceDetail {
  const invoice = getPermittedInvoice(context, id, 'accounting:read');
  return {
    ...toInvoiceSummary(invoice, getToday(context)),
    person: getAddressee(context, invoice.personId),
    animal: invoice.animalId ? toAnimalReference(getRecord(context, animals, invoice.animalId)) : null,
    lines: invoice.lines.map((line) => ({ ...line, amountCents: calculateLineCents(line) })),
    payments: listInvoicePayments(context, invoice).map((payment) => ({
      ...payment,
      canVoid: !payment.voidedAt && canCorrectPayment(context, payment),
    })),
    refundableCents: getRefundableCents(invoice),
    permittedActions: listPermittedActions(context, invoice),
  };
}
