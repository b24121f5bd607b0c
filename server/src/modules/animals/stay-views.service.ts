import { and, eq, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { getToday } from '../../lib/dates.ts';
import { people } from '../people/people.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import { animals, stays, type Stay } from './animals.tables.ts';
import type { StayView } from './stays.schemas.ts';
import { countStayDays } from './stays.service.ts';

export function toStayView(context: RequestContext, stay: Stay): StayView {
  const { sourcePersonId, outcomeType, voidReason } = stay;
  const canReadOutcomes = hasPermission(context, 'outcomes:read');
  const canReadPeople = hasPermission(context, 'people:read');
  return {
    ...stay,
    sourcePerson: sourcePersonId && canReadPeople ? getRecord(context, people, sourcePersonId) : undefined,
    outcomeType: outcomeType && canReadOutcomes ? outcomeType : undefined,
    voidReason: voidReason && canReadOutcomes ? voidReason : undefined,
    dayCount: countStayDays(stay, getToday(context)),
  };
}

/** Lists the animal's stays, latest first, with the voided ones. */
export function listStays(context: RequestContext, animalId: string, query: PageQuery) {
  getRecord(context, animals, animalId);
  const keyset = createKeyset(query, 'desc', [stays.intakeDate, sql`rowid`]);
  const rows = context.db
    .select({ stay: stays, cursor: keyset.cursor })
    .from(stays)
    .where(and(eq(stays.animalId, animalId), eq(stays.orgId, context.orgId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => toStayView(context, row.stay));
}
