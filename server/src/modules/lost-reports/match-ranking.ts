import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { LostReport } from './lost-reports.tables.ts';

export const MATCH_REASONS = ['microchip', 'name', 'breed', 'colour', 'area', 'sex', 'date'] as const;
export const MATCH_STRENGTHS = ['microchip', 'strong', 'possible'] as const;

export type MatchReason = (typeof MATCH_REASONS)[number];

export interface Match {
  strength: (typeof MATCH_STRENGTHS)[number];
  reasons: MatchReason[];
}

type MatchSubject = Pick<
  LostReport,
  'species' | 'microchip' | 'name' | 'breed' | 'colour' | 'area' | 'sex' | 'date'
>;

const REASON_WEIGHTS: Record<MatchReason, number> = {
  microchip: 200,
  name: 30,
  breed: 25,
  colour: 20,
  area: 20,
  sex: 10,
  date: 10,
};

/** Sex, colour and breed are often misjudged, so a difference lowers the score and does not exclude a candidate. */
const MISMATCH_PENALTIES = { sex: 25, colour: 20, breed: 15 };
const MIN_MATCH_SCORE = 30;
const MIN_STRONG_SCORE = 65;
export const MAX_MATCH_COUNT = 10;
const MAX_KEYWORD_COUNT = 8;

/** An owner may notice a loss up to this many days after the animal was picked up. */
export const DATE_TOLERANCE_DAYS = 3;
const NEARBY_DATE_DAYS = 14;

const STOP_WORDS = new Set(
  `and the with near from behind outside corner mix mixed cross breed domestic unknown dark light
   street road avenue ave lane drive way court park north south east west`.split(/\s+/),
);

const SYNONYM_GROUPS = [
  ['grey', 'gray', 'blue', 'silver'],
  ['ginger', 'orange', 'red'],
  ['brown', 'chocolate', 'liver'],
  ['gold', 'golden', 'yellow'],
  ['tan', 'fawn', 'buff'],
  ['tricolour', 'tricolor', 'tri'],
  ['tortoiseshell', 'tortie'],
  ['labrador', 'lab'],
  ['shorthair', 'dsh'],
];

function extractKeywords(text: string): string[] {
  const words = text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
  return words
    .filter((word) => !STOP_WORDS.has(word))
    .slice(0, MAX_KEYWORD_COUNT)
    .flatMap((word) => SYNONYM_GROUPS.find((group) => group.includes(word)) ?? [word]);
}

type TextField = 'breed' | 'colour' | 'area';

/** The number of keywords in each of the subject's descriptions, which determines the SQL of a ranking. */
export type KeywordCounts = Record<TextField, number>;

/** Returns the argument of `createMatchRanking`, and the values of that ranking's placeholders. */
export function describeSubject({ species, microchip, name, sex, date, ...texts }: MatchSubject) {
  const keywordCounts: KeywordCounts = { breed: 0, colour: 0, area: 0 };
  const values: Record<string, string | null> = { species, microchip, name: name || null, sex, date };
  for (const field of ['breed', 'colour', 'area'] as const) {
    const keywords = extractKeywords(texts[field]);
    keywordCounts[field] = keywords.length;
    for (const [index, keyword] of keywords.entries()) values[`${field}${index}`] = keyword;
  }
  return { keywordCounts, values };
}

/** True when `column` contains one of the subject's keywords of `field` as a whole word. */
function sharesKeyword(column: AnySQLiteColumn, field: TextField, keywordCounts: KeywordCounts): SQL {
  const conditions = Array.from({ length: keywordCounts[field] }, (_, index) => {
    const keyword = sql.placeholder(`${field}${index}`);
    // The LIKE test is redundant, but rejects most rows before the slower GLOB runs.
    return sql`(${column} like '%' || ${keyword} || '%'
      and ' ' || lower(${column}) || ' ' glob '*[^a-z]' || ${keyword} || '[^a-z]*')`;
  });
  return or(...conditions) ?? sql`false`;
}

/** `penalty` applies only when both `column` and the subject hold a description. */
function getTextPenalty(column: AnySQLiteColumn, keywordCount: number, penalty: number): SQL | undefined {
  return keywordCount > 0 ? sql`iif(${column} = '', 0, ${-penalty})` : undefined;
}

/**
 * Returns the clauses of a query that ranks the rows described by `candidate` against a subject.
 * `candidateDateOrder` says whether a candidate's date should be later or earlier than the subject's.
 * Select `selection`, apply `condition`, `orderBy` and `limit`, then pass each row's selection to `toMatch`.
 */
export function createMatchRanking(
  keywordCounts: KeywordCounts,
  candidate: Record<keyof MatchSubject, AnySQLiteColumn>,
  candidateDateOrder: 'later' | 'earlier',
) {
  const dateDifference = sql`(julianday(${candidate.date}) - julianday(${sql.placeholder('date')}))`;
  const elapsedDays = candidateDateOrder === 'later' ? dateDifference : sql`-${dateDifference}`;
  const subjectSex = sql.placeholder('sex');
  const reasonConditions: Record<MatchReason, SQL> = {
    microchip: eq(candidate.microchip, sql.placeholder('microchip')),
    name: sql`${candidate.name} = ${sql.placeholder('name')} collate nocase`,
    breed: sharesKeyword(candidate.breed, 'breed', keywordCounts),
    colour: sharesKeyword(candidate.colour, 'colour', keywordCounts),
    area: sharesKeyword(candidate.area, 'area', keywordCounts),
    sex: sql`${candidate.sex} = nullif(${subjectSex}, 'unknown')`,
    date: sql`${elapsedDays} between ${-DATE_TOLERANCE_DAYS} and ${NEARBY_DATE_DAYS}`,
  };
  const penalties: Partial<Record<MatchReason, SQL>> = {
    sex: sql`iif('unknown' in (${candidate.sex}, ${subjectSex}), 0, ${-MISMATCH_PENALTIES.sex})`,
    colour: getTextPenalty(candidate.colour, keywordCounts.colour, MISMATCH_PENALTIES.colour),
    breed: getTextPenalty(candidate.breed, keywordCounts.breed, MISMATCH_PENALTIES.breed),
  };
  const scoreTerms = MATCH_REASONS.map(
    (reason) => sql`iif(${reasonConditions[reason]}, ${REASON_WEIGHTS[reason]}, ${penalties[reason] ?? 0})`,
  );
  const score = sql<number>`(${sql.join(scoreTerms, sql` + `)})`;

  return {
    selection: { ...reasonConditions, score: score.as('match_score') },
    condition: or(
      reasonConditions.microchip,
      and(
        eq(candidate.species, sql.placeholder('species')),
        // The comparison is null when either microchip is unknown, and false when they differ.
        sql`(${reasonConditions.microchip}) is null`,
        sql`${elapsedDays} >= ${-DATE_TOLERANCE_DAYS}`,
        sql`match_score >= ${MIN_MATCH_SCORE}`,
      ),
    ),
    orderBy: [desc(sql`match_score`), sql`abs(${dateDifference})`],
    limit: MAX_MATCH_COUNT,
  };
}

export function toMatch(selection: Record<MatchReason, unknown> & { score: number }): Match {
  const reasons = MATCH_REASONS.filter((reason) => selection[reason]);
  if (reasons.includes('microchip')) return { strength: 'microchip', reasons };
  return { strength: selection.score >= MIN_STRONG_SCORE ? 'strong' : 'possible', reasons };
}
