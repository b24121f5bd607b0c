import { and, getTableName, sql, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { normaliseText } from '../../lib/text.ts';
import { searchEntries } from './search-index.tables.ts';

const TRIGRAM_LENGTH = 3;
/** At 50,000 records, listing this many matches costs about as much as scanning for one page of them. */
export const MAX_LISTED_MATCH_COUNT = 1500;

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

/** Also splits at a hyphen between words, so "Mary-Jane" finds "Mary Jane". */
function splitSearchWords(search: string): string[] {
  return normaliseTerms(search.replace(/(?<=\p{L}{2})\p{Pd}(?=\p{L}{2})/gu, ' '))
    .split(' ')
    .filter(Boolean);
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

function containsEveryWord(words: string[]): SQL | undefined {
  return and(...words.map((word) => sql`instr(entry.terms, ${word}) > 0`));
}

/** Returns up to `MAX_LISTED_MATCH_COUNT` ids of matching records, as a JSON array, and their count. */
function findMatches(context: OrgContext, table: SearchableTable, words: string[]) {
  const trigramPhrases = words
    .filter((word) => [...word].length >= TRIGRAM_LENGTH)
    .map((word) => `"${word}"`);
  // The trigram index cannot serve shorter words, so those scan the `search_entries_terms` index.
  const candidates =
    trigramPhrases.length === 0
      ? sql`${searchEntries} entry`
      : sql`search_trigrams(${trigramPhrases.join(' ')}) cross join ${searchEntries} entry on entry.id = search_trigrams.rowid`;
  return context.db.get<{ idsJson: string; matchCount: number }>(sql`
    select json_group_array(record_id) as idsJson, count(*) as matchCount from (
      select entry.record_id from ${candidates}
      where entry.org_id = ${context.orgId} and entry.entity = ${getTableName(table)} and ${containsEveryWord(words)}
      limit ${MAX_LISTED_MATCH_COUNT})`);
}

/** Returns the condition of `matchesSearch`, and the number of matches, or Infinity when there are many. */
export function planSearch(
  context: OrgContext,
  table: SearchableTable,
  search: string | undefined,
): { condition: SQL | undefined; matchCount: number } {
  if (!search?.trim()) return { condition: undefined, matchCount: Infinity };
  const words = splitSearchWords(search);
  const matches = words.length > 0 ? findMatches(context, table, words) : null;
  if (!matches?.matchCount) return { condition: sql`false`, matchCount: 0 };

  // With many matches, a scan in the list's sort order fills a page after a few rows.
  if (matches.matchCount === MAX_LISTED_MATCH_COUNT) {
    return {
      condition: sql`exists (select 1 from ${searchEntries} entry where entry.record_id = ${table.id} and ${containsEveryWord(words)})`,
      matchCount: Infinity,
    };
  }
  // Every index holds the rowid, so the scan tests this without reading rows.
  return {
    condition: sql`${table}.rowid in (
      select matched.rowid from json_each(${matches.idsJson}) cross join ${table} matched on matched.id = json_each.value)`,
    matchCount: matches.matchCount,
  };
}

/** Returns a condition for the rows of `table` whose indexed values contain every word of `search`. */
export function matchesSearch(
  context: OrgContext,
  table: SearchableTable,
  search: string | undefined,
): SQL | undefined {
  return planSearch(context, table, search).condition;
}
