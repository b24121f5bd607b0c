import { and, count, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getNow } from '../../lib/dates.ts';
import { formatCount } from '../../lib/format.ts';
import { writeAuditEntry } from '../audit/audit.service.ts';
import { emailAddressee } from '../invoices/addressee.ts';
import { people } from '../people/people.tables.ts';
import { matchesSearch } from '../search-index/search-index.service.ts';
import type { ListDonorsQuery } from './donations.schemas.ts';
import { donations, donationYear, donorStatementEmails } from './donations.tables.ts';

/** Lists the named donors of a year, largest total first. */
export function listDonors(context: OrgContext, query: ListDonorsQuery) {
  const totalColumns = {
    id: sql<string>`${donations.personId}`.as('donor_id'),
    giftCount: count().as('gift_count'),
    amountCents: sql<number>`sum(${donations.amountCents})`.as('total_cents'),
  };
  const keyset = createKeyset(query, 'desc', [totalColumns.amountCents, totalColumns.id]);
  const personCondition = matchesSearch(context, people, query.search);
  const isMatchingDonor =
    personCondition &&
    sql`exists (select 1 from ${people} where ${people.id} = ${donations.personId} and ${personCondition})`;
  const totals = context.db
    .select(totalColumns)
    .from(donations)
    .where(
      and(
        eq(donations.orgId, context.orgId),
        eq(donationYear, query.year),
        isNull(donations.voidedAt),
        isNotNull(donations.personId),
      ),
    )
    .groupBy(donations.personId)
    .having(and(keyset.condition, isMatchingDonor))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .as('totals');
  const rows = context.db
    .select({
      id: totals.id,
      giftCount: totals.giftCount,
      amountCents: totals.amountCents,
      name: people.name,
      email: people.email,
      emailedAt: donorStatementEmails.emailedAt,
      cursor: keyset.cursor,
    })
    .from(totals)
    .innerJoin(people, eq(people.id, totals.id))
    .leftJoin(
      donorStatementEmails,
      and(eq(donorStatementEmails.personId, people.id), eq(donorStatementEmails.year, query.year)),
    )
    .orderBy(...keyset.orderBy)
    .all();
  return keyset.toPage(rows, (row) => row);
}

/** Throws BusinessRuleError when the person gave nothing in `year`. */
export function getDonorStatement(context: OrgContext, personId: string, year: number) {
  const donor = getRecord(context, people, personId);
  const gifts = context.db
    .select()
    .from(donations)
    .where(and(eq(donations.personId, personId), eq(donationYear, year), isNull(donations.voidedAt)))
    .orderBy(donations.date, donations.sequenceNumber)
    .all();
  if (gifts.length === 0)
    throw new BusinessRuleError('no_donations', `${donor.name} made no donation in ${year}.`);
  return { donor, gifts };
}

export function emailDonorStatement(context: OrgContext, personId: string, year: number): void {
  const { donor, gifts } = getDonorStatement(context, personId, year);
  emailAddressee(context, personId, {
    subject: `Your ${year} donor statement from ${context.organisation.name}`,
    paragraphs: [
      `Thank you for supporting our animals in ${year}.`,
      `A statement of your ${formatCount(gifts.length, 'gift')} is attached for your tax records.`,
    ],
    attachments: [{ type: 'donor_statement', personId, year }],
  });
  const emailedAt = getNow(context);
  context.db
    .insert(donorStatementEmails)
    .values({ orgId: context.orgId, personId, year, emailedAt })
    .onConflictDoUpdate({
      target: [donorStatementEmails.personId, donorStatementEmails.year],
      set: { emailedAt },
    })
    .run();
  writeAuditEntry(context, {
    action: 'create',
    entity: 'donor_statements',
    entityId: personId,
    label: `${donor.name}, ${year}`,
    changedFields: [],
  });
}
