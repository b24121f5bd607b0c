import type { OrgContext } from '../../context.ts';
import { insertRow } from '../../db/insert-row.ts';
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

/** Records a write. `changedFields` holds field names only, so no secret reaches the audit trail. */
export function writeAuditEntry(
  context: OrgContext,
  entry: Pick<AuditEntry, 'action' | 'entity' | 'entityId' | 'label' | 'changedFields'>,
): void {
  insertRow(context.db, auditEntries, {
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
