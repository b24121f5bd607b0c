import { eq } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, deleteRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { indexRecord } from '../search-index/search-index.service.ts';
import { searchEntries } from '../search-index/search-index.tables.ts';
import { removeFileContent } from './file-content.ts';
import type { UpdateFileInput } from './files.schemas.ts';
import { findFile, getFolderPermission, getReadableFile, isFileMovable } from './files.service.ts';
import { files, type StoredFile } from './files.tables.ts';

function getEditableFile(context: RequestContext, key: string): StoredFile {
  const file = getReadableFile(context, key);
  if (file.kind === 'contract') {
    throw new BusinessRuleError('contract_immutable', 'A signed contract cannot be changed or deleted.');
  }
  if (file.kind === 'photo') {
    throw new BusinessRuleError('file_in_use', 'Change this photo on the record that it belongs to.');
  }
  return file;
}

export function updateFile(
  context: RequestContext,
  key: string,
  { updatedAt, name, folderId }: UpdateFileInput,
): StoredFile {
  const previous = getEditableFile(context, key);
  assertNotStale(previous, updatedAt);
  const readPermission = folderId ? getFolderPermission(context, folderId) : undefined;
  if (folderId && !isFileMovable(previous)) {
    throw new BusinessRuleError('file_in_use', 'A file attached to a record cannot be moved to a folder.');
  }
  const file = updateRecord(context, files, previous.id, { name, folderId, readPermission });
  indexRecord(context, files, file.id, [file.name]);
  return file;
}

/** Leaves the file's content in the file store. Remove that once the transaction has committed. */
export function deleteFileRow(context: OrgContext, id: string): void {
  deleteRecord(context, files, id);
  context.db.delete(searchEntries).where(eq(searchEntries.recordId, id)).run();
}

export function deleteFile(context: RequestContext, key: string): void {
  deleteFileRow(context, getEditableFile(context, key).id);

  // Runs once the synchronous transaction has ended. After a rollback the row exists and keeps its content.
  queueMicrotask(async () => {
    try {
      if (!findFile(context, key)) await removeFileContent(context, key);
    } catch (error) {
      context.logger.error({ err: error, key }, 'Failed to remove the content of a deleted file');
    }
  });
}
