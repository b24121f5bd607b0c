import path from 'node:path';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Download } from '../../http/route.ts';
import { BYTE_ORDER_MARK, CSV_CONTENT_TYPE, formatCsvRows } from '../../lib/csv.ts';
import type { RejectedRow } from './import-tally.ts';
import { imports, type Import } from './imports.tables.ts';
import type { ScratchDatabase } from './scratch-database.ts';

const LINES_PER_CHUNK = 500;

export function getRejectedRowsKey({ sourceKey }: Pick<Import, 'sourceKey'>): string {
  return `${sourceKey}-rejected`;
}

/** Collects rejected rows with their original columns, so that the file can be corrected and imported. */
export function createRejectedRowsFile(scratch: ScratchDatabase, headers: string[]) {
  scratch.exec('create table rejected_rows (line_number integer primary key, csv_line text)');
  const insertLine = scratch.prepare<[number, string]>('insert into rejected_rows values (?, ?)');
  const selectLines = scratch
    .prepare<[], string>('select csv_line from rejected_rows order by line_number')
    .pluck();

  return {
    addRow({ lineNumber, reason, cells }: RejectedRow): void {
      insertLine.run(lineNumber, formatCsvRows([[lineNumber, reason, ...cells]]));
    },
    *readChunks(): Generator<string> {
      const lines = [BYTE_ORDER_MARK + formatCsvRows([['Line', 'Rejection reason', ...headers]])];
      for (const line of selectLines.iterate()) {
        if (lines.push(line) === LINES_PER_CHUNK) yield lines.splice(0).join('');
      }
      yield lines.join('');
    },
  };
}

export function downloadRejectedRows(context: OrgContext, id: string): Download {
  const record = getRecord(context, imports, id);
  if (!record.completedAt || record.rejectedRowCount === 0) throw new NotFoundError();
  return {
    fileName: `${path.parse(record.fileName).name}-rejected.csv`,
    contentType: CSV_CONTENT_TYPE,
    content: { filePath: context.fileStore.getPath(getRejectedRowsKey(record)) },
  };
}
