import Papa from 'papaparse';
import { normaliseText } from '../../lib/text.ts';
import type { AnimalSize, Sex } from '../../modules/animals/animal-enums.ts';
import {
  SITE_EXCLUSION_REASONS,
  type Listing,
  type SiteExclusionReason,
  type Vocabulary,
} from './listing-feed.ts';

// Values and syntax that both sites share.

export const LINE_BREAK = /\r\n|\r|\n/g;
export const SEX_CODES: Record<Sex, string> = { male: 'M', female: 'F', unknown: '' };
export const SIZE_CODES: Record<AnimalSize, string> = {
  small: 'S',
  medium: 'M',
  large: 'L',
  extra_large: 'XL',
};

/** Both sites list these farm animals under the type Bird. */
export const POULTRY_BREEDS = ['Chicken', 'Duck', 'Goose', 'Turkey'];

/** The age in years at which each group starts. */
interface AgeBoundaries {
  young: number;
  adult: number;
  senior: number;
}

export function getAgeGroup(ageYears: number | null, boundaries: AgeBoundaries): string {
  if (ageYears === null) return '';
  if (ageYears < boundaries.young) return 'Baby';
  if (ageYears < boundaries.adult) return 'Young';
  return ageYears < boundaries.senior ? 'Adult' : 'Senior';
}

/** Returns a function that yields the site's colour on an exact match only: a wrong colour can fail the import. */
export function createColourMatcher(vocabulary: Vocabulary): (listing: Listing) => string {
  const toColourKey = (species: string, colour: string) => `${species}:${normaliseText(colour)}`;
  const siteColours = new Map(
    Object.entries(vocabulary).flatMap(([species, colours]) =>
      colours.map((colour) => [toColourKey(species, colour), colour] as const),
    ),
  );
  return ({ species, colour }) => siteColours.get(toColourKey(species, colour)) ?? '';
}

export function selectReasons(
  conditions: Partial<Record<SiteExclusionReason, boolean>>,
): SiteExclusionReason[] {
  return SITE_EXCLUSION_REASONS.filter((reason) => conditions[reason]);
}

/** Serialises `rows` with every value quoted and on one line, and each record ending in LF. The header is unquoted. */
export function formatFeedCsv<Column extends string>(
  columns: readonly Column[],
  rows: Partial<Record<Column, string | null>>[],
  { hasHeaderRow }: { hasHeaderRow: boolean },
): string {
  const header = hasHeaderRow ? `${columns.join(',')}\n` : '';
  if (rows.length === 0) return header;
  const records = rows.map((row) => columns.map((column) => row[column]?.replace(LINE_BREAK, ' ') ?? ''));
  return `${header}${Papa.unparse(records, { quotes: true, newline: '\n' })}\n`;
}
