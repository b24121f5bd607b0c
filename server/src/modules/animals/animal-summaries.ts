import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getToday } from '../../lib/dates.ts';
import { selectActiveHoldKind } from '../holds/hold-conditions.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { animalReferenceColumns } from './animal-reference.ts';
import type { AnimalSummary } from './animal-views.schemas.ts';
import { animals, stays } from './animals.tables.ts';
import { deriveHoldFields, deriveStayFields } from './derived-fields.ts';
import { latestStayOrder } from './stays.service.ts';

const latestStay = alias(stays, 'latest_stay');

const isLatestStay = sql`${latestStay}.rowid = (
  select ${stays}.rowid from ${stays}
  where ${stays.animalId} = ${animals.id} and ${stays.voidedAt} is null
  order by ${sql.join(latestStayOrder, sql`, `)} limit 1)`;

const summaryColumns = {
  ...animalReferenceColumns,
  createdAt: animals.createdAt,
  updatedAt: animals.updatedAt,
  name: animals.name,
  externalId: animals.externalId,
  status: animals.status,
  breed: animals.breed,
  colour: animals.colour,
  sex: animals.sex,
  microchip: animals.microchip,
  estimatedBirthDate: animals.estimatedBirthDate,
  kennelId: animals.kennelId,
  kennel: { id: kennels.id, code: kennels.code, ward: kennels.ward },
  stay: {
    intakeType: latestStay.intakeType,
    intakeDate: latestStay.intakeDate,
    outcomeDate: latestStay.outcomeDate,
  },
};

const getSummariesQuery = definePreparedQuery((db) =>
  db
    .select({ ...summaryColumns, activeHoldKind: selectActiveHoldKind(sql.placeholder('today')) })
    .from(animals)
    .innerJoin(
      sql`json_each(${sql.placeholder('rowids')}) requested`,
      sql`requested.value = ${animals}.rowid`,
    )
    .leftJoin(kennels, eq(kennels.id, animals.kennelId))
    .leftJoin(latestStay, isLatestStay)
    .orderBy(sql`requested.rowid`)
    .prepare(),
);

/** Returns the summaries in the order of `rowids`, which the caller has selected within the organisation. */
export function listAnimalSummaries(context: RequestContext, rowids: number[]): AnimalSummary[] {
  const today = getToday(context);
  return getSummariesQuery(context.db)
    .all({ rowids: JSON.stringify(rowids), today })
    .map((row) =>
      Object.assign(
        row,
        deriveStayFields(row, row.stay, today),
        deriveHoldFields(context, row.activeHoldKind),
      ),
    );
}
