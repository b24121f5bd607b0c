import { and, eq, inArray, ne } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord, insertRecord, updateRecord, type RecordValues } from '../../db/records.ts';
import { BusinessRuleError, ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import type { Download } from '../../http/route.ts';
import { animals } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';
import { hasPermission, ROLE_PERMISSIONS, type Permission } from '../users/permissions.ts';
import { getThumbnailKey, type FileContent } from './file-content.ts';
import type { FileOwner, FileVariant, ListFilesQuery } from './files.schemas.ts';
import { files, type StoredFile } from './files.tables.ts';

type FileAttributes = Omit<RecordValues<typeof files>, keyof FileContent | 'uploadedById'>;

/** Creates the row for content that `writeFileContent` has stored. */
export function insertFile(
  context: OrgContext,
  content: FileContent,
  attributes: FileAttributes,
): StoredFile {
  if (attributes.animalId) getRecord(context, animals, attributes.animalId);
  if (attributes.personId) getRecord(context, people, attributes.personId);
  return insertRecord(context, files, { ...content, ...attributes, uploadedById: context.userId });
}

export function createAttachment(context: OrgContext, content: FileContent, owner: FileOwner): StoredFile {
  return insertFile(context, content, { ...owner, kind: 'attachment', readPermission: 'files:readStaff' });
}

export function getReadableFile(context: RequestContext, key: string): StoredFile {
  const file = context.db
    .select()
    .from(files)
    .where(and(eq(files.key, key), eq(files.orgId, context.orgId)))
    .get();
  if (!file) throw new NotFoundError();
  if (!hasPermission(context, file.readPermission)) throw new ForbiddenError();
  return file;
}

/** Makes the uploaded image `key` the photo of a record, readable by everyone with `readPermission`. */
export function claimPhoto(
  context: RequestContext,
  key: string,
  { readPermission, animalId = null }: { readPermission: Permission; animalId?: string | null },
): void {
  const file = getReadableFile(context, key);
  if (!file.isImage) throw new BusinessRuleError('not_an_image', `${file.name} is not a photo.`);
  const hasOtherOwner = file.personId !== null || (file.animalId !== null && file.animalId !== animalId);
  const hasOtherAudience =
    file.readPermission !== 'files:readStaff' && file.readPermission !== readPermission;
  if (hasOtherOwner || hasOtherAudience) {
    throw new BusinessRuleError('file_in_use', `${file.name} belongs to another record.`);
  }
  updateRecord(context, files, file.id, { kind: 'photo', readPermission, animalId });
}

export function listFiles(context: RequestContext, query: ListFilesQuery) {
  const keyset = createKeyset(query, 'desc', [files.createdAt, files.id]);
  const rows = context.db
    .select({ file: files, cursor: keyset.cursor })
    .from(files)
    .where(
      and(
        eq(files.orgId, context.orgId),
        ne(files.kind, 'photo'),
        inArray(files.readPermission, ROLE_PERMISSIONS[context.user.role]),
        query.animalId ? eq(files.animalId, query.animalId) : undefined,
        query.personId ? eq(files.personId, query.personId) : undefined,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.file);
}

export function downloadFile(context: RequestContext, key: string, variant: FileVariant): Download {
  const file = getReadableFile(context, key);
  const isThumbnail = variant === 'thumbnail';
  if (isThumbnail && !file.isImage) throw new NotFoundError();
  return {
    fileName: file.name,
    contentType: isThumbnail ? 'image/jpeg' : file.contentType,
    content: { filePath: context.fileStore.getPath(isThumbnail ? getThumbnailKey(key) : key) },
    isInline: file.isImage,
    isImmutable: file.kind === 'photo',
  };
}
