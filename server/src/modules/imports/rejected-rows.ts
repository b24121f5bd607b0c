import path from 'node:path';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Download } from '../../http/route.ts';
import { BYTE_ORDER_MARK, CSV_CONTENT_TYPE, formatCsvRows } from '../../lib/csv.ts';
import type { RejectedRow } from './import-tally.ts';
import { imports, type Import } from './imports.tables.ts';
import { processInSlices } from './slices.ts';

export function getRejectedRowsKey({ sourceKey }: Pick<Import, 'sourceKey'>): string {
  return `${sourceKey}-rejected`;
}

/** Stores `rows` with their original columns, so that the file can be corrected and imported. */
export async function writeRejectedRows(
  context: OrgContext,
  record: Import,
  headers: string[],
  rows: RejectedRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const lines = [BYTE_ORDER_MARK, formatCsvRows([['Line', 'Rejection reason', ...headers]])];
  await processInSlices(
    rows.toSorted((first, second) => first.lineNumber - second.lineNumber),
    ({ lineNumber, reason, cells }) => lines.push(formatCsvRows([[lineNumber, reason, ...cells]])),
  );
  await context.fileStore.write(getRejectedRowsKey(record), Buffer.from(lines.join('')));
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
