import { and, between, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import { formatCount } from '../../lib/format.ts';
import { emailAddressee } from '../invoices/addressee.ts';
import { people } from '../people/people.tables.ts';
import { matchesSearch } from '../search-index/search-index.service.ts';
import type { ListDonorsQuery } from './donations.schemas.ts';
import { donations } from './donations.tables.ts';

function isGiftOfYear(context: OrgContext, year: number): SQL | undefined {
  return and(
    eq(donations.orgId, context.orgId),
    between(donations.date, `${year}-01-01`, `${year}-12-31`),
    isNull(donations.voidedAt),
  );
}

export function listDonors(context: OrgContext, query: ListDonorsQuery) {
  const keyset = createKeyset(query, 'asc', [people.sortKey, people.id]);
  const rows = context.db
    .select({
      id: people.id,
      name: people.name,
      email: people.email,
      giftCount: count(),
      amountCents: sql<number>`sum(${donations.amountCents})`,
      cursor: keyset.cursor,
    })
    .from(people)
    .innerJoin(donations, eq(donations.personId, people.id))
    .where(
      and(
        eq(people.orgId, context.orgId),
        isGiftOfYear(context, query.year),
        matchesSearch(context, people, query.search),
        keyset.condition,
      ),
    )
    .groupBy(people.sortKey, people.id)
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row);
}

/** Throws BusinessRuleError when the person gave nothing in `year`. */
export function getDonorStatement(context: OrgContext, personId: string, year: number) {
  const donor = getRecord(context, people, personId);
  const gifts = context.db
    .select()
    .from(donations)
    .where(and(eq(donations.personId, personId), isGiftOfYear(context, year)))
    .orderBy(donations.date, donations.sequenceNumber)
    .all();
  if (gifts.length === 0)
    throw new BusinessRuleError('no_donations', `${donor.name} made no donation in ${year}.`);
  return { donor, gifts };
}

export function emailDonorStatement(context: OrgContext, personId: string, year: number): void {
  const { gifts } = getDonorStatement(context, personId, year);
  emailAddressee(context, personId, {
    subject: `Your ${year} donor statement from ${context.organisation.name}`,
    paragraphs: [
      `Thank you for supporting our animals in ${year}.`,
      `A statement of your ${formatCount(gifts.length, 'gift')} is attached for your tax records.`,
    ],
    attachments: [{ type: 'donor_statement', personId, year }],
  });
}
