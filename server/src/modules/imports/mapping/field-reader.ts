import type { SheetRow } from '../sheets/stream-rows.ts';
import { matchHeader } from './column-mapping.ts';
import type { ChoiceField, ImportField, RecordType } from './import-fields.ts';

export const MAX_SOURCE_VALUE_LENGTH = 100;

interface Cell {
  header: string;
  text: string;
}

/** Reads the cells of a row by the fields that their columns are mapped to. */
export function createFieldReader(
  recordType: RecordType,
  headers: string[],
  columns: (ImportField | null)[],
) {
  const columnsByField = new Map<ImportField, { index: number; header: string }[]>();
  const columnsInReadingOrder = headers
    .map((header, index) => ({ header, index, partIndex: matchHeader(recordType, header)?.partIndex ?? 0 }))
    .sort((first, second) => first.partIndex - second.partIndex);
  for (const column of columnsInReadingOrder) {
    const field = columns[column.index];
    if (field) columnsByField.set(field, [...(columnsByField.get(field) ?? []), column]);
  }

  /** Returns the non-empty cells of `field`. */
  function listCells(row: SheetRow, field: ImportField): Cell[] {
    return (columnsByField.get(field) ?? [])
      .map(({ index, header }) => ({ header, text: row.cells[index] ?? '' }))
      .filter((cell) => cell.text !== '');
  }

  /** Returns the first non-empty cell of `field`, or ''. */
  function getText(row: SheetRow, field: ImportField): string {
    return listCells(row, field)[0]?.text ?? '';
  }

  function isChoiceRequired(row: SheetRow, field: ChoiceField): boolean {
    if (field === 'outcomeType') return getText(row, 'outcomeDate') !== '';
    if (field === 'wasEuthanised')
      return getText(row, 'deceasedDate') !== '' && getText(row, 'outcomeType') === '';
    return field === 'species' || field === 'intakeType';
  }

  /** Returns the values of `field` that need a target. An empty cell is such a value where the row needs an answer. */
  function listSourceValues(row: SheetRow, field: ChoiceField): Cell[] {
    const cells = listCells(row, field);
    if (cells.length === 0) return isChoiceRequired(row, field) ? [{ header: '', text: '' }] : [];
    const values =
      field === 'roles'
        ? cells.flatMap(({ header, text }) =>
            text.split(/[,;|\n"[\]]/).map((role) => ({ header, text: role })),
          )
        : cells.slice(0, 1);
    return values
      .map(({ header, text }) => ({ header, text: text.slice(0, MAX_SOURCE_VALUE_LENGTH).trim() }))
      .filter((value) => value.text !== '');
  }

  return { listCells, getText, listSourceValues };
}

export type FieldReader = ReturnType<typeof createFieldReader>;
