import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, deleteRecord, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { sumBy } from '../../lib/sum.ts';
import { toSortKey } from '../../lib/text.ts';
import { assertPermission, hasPermission, type Permission } from '../users/permissions.ts';
import { files, FOLDER_AUDIENCES, folders, type Folder } from './files.tables.ts';
import type { CreateFolderInput, UpdateFolderInput } from './folders.schemas.ts';

export const AUDIENCE_PERMISSIONS: Record<Folder['audience'], Permission> = {
  staff: 'files:readStaff',
  everyone: 'files:read',
};

function assertNameIsAvailable(context: OrgContext, sortKey: string): void {
  const existingFolder = context.db
    .select({ id: folders.id })
    .from(folders)
    .where(and(eq(folders.orgId, context.orgId), eq(folders.sortKey, sortKey)))
    .get();
  if (existingFolder) throw new ValidationError({ name: 'There is already a folder with this name' });
}

function isReadableFolder(context: RequestContext): SQL | undefined {
  const audiences = FOLDER_AUDIENCES.filter((audience) =>
    hasPermission(context, AUDIENCE_PERMISSIONS[audience]),
  );
  return and(eq(folders.orgId, context.orgId), inArray(folders.audience, audiences));
}

/** Counts the files in the folders that the user may read. */
export function countSharedFiles(context: RequestContext): number {
  const rows = context.db
    .select({ fileCount: folders.fileCount })
    .from(folders)
    .where(isReadableFolder(context))
    .all();
  return sumBy(rows, (row) => row.fileCount);
}

export function listFolders(context: RequestContext, query: PageQuery) {
  const keyset = createKeyset(query, 'asc', [folders.sortKey, folders.id]);
  const rows = context.db
    .select({ folder: folders, cursor: keyset.cursor })
    .from(folders)
    .where(and(isReadableFolder(context), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.folder);
}

export function getFolder(context: RequestContext, id: string) {
  const folder = getRecord(context, folders, id);
  assertPermission(context, AUDIENCE_PERMISSIONS[folder.audience]);
  return folder;
}

export function createFolder(context: OrgContext, input: CreateFolderInput) {
  const sortKey = toSortKey(input.name);
  assertNameIsAvailable(context, sortKey);
  return insertRecord(context, folders, { ...input, sortKey });
}

export function updateFolder(
  context: RequestContext,
  id: string,
  { updatedAt, ...changes }: UpdateFolderInput,
) {
  const previous = getRecord(context, folders, id);
  assertNotStale(previous, updatedAt);
  const sortKey = toSortKey(changes.name ?? previous.name);
  if (sortKey !== previous.sortKey) assertNameIsAvailable(context, sortKey);
  const { audience } = updateRecord(context, folders, id, { ...changes, sortKey });
  if (audience !== previous.audience) {
    context.db
      .update(files)
      .set({ readPermission: AUDIENCE_PERMISSIONS[audience] })
      .where(and(eq(files.orgId, context.orgId), eq(files.folderId, id)))
      .run();
  }
  return getFolder(context, id);
}

export function deleteFolder(context: RequestContext, id: string): void {
  if (getFolder(context, id).fileCount > 0) {
    throw new BusinessRuleError('folder_not_empty', 'Move or delete the files in this folder first.');
  }
  deleteRecord(context, folders, id);
}
