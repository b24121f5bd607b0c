import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../context.ts';
import { sumBy } from '../lib/sum.ts';
import { definePreparedQuery } from './connection.ts';
import { recordCounts, statusCounts, type RecordCount, type StatusCount } from './record-counts.tables.ts';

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

const getStatusCountQuery = definePreparedQuery((db) =>
  db
    .select({ rowCount: statusCounts.rowCount })
    .from(statusCounts)
    .where(
      and(
        eq(statusCounts.orgId, sql.placeholder('orgId')),
        eq(statusCounts.entity, sql.placeholder('entity')),
        eq(statusCounts.status, sql.placeholder('status')),
      ),
    )
    .prepare(),
);

/** Like `getRecordCount`, for the rows that have one of `statuses`. */
export function getStatusCount(
  { db, orgId }: OrgContext,
  entity: StatusCount['entity'],
  statuses: readonly string[],
): number {
  return sumBy(statuses, (status) => getStatusCountQuery(db).get({ orgId, entity, status })?.rowCount ?? 0);
}
