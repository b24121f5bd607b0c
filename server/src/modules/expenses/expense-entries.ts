import { and, desc, eq, gt, gte, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';
import type { OrgContext, RequestContext } from '../../context.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import type { Period } from '../../lib/periods.ts';
import { sumBy } from '../../lib/sum.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { procedures, vetOffices, vetVisits } from '../medical/medical.tables.ts';
import { matchesOrganisation, type planSearch } from '../search-index/search-index.service.ts';
import { hasPermission } from '../users/permissions.ts';
import type { ExpenseDetail } from './expenses.schemas.ts';
import { expenses, type ExpenseCategory } from './expenses.tables.ts';

export type SourceTable = typeof expenses | typeof vetVisits | typeof procedures;
export type SearchPlan = ReturnType<typeof planSearch>;

interface EntryFilter extends Partial<Period> {
  animalId?: string;
  category?: ExpenseCategory;
  searchPlans?: Record<ExpenseDetail['source'], SearchPlan>;
}

interface EntrySource {
  source: ExpenseDetail['source'];
  table: SourceTable;
  category: SQL;
  amountCents: SQL;
  description: SQL;
  vendor: SQL;
  voidReason: SQL;
  condition?: SQL;
}

const EXPENSE_SOURCE: EntrySource = {
  source: 'expense',
  table: expenses,
  category: sql`${expenses.category}`,
  amountCents: sql`${expenses.amountCents}`,
  description: sql`${expenses.description}`,
  vendor: sql`${expenses.vendor}`,
  voidReason: sql`${expenses.voidReason}`,
};

const VET_VISIT_SOURCE: EntrySource = {
  source: 'vet_visit',
  table: vetVisits,
  category: sql`'veterinary'`,
  amountCents: sql`${vetVisits.costCents}`,
  description: sql`${vetVisits.reason}`,
  vendor: sql`coalesce((select office.name from ${vetOffices} office where office.id = ${vetVisits.vetOfficeId}), '')`,
  voidReason: sql`cast(null as text)`,
  condition: and(eq(vetVisits.status, 'completed'), sql`${vetVisits.costCents} > 0`),
};

const PROCEDURE_SOURCE: EntrySource = {
  source: 'procedure',
  table: procedures,
  category: sql`'veterinary'`,
  amountCents: sql`${procedures.costCents}`,
  description: sql`${procedures.name}`,
  vendor: sql`${procedures.performedBy}`,
  voidReason: sql`cast(null as text)`,
  condition: and(isNull(procedures.archivedAt), gt(procedures.costCents, 0)),
};

function selectSource(
  context: OrgContext,
  entrySource: EntrySource,
  { animalId, category, startDate, endDate, searchPlans }: EntryFilter,
) {
  const { table } = entrySource;
  const searchPlan = searchPlans?.[entrySource.source];
  return context.db
    .select({
      id: sql<string>`${table.id}`.as('entry_id'),
      createdAt: sql<string>`${table.createdAt}`.as('entry_created_at'),
      updatedAt: sql<string>`${table.updatedAt}`.as('entry_updated_at'),
      date: sql<string>`${table.date}`.as('entry_date'),
      animalId: sql<string | null>`${table.animalId}`.as('entry_animal_id'),
      source: sql<EntrySource['source']>`${entrySource.source}`.as('entry_source'),
      category: sql<ExpenseCategory>`cast(${entrySource.category} as text)`.as('entry_category'),
      amountCents: sql<number>`${entrySource.amountCents}`.as('entry_amount_cents'),
      description: sql<string>`${entrySource.description}`.as('entry_description'),
      vendor: sql<string>`cast(${entrySource.vendor} as text)`.as('entry_vendor'),
      voidReason: sql<string | null>`${entrySource.voidReason}`.as('entry_void_reason'),
    })
    .from(table)
    .where(
      and(
        matchesOrganisation(context, table, searchPlan?.isSelective ?? false),
        searchPlan?.condition,
        animalId ? eq(table.animalId, animalId) : undefined,
        category && eq(entrySource.category, category),
        startDate ? gte(table.date, startDate) : undefined,
        endDate ? lte(table.date, endDate) : undefined,
        entrySource.condition,
      ),
    );
}

/** A subquery over expenses, visit costs and procedure costs. Each cost is read from its own record, never copied. */
export function selectExpenseEntries(context: OrgContext, filter: EntryFilter) {
  return unionAll(
    selectSource(context, EXPENSE_SOURCE, filter),
    selectSource(context, VET_VISIT_SOURCE, filter),
    selectSource(context, PROCEDURE_SOURCE, filter),
  ).as('entries');
}

/** The reason for a visit and the name of a procedure are medical records. */
export function getVisibleDescription(
  context: RequestContext,
  { source, description }: Pick<ExpenseDetail, 'source' | 'description'>,
): string {
  if (source === 'expense' || hasPermission(context, 'medical:read')) return description;
  return source === 'vet_visit' ? 'Vet visit' : 'Procedure';
}

export function listExpenseEntries(context: RequestContext, query: PageQuery & EntryFilter) {
  const entries = selectExpenseEntries(context, query);
  const keyset = createKeyset(query, 'desc', [entries.date, entries.createdAt, entries.id]);
  const page = context.db
    .select()
    .from(entries)
    .where(keyset.condition)
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .as('entries');
  const { id, createdAt, updatedAt, source, date, category, amountCents, description, vendor, voidReason } =
    page;
  const rows = context.db
    .select({
      entry: {
        id,
        createdAt,
        updatedAt,
        source,
        date,
        category,
        amountCents,
        description,
        vendor,
        voidReason,
      },
      animal: animalReferenceColumns,
      cursor: keyset.cursor,
    })
    .from(page)
    .leftJoin(animals, eq(animals.id, page.animalId))
    .orderBy(...keyset.orderBy)
    .all();
  return keyset.toPage(rows, ({ entry, animal }) => ({
    ...entry,
    animal,
    description: getVisibleDescription(context, entry),
  }));
}

export function getExpenseTotals(context: OrgContext, filter: EntryFilter) {
  const entries = selectExpenseEntries(context, filter);
  const amountCents = sql<number>`sum(${entries.amountCents})`;
  const categories = context.db
    .select({ category: entries.category, amountCents })
    .from(entries)
    .where(isNull(entries.voidReason))
    .groupBy(sql`${entries.category}`)
    .orderBy(desc(amountCents))
    .all();
  return { categories, totalCents: sumBy(categories, (total) => total.amountCents) };
}
