import type { ImportMapping } from '../imports.schemas.ts';
import { createFieldReader } from '../mapping/field-reader.ts';
import type { ChoiceField, ChoiceTarget, ImportField } from '../mapping/import-fields.ts';
import { parseDate } from '../mapping/parse-date.ts';
import { createTargetResolver } from '../mapping/value-mapping.ts';
import { memoise } from '../../../lib/memoise.ts';
import type { SheetRow } from '../sheets/stream-rows.ts';

const MAX_NOTES_LENGTH = 10_000;

const CHOICE_LABELS: Record<ChoiceField, string> = {
  species: 'species',
  sex: 'sex',
  sterilised: 'spayed or neutered value',
  size: 'size',
  intakeType: 'intake type',
  outcomeType: 'outcome type',
  wasTransferredIn: 'transferred-in value',
  wasEuthanised: 'euthanised value',
  isInCare: 'in-care value',
  roles: 'role',
  isDoNotAdopt: 'do-not-adopt value',
};

/** A reason to reject a row, or a note about an imported one. `value` is the cell that caused it. */
export interface RowIssue {
  message: string;
  value: string;
}

export class RowRejection extends Error implements RowIssue {
  constructor(
    message: string,
    readonly value = '',
  ) {
    super(message);
  }
}

/** Detects a long number that a spreadsheet has rounded, such as 9.85E+14. */
export function isScientificNotation(text: string): boolean {
  return /^\d(?:[.,]\d+e\+?|e\+)\d+$/i.test(text);
}

/** Returns a function that gives typed access to one row. Its readers throw RowRejection or append to `notes`. */
export function createRowParserFactory(headers: string[], mapping: ImportMapping, today: string) {
  const reader = createFieldReader(mapping.recordType, headers, mapping.columns);
  const getDate = memoise((text: string) => parseDate(text, mapping.dateOrder));
  const resolveTarget = createTargetResolver(mapping.values);

  return function createRowParser(row: SheetRow) {
    const notes: RowIssue[] = [];

    function addNote(message: string, value: string): null {
      notes.push({ message, value });
      return null;
    }

    function truncateText(text: string, maxLength: number): string {
      if (text.length > maxLength) addNote('Text is too long, so it is shortened', text);
      return text.slice(0, maxLength);
    }

    function readChoices<Field extends ChoiceField>(field: Field): ChoiceTarget<Field>[] {
      return reader.listSourceValues(row, field).map((cell) => {
        const target = resolveTarget(field, cell);
        if (target === null)
          throw new RowRejection(`${cell.text ? 'Unknown' : 'No'} ${CHOICE_LABELS[field]}`, cell.text);
        return target;
      });
    }

    return {
      today,
      notes,
      addNote,
      readChoices,
      readChoice: <Field extends ChoiceField>(field: Field) => readChoices(field)[0],
      readRequiredChoice<Field extends ChoiceField>(field: Field): ChoiceTarget<Field> {
        const [target] = readChoices(field);
        if (target === undefined) throw new RowRejection(`No ${CHOICE_LABELS[field]}`);
        return target;
      },
      readCell: (field: ImportField) => reader.listCells(row, field)[0],
      readText: (field: ImportField) => reader.getText(row, field),
      /** Returns null when the cell is empty or not a date. */
      readDate: (field: ImportField) => getDate(reader.getText(row, field)),
      /** Joins all cells of `field` on one line. */
      readJoinedText(field: ImportField, separator: string, maxLength: number): string {
        const texts = reader.listCells(row, field).map(({ text }) => text.replace(/\s+/g, ' '));
        return truncateText(texts.join(separator), maxLength);
      },
      /** Returns one line per cell, labelled with its header unless the header is a generic one. */
      readNotes(field: ImportField): string {
        const lines = reader
          .listCells(row, field)
          .map(({ header, text }) =>
            field === 'description' || /notes?$|^comments$|^$/i.test(header) ? text : `${header}: ${text}`,
          );
        return truncateText(lines.join('\n'), MAX_NOTES_LENGTH);
      },
    };
  };
}

export type RowParser = ReturnType<ReturnType<typeof createRowParserFactory>>;
