import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { createKeyset } from '../../http/pagination.ts';
import { invoices, payments } from '../invoices/invoices.tables.ts';
import { people } from '../people/people.tables.ts';
import type { ListPaymentsQuery } from './accounting.schemas.ts';
import { isCountedInPeriod } from './overview.service.ts';

/** Lists the payments and refunds that make up the overview's `receivedCents`, latest first. */
export function listPayments(context: OrgContext, query: ListPaymentsQuery) {
  const { id, invoiceId, kind, amountCents, method, date, reference } = payments;
  const keyset = createKeyset(query, 'desc', [date, payments.createdAt, id]);
  const rows = context.db
    .select({
      payment: { id, invoiceId, kind, amountCents, method, date, reference },
      invoiceNumber: invoices.number,
      person: { id: people.id, name: people.name },
      cursor: keyset.cursor,
    })
    .from(payments)
    .innerJoin(invoices, eq(invoices.id, invoiceId))
    .innerJoin(people, eq(people.id, invoices.personId))
    .where(and(isCountedInPeriod(context, payments, query), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ payment, invoiceNumber, person }) => ({ ...payment, invoiceNumber, person }));
}
