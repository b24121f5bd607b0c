import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import type { UploadedFile } from '../../http/route.ts';
import { getNow } from '../../lib/dates.ts';
import { getImportStatus, hasRunningImport, startImport } from './import-runner.ts';
import { analyseFile, type FileAnalysis } from './import-sheet.ts';
import type { ImportMapping, MappingInput } from './imports.schemas.ts';
import { imports, type Import } from './imports.tables.ts';
import { listChoiceFields, listFields, listTargets, REQUIRED_FIELDS } from './mapping/import-fields.ts';
import { convertUpload } from './sheets/convert-upload.ts';

const MAX_FILE_NAME_LENGTH = 200;

function toImportDetail(record: Import) {
  const { recordType } = record.mapping;
  return {
    ...record,
    status: getImportStatus(record),
    options: {
      fields: listFields(recordType),
      requiredField: REQUIRED_FIELDS[recordType],
      choices: listChoiceFields(recordType).map((field) => ({ field, targets: listTargets(field) })),
    },
  };
}

/** Returns an import that is in preview or has failed. */
function getPendingImport(context: OrgContext, id: string): Import {
  const record = getRecord(context, imports, id);
  const status = getImportStatus(record);
  if (status === 'running')
    throw new BusinessRuleError('invalid_transition', 'This import is already running.');
  if (status === 'completed')
    throw new BusinessRuleError('invalid_transition', 'This import has already finished.');
  return record;
}

function mergeMapping(mapping: ImportMapping, changes: MappingInput): MappingInput {
  if (changes.recordType && changes.recordType !== mapping.recordType) return changes;
  return { ...mapping, ...changes, values: [...mapping.values, ...(changes.values ?? [])] };
}

export function getImport(context: OrgContext, id: string) {
  return toImportDetail(getRecord(context, imports, id));
}

export function listImports(context: OrgContext, query: PageQuery) {
  const { mapping, preview, ...summaryColumns } = getTableColumns(imports);
  const keyset = createKeyset(query, 'desc', [imports.createdAt, imports.id]);
  const rows = context.db
    .select({ ...summaryColumns, cursor: keyset.cursor })
    .from(imports)
    .where(and(eq(imports.orgId, context.orgId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => ({ ...row, status: getImportStatus(row) }));
}

async function writeSourceFile(context: OrgContext, file: UploadedFile) {
  const { content, sheetName } = await convertUpload(file.content);
  const sourceKey = `import-${randomUUID()}`;
  await context.fileStore.write(sourceKey, content);
  return { sourceKey, sheetName };
}

export async function storeUpload(context: OrgContext, file: UploadedFile) {
  const source = await writeSourceFile(context, file);
  try {
    const analysis = await analyseFile(context, source);
    return { ...analysis, sourceKey: source.sourceKey, fileName: file.name.slice(-MAX_FILE_NAME_LENGTH) };
  } catch (error) {
    await context.fileStore.remove(source.sourceKey);
    throw error;
  }
}

export function createImport(context: OrgContext, upload: Awaited<ReturnType<typeof storeUpload>>) {
  return toImportDetail(insertRecord(context, imports, upload));
}

/** Analyses the import's file again with `changes` applied to its mapping. Returns undefined without `changes`. */
export async function reanalyseImport(
  context: OrgContext,
  id: string,
  changes: MappingInput | undefined,
): Promise<FileAnalysis | undefined> {
  const { sourceKey, mapping, preview } = getPendingImport(context, id);
  return (
    changes &&
    analyseFile(context, { sourceKey, sheetName: preview.sheetName }, mergeMapping(mapping, changes))
  );
}

export function saveAnalysis(context: OrgContext, id: string, analysis: FileAnalysis | undefined) {
  getPendingImport(context, id);
  return toImportDetail(updateRecord(context, imports, id, analysis ?? {}));
}

export function commitImport(context: OrgContext, id: string, analysis: FileAnalysis | undefined) {
  const { mapping, preview } = saveAnalysis(context, id, analysis);
  if (preview.ambiguousDate && !mapping.dateOrder) {
    throw new BusinessRuleError(
      'date_order_required',
      `Choose whether the day or the month comes first in ${preview.ambiguousDate.text}.`,
    );
  }
  if (hasRunningImport(context)) {
    throw new BusinessRuleError(
      'import_in_progress',
      'Another import is running. Start this one when it has finished.',
    );
  }
  const record = updateRecord(context, imports, id, {
    startedAt: getNow(context),
    importedRowCount: 0,
    duplicateRowCount: 0,
    rejectedRowCount: 0,
  });
  startImport(context, record);
  return toImportDetail(record);
}

/** Removes a pending import and its file. Records that a failed run has written are kept. */
export function discardImport(context: OrgContext, id: string): void {
  const { sourceKey } = getPendingImport(context, id);
  deleteRecord(context, imports, id);
  context.fileStore
    .remove(sourceKey)
    .catch((error: unknown) => context.logger.error({ err: error, sourceKey }, 'File removal failed'));
}
