import { and, eq, getTableName, ne, or, sql, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../../context.ts';
import { defineTableQuery } from '../../db/connection.ts';
import type { TenantTable } from '../../db/records.ts';
import { normaliseText } from '../../lib/text.ts';
import { isInScopeRange, saveSearchEntry } from './search-entries.ts';
import { searchEntries, searchScopes } from './search-index.tables.ts';
import { hasTrigram, toTrigramQuery } from './trigram-query.ts';

const HYPHEN_BETWEEN_WORDS = /(?<=[\p{L}\p{M}]{2})\p{Pd}(?=\p{L})/gu;
/** At 50,000 records, listing this many matches costs about as much as scanning for one page of them. */
export const MAX_LISTED_MATCH_COUNT = 200;

type SearchableTable = TenantTable & { searchTerms: AnySQLiteColumn };

const getUpdateQuery = defineTableQuery((db, table: SearchableTable) =>
  db
    .update<SQLiteTable>(table)
    .set({ searchTerms: sql`${sql.placeholder('terms')}` })
    .where(and(eq(table.id, sql.placeholder('recordId')), ne(table.searchTerms, sql.placeholder('terms'))))
    .prepare(),
);

/** Also joins digit groups, so "555 0100" and "555-0100" are the same term. */
function normaliseTerms(text: string): string {
  return normaliseText(text).replace(/(?<=\d) (?=\d)/g, '');
}

/**
 * Also splits at a hyphen between words, so "Mary-Jane" finds "Mary Jane".
 * One or two Latin letters occur in most records, so they get a leading space and match only the start of a word.
 */
function splitSearchWords(search: string): string[] {
  return normaliseTerms(search.replace(HYPHEN_BETWEEN_WORDS, ' '))
    .split(' ')
    .filter(Boolean)
    .map((word) => (/^[a-z]{1,2}$/.test(word) ? ` ${word}` : word));
}

/** Adds the parts of a hyphenated name as words, so "Mary-Jo" is found by "maryjo" and by "jo". */
function toIndexedTerms(value: string): string {
  const variants = new Set([value, value.replace(HYPHEN_BETWEEN_WORDS, ' ')]);
  return [...variants].map((variant) => ` ${normaliseTerms(variant)}`).join('');
}

type SearchValues = (string | null | undefined)[];

export function toSearchTerms(values: SearchValues): string {
  return values.map((value) => (value ? toIndexedTerms(value) : '')).join('');
}

/** Sets the `values` by which the record is found. Call it after every write that changes one of them. */
export function indexRecord(
  context: OrgContext,
  table: SearchableTable,
  recordId: string,
  values: SearchValues,
): void {
  const entry = { orgId: context.orgId, entity: getTableName(table), recordId, terms: toSearchTerms(values) };
  getUpdateQuery(context.db, table).run(entry);
  saveSearchEntry(context.db, entry);
}

/** Returns the texts that match each word. One that must start a word may instead directly follow the previous word. */
function listWordAlternatives(search: string): string[][] {
  return splitSearchWords(search).map((word, index, words) =>
    index > 0 && word.startsWith(' ') ? [word, words[index - 1] + word.trim()] : [word],
  );
}

function containsEveryWord(terms: AnySQLiteColumn, words: string[][]): SQL {
  const containsText = (text: string) => sql`instr(${terms}, ${text}) > 0`;
  return and(...words.map((alternatives) => or(...alternatives.map(containsText)))) ?? sql`false`;
}

/** Returns the ids of the search entries that may match, or null when `table` should be scanned. */
function listCandidateIds(context: OrgContext, table: SearchableTable, words: string[][]): number[] | null {
  if (words.length === 0) return [];
  const indexedWords = words.filter((alternatives) => alternatives.every(hasTrigram));
  if (indexedWords.length === 0) return null;
  // Reading an entry costs more than finding it, so that is done only to apply a word that the index cannot.
  const entryCondition =
    indexedWords.length < words.length
      ? sql`exists (select 1 from ${searchEntries}
          where ${searchEntries.id} = search_trigrams.rowid and ${containsEveryWord(searchEntries.terms, words)})`
      : sql`true`;
  const { idsJson } = context.db.get<{ idsJson: string }>(sql`
    select json_group_array(id) as idsJson from (
      select search_trigrams.rowid as id
      from ${searchScopes}
      cross join search_trigrams(${toTrigramQuery(indexedWords)}) on ${isInScopeRange(sql`search_trigrams.rowid`)}
      where ${searchScopes.orgId} = ${context.orgId} and ${searchScopes.entity} = ${getTableName(table)}
        and ${entryCondition}
      limit ${MAX_LISTED_MATCH_COUNT + 1})`);
  const ids: number[] = JSON.parse(idsJson);
  return ids.length > MAX_LISTED_MATCH_COUNT ? null : ids;
}

/** Returns the condition of `matchesSearch`, and whether it lists a few rows by rowid. */
export function planSearch(
  context: OrgContext,
  table: SearchableTable,
  search: string | undefined,
): { condition: SQL | undefined; isSelective: boolean } {
  if (!search?.trim()) return { condition: undefined, isSelective: false };
  const words = listWordAlternatives(search);
  const isMatch = containsEveryWord(table.searchTerms, words);
  const ids = listCandidateIds(context, table, words);
  // With many matches, a scan of the list's sort index soon fills a page. In a large table that index holds `searchTerms`.
  if (!ids) return { condition: isMatch, isSelective: false };
  if (ids.length === 0) return { condition: sql`false`, isSelective: true };
  const isCandidate = sql`${table}.rowid in (
    select candidate.rowid from json_each(${JSON.stringify(ids)})
    cross join ${searchEntries} entry on entry.id = json_each.value
    cross join ${table} candidate on candidate.id = entry.record_id)`;
  return { condition: and(isCandidate, isMatch), isSelective: true };
}

/** The tenant condition of a list. With `isSelective`, SQLite looks up the few matching rows and sorts those. */
export function matchesOrganisation(context: OrgContext, table: TenantTable, isSelective: boolean): SQL {
  // The unary plus keeps SQLite off the sort indexes, which start with `orgId`.
  return isSelective ? sql`+${table.orgId} = ${context.orgId}` : eq(table.orgId, context.orgId);
}

/** Returns a condition for the rows of `table` whose indexed values contain every word of `search`. */
export function matchesSearch(
  context: OrgContext,
  table: SearchableTable,
  search: string | undefined,
): SQL | undefined {
  return planSearch(context, table, search).condition;
}

/** Like `matchesSearch` without the trigram index, for a query that reads a bounded number of rows. */
export function matchesSearchByScan(table: SearchableTable, search: string): SQL {
  return containsEveryWord(table.searchTerms, listWordAlternatives(search));
}
