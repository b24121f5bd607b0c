import { and, eq, isNull } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getNow } from '../../lib/dates.ts';
import { toSortKey } from '../../lib/text.ts';
import { indexRecord, matchesSearch } from '../search-index/search-index.service.ts';
import { vetOffices, type VetOffice } from './medical.tables.ts';
import type {
  CreateVetOfficeInput,
  ListVetOfficesQuery,
  UpdateVetOfficeInput,
} from './vet-offices.schemas.ts';

function indexVetOffice(context: OrgContext, office: VetOffice): void {
  indexRecord(context, vetOffices, office.id, [office.name, office.contact, office.phone]);
}

export function listVetOffices(context: OrgContext, query: ListVetOfficesQuery) {
  const keyset = createKeyset(query, 'asc', [vetOffices.sortKey, vetOffices.id]);
  const rows = context.db
    .select({ office: vetOffices, cursor: keyset.cursor })
    .from(vetOffices)
    .where(
      and(
        eq(vetOffices.orgId, context.orgId),
        isNull(vetOffices.archivedAt),
        matchesSearch(context, vetOffices, query.search),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.office);
}

export function createVetOffice(context: OrgContext, input: CreateVetOfficeInput): VetOffice {
  const office = insertRecord(context, vetOffices, { ...input, sortKey: toSortKey(input.name) });
  indexVetOffice(context, office);
  return office;
}

export function updateVetOffice(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateVetOfficeInput,
): VetOffice {
  assertNotStale(getRecord(context, vetOffices, id), updatedAt);
  const office = updateRecord(context, vetOffices, id, {
    ...changes,
    sortKey: changes.name && toSortKey(changes.name),
  });
  indexVetOffice(context, office);
  return office;
}

/** Removes the office from lists. Its visits keep their reference to it. */
export function archiveVetOffice(context: OrgContext, id: string): void {
  updateRecord(context, vetOffices, id, { archivedAt: getNow(context) });
}
