import { normaliseText } from '../../../lib/text.ts';
import { hasOutcomeColumn, listFields, type ImportField, type RecordType } from './import-fields.ts';
import { HEADER_SYNONYMS, splitSynonyms } from './synonyms.ts';

interface HeaderMatch {
  field: ImportField;
  partIndex: number;
  /** The header's index in its synonym list. The lowest wins. */
  rank: number;
}

function toHeaderKey(header: string): string {
  return normaliseText(header.replaceAll('#', ' number').replaceAll('_', ' '))
    .replace(/ (no|num|nr)$/, ' number')
    .replaceAll(' ', '')
    .replace('colour', 'color')
    .replace(/datetime$/, 'date');
}

function indexHeaders(recordType: RecordType): Map<string, HeaderMatch> {
  const partsByField: Partial<Record<ImportField, string[]>> = HEADER_SYNONYMS[recordType];
  return new Map(
    listFields(recordType).flatMap((field) =>
      (partsByField[field] ?? []).flatMap((part, partIndex) =>
        splitSynonyms(part).map((header, rank) => [toHeaderKey(header), { field, partIndex, rank }] as const),
      ),
    ),
  );
}

const HEADER_INDEXES = {
  animals: indexHeaders('animals'),
  outcomes: indexHeaders('outcomes'),
  people: indexHeaders('people'),
};

export function matchHeader(recordType: RecordType, header: string): HeaderMatch | undefined {
  return HEADER_INDEXES[recordType].get(toHeaderKey(header));
}

/** Returns the field for each of `headers`, or null for a column that is not imported. */
export function proposeColumns(recordType: RecordType, headers: string[]): (ImportField | null)[] {
  const matches = headers.map((header) => matchHeader(recordType, header));
  const distinctMatches = [...new Set(matches)].filter((match) => match !== undefined);
  return matches.map((match, index) => {
    if (!match || matches.indexOf(match) !== index) return null;
    const isOutranked = distinctMatches.some(
      ({ field, partIndex, rank }) =>
        field === match.field && partIndex === match.partIndex && rank < match.rank,
    );
    return isOutranked ? null : match.field;
  });
}

function countFields(recordType: RecordType, headers: string[]): number {
  // `sourceAddress` matches plain address headers, which are no evidence of an animal file.
  return new Set(proposeColumns(recordType, headers).filter((field) => field && field !== 'sourceAddress'))
    .size;
}

export function countRecognisedHeaders(headers: string[]): number {
  return Math.max(countFields('animals', headers), countFields('people', headers));
}

export function detectRecordType(headers: string[]): RecordType {
  if (countFields('people', headers) >= Math.max(1, countFields('animals', headers))) return 'people';
  const columns = proposeColumns('animals', headers);
  const hasIntakeColumn = columns.includes('intakeDate') || columns.includes('intakeType');
  return !hasIntakeColumn && hasOutcomeColumn(columns) && columns.includes('externalId')
    ? 'outcomes'
    : 'animals';
}
