import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { weights } from './medical.tables.ts';

const getLatestWeightQuery = definePreparedQuery((db) =>
  db
    .select({ date: weights.date, grams: weights.grams })
    .from(weights)
    .where(
      and(
        eq(weights.animalId, sql.placeholder('animalId')),
        eq(weights.orgId, sql.placeholder('orgId')),
        isNull(weights.archivedAt),
      ),
    )
    .orderBy(desc(weights.date), desc(sql`rowid`))
    .limit(1)
    .prepare(),
);

export function getLatestWeight(
  context: OrgContext,
  animalId: string,
): { date: string; grams: number } | null {
  return getLatestWeightQuery(context.db).get({ animalId, orgId: context.orgId }) ?? null;
}
