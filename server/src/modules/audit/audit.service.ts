import { sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getNow } from '../../lib/dates.ts';
import { auditEntries, type AuditEntry } from './audit.tables.ts';

const LABEL_FIELDS = [
  'name',
  'title',
  'shortId',
  'number',
  'code',
  'drug',
  'product',
  'vendor',
  'location',
  'purpose',
  'subject',
  'fileName',
  'siteBreed',
  'area',
];

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(auditEntries)
    .values({
      orgId: sql.placeholder('orgId'),
      userId: sql.placeholder('userId'),
      createdAt: sql.placeholder('createdAt'),
      action: sql.placeholder('action'),
      entity: sql.placeholder('entity'),
      entityId: sql.placeholder('entityId'),
      label: sql.placeholder('label'),
      changedFields: sql.placeholder('changedFields'),
    })
    .prepare(),
);

/** Records a write. `changedFields` holds field names only, so no secret reaches the audit trail. */
export function writeAuditEntry(
  context: OrgContext,
  entry: Pick<AuditEntry, 'action' | 'entity' | 'entityId' | 'label' | 'changedFields'>,
): void {
  getInsertQuery(context.db).run({
    ...entry,
    orgId: context.orgId,
    userId: context.userId,
    createdAt: getNow(context),
  });
}

/** Returns the text by which people identify `row`, or '' when it has none. */
export function getRecordLabel(row: object): string {
  const values = LABEL_FIELDS.map((field): unknown => Reflect.get(row, field));
  return String(values.find(Boolean) ?? '');
}
