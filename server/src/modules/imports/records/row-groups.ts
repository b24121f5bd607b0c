import { getToday } from '../../../lib/dates.ts';
import type { ValidRow } from '../import-tally.ts';
import { createRowParserFactory, RowRejection, type RowParser } from '../rows/row-parser.ts';
import { createRowSorter, type RowKeys, type RowPosition } from '../rows/row-sorter.ts';
import { withScratchDatabase } from '../scratch-database.ts';
import type { SheetRow } from '../sheets/stream-rows.ts';
import { processInSlices } from '../slices.ts';
import type { ImportRun } from './import-run.ts';

/** More rows than this under one ID mean that the wrong column is mapped to the ID. */
const MAX_ROWS_PER_ANIMAL = 200;

interface RowImporter<Value> {
  parseRow(parser: RowParser): Value;
  getKeys(value: Value): RowKeys;
  importRow(row: ValidRow<Value>, position: RowPosition): void;
}

function assertRowShape(headers: string[], { cells }: SheetRow): void {
  const surplusCell = cells.slice(headers.length).find(Boolean);
  if (surplusCell) throw new RowRejection('The row has more cells than there are columns', surplusCell);
  if (headers.every((header, index) => header === cells[index]))
    throw new RowRejection('The row repeats the column names');
}

/** Rejects the sheet's invalid rows, and passes the others to `importRow` in the order of their keys. */
export function importSortedRows<Value>(
  { context, sheet, mapping, tally, runSlice }: ImportRun,
  { parseRow, getKeys, importRow }: RowImporter<Value>,
): Promise<void> {
  const createRowParser = createRowParserFactory(sheet.headers, mapping, getToday(context));

  function toValidRow(source: SheetRow): ValidRow<Value> {
    assertRowShape(sheet.headers, source);
    const parser = createRowParser(source);
    return { source, value: parseRow(parser), notes: parser.notes };
  }

  // The sorter has a database of its own, because a connection refuses writes while it iterates.
  return withScratchDatabase(async (scratch) => {
    const sorter = createRowSorter<Value>(scratch);
    await sheet.forEachRow((row) => {
      try {
        const validRow = toValidRow(row);
        sorter.addRow(validRow, getKeys(validRow.value));
      } catch (error) {
        if (!(error instanceof RowRejection)) throw error;
        tally.countRejected(row, error);
      }
    });
    await processInSlices(sorter.iterateRows(), ({ row, position }) => importRow(row, position), runSlice);
  });
}

/** Returns an `importRow` that passes all rows of one animal ID to `importAnimalRows` together, and so in one slice. */
export function collectAnimalRows<Value>(
  { tally }: ImportRun,
  importAnimalRows: (externalId: string, rows: ValidRow<Value>[]) => void,
): RowImporter<Value>['importRow'] {
  const rows: ValidRow<Value>[] = [];
  return (row, { groupKey, groupSize }) => {
    if (groupSize > MAX_ROWS_PER_ANIMAL) {
      const message = `More than ${MAX_ROWS_PER_ANIMAL} rows have this animal ID`;
      tally.countRejected(row.source, { message, value: groupKey });
    } else if (rows.push(row) === groupSize) {
      importAnimalRows(groupKey, rows.splice(0));
    }
  };
}
