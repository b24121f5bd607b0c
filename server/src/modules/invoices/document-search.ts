import { eq, sql, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../../context.ts';
import type { TenantTable } from '../../db/records.ts';
import { people } from '../people/people.tables.ts';
import { planSearch } from '../search-index/search-index.service.ts';

type DocumentTable = TenantTable & { sequenceNumber: AnySQLiteColumn; personId: AnySQLiteColumn };

const DOCUMENT_NUMBER_PATTERN = /^(?:inv|don|#)?[-\s]*(\d{1,9})$/i;

/** Returns a condition for the invoices or donations whose number or person matches `search`. */
export function matchesNumberOrPerson(
  context: OrgContext,
  table: DocumentTable,
  search = '',
): SQL | undefined {
  const digits = DOCUMENT_NUMBER_PATTERN.exec(search)?.[1];
  if (digits) return eq(table.sequenceNumber, Number(digits));
  const { condition: personCondition, isSelective } = planSearch(context, people, search);
  if (!personCondition) return undefined;

  // With many matching people, a scan in sort order ends early. With few, the query starts from them.
  if (!isSelective) {
    return sql`exists (select 1 from ${people} where ${people.id} = ${table.personId} and ${personCondition})`;
  }
  return sql`${table.sequenceNumber} in (
    select document.sequence_number
    from ${people} cross join ${table} document on document.person_id = ${people.id}
    where ${personCondition})`;
}
