import { getTableName } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { findRecord, type TenantTable } from '../../db/records.ts';
import type { RecordLink } from '../../http/record-link.ts';

/** What an audit entry concerns, beyond the table name and the label that the entry stores. */
export interface Subject {
  /** Replaces the name of the table: "refund" for a row of `payments`. */
  recordType?: string;
  /** Replaces the stored label. */
  label?: string;
  /** The record that this one belongs to, when that is not an animal: "invoice INV-0042". */
  parentName?: string;
  animalId?: string | null;
  /** Defaults to the animal's screen. */
  link?: RecordLink;
}

/** Returns undefined when the record has been deleted. */
export type SubjectResolver = (context: OrgContext, id: string) => Subject | undefined;

/** Returns the table's name and its resolver, as an entry of a map. */
export function defineResolver<Table extends TenantTable>(
  table: Table,
  describeRow: (row: Table['$inferSelect'], context: OrgContext) => Subject,
): [entity: string, SubjectResolver] {
  return [
    getTableName(table),
    (context, id) => {
      const row = findRecord(context, table, id);
      return row && describeRow(row, context);
    },
  ];
}

export function linkTo(type: RecordLink['type'], id: string | null = null): Subject {
  return { link: { type, id } };
}
