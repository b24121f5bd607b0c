import { and, getTableName, sql, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { normaliseText } from '../../lib/text.ts';
import { searchEntries } from './search-index.tables.ts';

const TRIGRAM_LENGTH = 3;

type SearchableTable = SQLiteTable & { id: AnySQLiteColumn };

const getUpsertQuery = definePreparedQuery((db) =>
  db
    .insert(searchEntries)
    .values({
      orgId: sql.placeholder('orgId'),
      entity: sql.placeholder('entity'),
      recordId: sql.placeholder('recordId'),
      terms: sql.placeholder('terms'),
    })
    .onConflictDoUpdate({ target: searchEntries.recordId, set: { terms: sql`excluded.terms` } })
    .prepare(),
);

/** Also joins digit groups, so "555 0100" and "555-0100" are the same term. */
function normaliseTerms(text: string): string {
  return normaliseText(text).replace(/(?<=\d) (?=\d)/g, '');
}

/** Sets the `values` by which the record is found. Call it after every write that changes one of them. */
export function indexRecord(
  context: OrgContext,
  table: SearchableTable,
  recordId: string,
  values: (string | null | undefined)[],
): void {
  const terms = values.flatMap((value) => (value ? [normaliseTerms(value)] : [])).join(' ');
  getUpsertQuery(context.db).run({ orgId: context.orgId, entity: getTableName(table), recordId, terms });
}

/** Returns a condition for the rows of `table` whose indexed values contain every word of `search`. */
export function matchesSearch(
  context: OrgContext,
  table: SearchableTable,
  search: string | undefined,
): SQL | undefined {
  if (!search?.trim()) return undefined;
  const words = normaliseTerms(search).split(' ').filter(Boolean);
  if (words.length === 0) return sql`false`;

  const containsEveryWord = and(...words.map((word) => sql`instr(entry.terms, ${word}) > 0`));
  const trigramWords = words.filter((word) => [...word].length >= TRIGRAM_LENGTH);
  // The trigram index cannot serve shorter words. They match many rows, so a scan in sort order ends early.
  if (trigramWords.length === 0) {
    return sql`exists (select 1 from ${searchEntries} entry where entry.record_id = ${table.id} and ${containsEveryWord})`;
  }
  return sql`${table.id} in (
    select entry.record_id from search_trigrams cross join ${searchEntries} entry on entry.id = search_trigrams.rowid
    where search_trigrams match ${trigramWords.map((word) => `"${word}"`).join(' ')}
      and entry.org_id = ${context.orgId} and entry.entity = ${getTableName(table)} and ${containsEveryWord})`;
}
