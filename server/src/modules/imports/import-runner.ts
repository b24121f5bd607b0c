import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { runInBulkTransaction, runInTransaction } from '../../db/connection.ts';
import { updateRecord } from '../../db/records.ts';
import { getNow } from '../../lib/dates.ts';
import { batchSearchEntries } from '../search-index/search-entries.ts';
import { importSheet } from './import-sheet.ts';
import { createImportTally } from './import-tally.ts';
import type { ImportStatus } from './imports.schemas.ts';
import { imports, type Import } from './imports.tables.ts';
import { createRejectedRowsFile, getRejectedRowsKey } from './rejected-rows.ts';
import { withScratchDatabase, type ScratchDatabase } from './scratch-database.ts';
import { readSheet } from './sheets/read-sheet.ts';

/** Held in memory only, so an import that a restart interrupted reports 'failed'. */
const runningImportIdsByOrgId = new Map<string, string>();

export function getImportStatus(
  record: Pick<Import, 'id' | 'orgId' | 'startedAt' | 'completedAt'>,
): ImportStatus {
  if (record.completedAt) return 'completed';
  if (runningImportIdsByOrgId.get(record.orgId) === record.id) return 'running';
  return record.startedAt ? 'failed' : 'preview';
}

export function hasRunningImport(context: OrgContext): boolean {
  return runningImportIdsByOrgId.has(context.orgId);
}

async function writeRecords(context: OrgContext, record: Import, scratch: ScratchDatabase): Promise<void> {
  const sheet = await readSheet(context.fileStore.getPath(record.sourceKey));
  const rejectedRowsFile = createRejectedRowsFile(scratch, sheet.headers);
  const tally = createImportTally(rejectedRowsFile.addRow);

  function runSlice(processSlice: () => void): void {
    runInBulkTransaction(context.db, () => {
      batchSearchEntries(context.db, processSlice);
      context.db
        .update(imports)
        .set(tally.rowCounts)
        .where(and(eq(imports.id, record.id), eq(imports.orgId, context.orgId)))
        .run();
    });
  }

  await importSheet({ context, sheet, mapping: record.mapping, tally, scratch, isDryRun: false, runSlice });
  if (tally.rowCounts.rejectedRowCount > 0)
    await context.fileStore.write(getRejectedRowsKey(record), rejectedRowsFile.readChunks());
  runInTransaction(context.db, () =>
    updateRecord(context, imports, record.id, { ...tally.rowCounts, completedAt: getNow(context) }),
  );
}

/** Imports the file of `record` in the background, in one short transaction per slice. */
export function startImport(context: OrgContext, record: Import): void {
  runningImportIdsByOrgId.set(context.orgId, record.id);
  withScratchDatabase((scratch) => writeRecords(context, record, scratch))
    .finally(() => runningImportIdsByOrgId.delete(context.orgId))
    .then(() => context.fileStore.remove(record.sourceKey))
    .catch((error: unknown) => context.logger.error({ err: error, importId: record.id }, 'Import failed'));
}
