import type { ImportIssue, RowCounts } from './imports.schemas.ts';
import type { RowIssue } from './rows/row-parser.ts';
import type { SheetRow } from './sheets/stream-rows.ts';

const MAX_VALUE_LENGTH = 60;

/** A row that has passed validation. `notes` are reported only if the row is imported. */
export interface ValidRow<Value> {
  source: SheetRow;
  value: Value;
  notes: RowIssue[];
}

export interface RejectedRow extends SheetRow {
  reason: string;
}

function countIssue(
  issues: Map<string, ImportIssue>,
  { message, value }: RowIssue,
  lineNumber: number,
): void {
  const previous = issues.get(message);
  const firstOccurrence =
    previous && previous.firstLineNumber < lineNumber
      ? previous
      : { message, firstLineNumber: lineNumber, firstValue: value.slice(0, MAX_VALUE_LENGTH) };
  issues.set(message, { ...firstOccurrence, rowCount: (previous?.rowCount ?? 0) + 1 });
}

function sortIssues(issues: Map<string, ImportIssue>): ImportIssue[] {
  return [...issues.values()].sort((first, second) => second.rowCount - first.rowCount);
}

/** Counts each row as imported, duplicate or rejected, and groups notes and rejections by message. */
export function createImportTally(onRejectedRow?: (row: RejectedRow) => void) {
  const rowCounts: RowCounts = { importedRowCount: 0, duplicateRowCount: 0, rejectedRowCount: 0 };
  const recordCounts = { newAnimalCount: 0, newPersonCount: 0, openStayCount: 0 };
  const notes = new Map<string, ImportIssue>();
  const rejections = new Map<string, ImportIssue>();

  return {
    rowCounts,
    recordCounts,
    countImported(row: ValidRow<unknown>): void {
      rowCounts.importedRowCount++;
      for (const note of row.notes) countIssue(notes, note, row.source.lineNumber);
    },
    countDuplicate(): void {
      rowCounts.duplicateRowCount++;
    },
    countRejected(row: SheetRow, issue: RowIssue): void {
      rowCounts.rejectedRowCount++;
      countIssue(rejections, issue, row.lineNumber);
      onRejectedRow?.({
        ...row,
        reason: issue.value ? `${issue.message}: ${issue.value.slice(0, MAX_VALUE_LENGTH)}` : issue.message,
      });
    },
    getSummary: () => ({
      ...rowCounts,
      ...recordCounts,
      notes: sortIssues(notes),
      rejections: sortIssues(rejections),
    }),
  };
}

export type ImportTally = ReturnType<typeof createImportTally>;
