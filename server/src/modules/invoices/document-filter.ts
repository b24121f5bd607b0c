import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../../context.ts';
import type { TenantTable } from '../../db/records.ts';
import type { Period } from '../../lib/periods.ts';
import { people } from '../people/people.tables.ts';
import {
  matchesOrganisation,
  matchesSearchByScan,
  planSearch,
} from '../search-index/search-index.service.ts';

type DocumentTable = TenantTable &
  Record<'sequenceNumber' | 'personId' | 'date' | 'searchTerms', AnySQLiteColumn>;

interface DocumentFilter extends Partial<Period> {
  search?: string;
  personId?: string;
}

const DOCUMENT_NUMBER_PATTERN = /^(?:inv|don|#)?[-\s]*(\d{1,9})$/i;

/** Returns a condition for the organisation's invoices or donations whose number or person matches `search`. */
function matchesDocumentSearch(context: OrgContext, table: DocumentTable, search = ''): SQL | undefined {
  const digits = DOCUMENT_NUMBER_PATTERN.exec(search)?.[1];
  if (digits) return and(eq(table.orgId, context.orgId), eq(table.sequenceNumber, Number(digits)));
  const { condition: personCondition, isSelective } = planSearch(context, people, search);
  const tenantCondition = matchesOrganisation(context, table, isSelective);

  // With many matching people, a scan in sort order ends early. With few, the query starts from them.
  if (!isSelective) return and(tenantCondition, personCondition && matchesSearchByScan(table, search));
  return and(
    tenantCondition,
    sql`${table.personId} in (select ${people.id} from ${people} where ${personCondition})`,
  );
}

/** Returns a condition for the organisation's invoices or donations that satisfy every field of the filter. */
export function matchesDocumentFilter(
  context: OrgContext,
  table: DocumentTable,
  { search, personId, startDate, endDate }: DocumentFilter,
): SQL | undefined {
  return and(
    matchesDocumentSearch(context, table, search),
    personId ? eq(table.personId, personId) : undefined,
    startDate ? gte(table.date, startDate) : undefined,
    endDate ? lte(table.date, endDate) : undefined,
  );
}
