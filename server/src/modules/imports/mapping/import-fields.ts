import { normaliseText } from '../../../lib/text.ts';
import { HEADER_SYNONYMS, VALUE_SYNONYMS } from './synonyms.ts';

export type RecordType = keyof typeof HEADER_SYNONYMS;
export type ImportField = keyof typeof HEADER_SYNONYMS.animals | keyof typeof HEADER_SYNONYMS.people;

/** A field whose source values are mapped to a fixed set of targets. */
export type ChoiceField = keyof typeof VALUE_SYNONYMS;
export type ChoiceTarget<Field extends ChoiceField = ChoiceField> = Field extends ChoiceField
  ? keyof (typeof VALUE_SYNONYMS)[Field]
  : never;

export const RECORD_TYPES = Object.keys(HEADER_SYNONYMS) as RecordType[];
export const CHOICE_FIELDS = Object.keys(VALUE_SYNONYMS) as ChoiceField[];

/** The field without which no row of a record type can be imported. */
export const REQUIRED_FIELDS: Record<RecordType, ImportField> = {
  animals: 'intakeDate',
  outcomes: 'outcomeDate',
  people: 'name',
};
export const DATE_FIELDS: ImportField[] = ['intakeDate', 'outcomeDate', 'birthDate', 'deceasedDate'];

export function hasOutcomeColumn(columns: (ImportField | null)[]): boolean {
  return columns.includes('outcomeDate');
}

export function listFields(recordType: RecordType): ImportField[] {
  return Object.keys(HEADER_SYNONYMS[recordType]) as ImportField[];
}

export function listChoiceFields(recordType: RecordType): ChoiceField[] {
  return CHOICE_FIELDS.filter((field) => field in HEADER_SYNONYMS[recordType]);
}

export function listTargets(field: ChoiceField): ChoiceTarget[] {
  return Object.keys(VALUE_SYNONYMS[field]) as ChoiceTarget[];
}

/** Returns the form in which values are compared. Text without letters or digits stays distinct from an empty cell. */
export function toValueKey(text: string): string {
  return normaliseText(text.replace(/\.0$/, '')).replaceAll(' ', '') || text;
}
