import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../context.ts';
import { definePreparedQuery } from './connection.ts';
import { recordCounts, type RecordCount } from './record-counts.tables.ts';

const getCountQuery = definePreparedQuery((db) =>
  db
    .select({ rowCount: recordCounts.rowCount })
    .from(recordCounts)
    .where(
      and(
        eq(recordCounts.orgId, sql.placeholder('orgId')),
        eq(recordCounts.entity, sql.placeholder('entity')),
      ),
    )
    .prepare(),
);

/** Returns the organisation's number of rows in the table `entity`, archived and voided ones included, without a scan. */
export function getRecordCount({ db, orgId }: OrgContext, entity: RecordCount['entity']): number {
  return getCountQuery(db).get({ orgId, entity })?.rowCount ?? 0;
}
