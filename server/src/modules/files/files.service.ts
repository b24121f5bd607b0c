import { and, eq, inArray, sql } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord, insertRecord, updateRecord, type RecordValues } from '../../db/records.ts';
import { BusinessRuleError, ForbiddenError, NotFoundError, ValidationError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import type { Download } from '../../http/route.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { cases } from '../cases/cases.tables.ts';
import { people } from '../people/people.tables.ts';
import { indexRecord, matchesOrganisation, planSearch } from '../search-index/search-index.service.ts';
import { assertPermission, hasPermission, ROLE_PERMISSIONS, type Permission } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { getThumbnailKey, type FileContent } from './file-content.ts';
import type { FileOwner, FileVariant, ListFilesQuery, UploadFileInput } from './files.schemas.ts';
import { files, folders, type StoredFile } from './files.tables.ts';
import { AUDIENCE_PERMISSIONS } from './folders.service.ts';

type FileAttributes = Omit<RecordValues<typeof files>, keyof FileContent | 'uploadedById'>;

/** Creates the row for content that `writeFileContent` has stored. */
export function insertFile(
  context: OrgContext,
  content: FileContent,
  attributes: FileAttributes,
): StoredFile {
  if (attributes.animalId) getRecord(context, animals, attributes.animalId);
  if (attributes.personId) getRecord(context, people, attributes.personId);
  if (attributes.caseId) getRecord(context, cases, attributes.caseId);
  const file = insertRecord(context, files, { ...content, ...attributes, uploadedById: context.userId });
  if (file.kind !== 'photo') indexRecord(context, files, file.id, [file.name]);
  return file;
}

export function getFolderPermission(context: OrgContext, folderId: string): Permission {
  return AUDIENCE_PERMISSIONS[getRecord(context, folders, folderId).audience];
}

/** A file that belongs to a record keeps that record's audience, so it cannot take a folder's. */
export function isFileMovable(file: StoredFile): boolean {
  return (
    file.kind === 'attachment' &&
    file.animalId === null &&
    file.personId === null &&
    Object.values(AUDIENCE_PERMISSIONS).includes(file.readPermission)
  );
}

export function createAttachment(context: OrgContext, content: FileContent, owner: FileOwner): StoredFile {
  if (owner.folderId && (owner.animalId || owner.personId)) {
    throw new ValidationError({ folderId: 'Choose a folder or a record, not both' });
  }
  const readPermission = owner.folderId ? getFolderPermission(context, owner.folderId) : 'files:readStaff';
  return insertFile(context, content, { ...owner, kind: 'attachment', readPermission });
}

/** Creates a file that only users with `cases:read` can list, download or change. */
export function createCaseAttachment(
  context: RequestContext,
  content: FileContent,
  owner: FileOwner,
): StoredFile {
  assertPermission(context, 'cases:write');
  if (owner.folderId) throw new ValidationError({ folderId: 'Choose a folder or a case, not both' });
  return insertFile(context, content, { ...owner, kind: 'attachment', readPermission: 'cases:read' });
}

function assertIsImage({ isImage, name }: FileContent): void {
  if (!isImage) throw new BusinessRuleError('not_an_image', `${name} is not a photo.`);
}

export function createUploadedFile(
  context: RequestContext,
  content: FileContent,
  { kind, ...owner }: UploadFileInput,
): StoredFile {
  if (kind !== 'photo') {
    return owner.caseId
      ? createCaseAttachment(context, content, owner)
      : createAttachment(context, content, owner);
  }
  assertIsImage(content);
  if (Object.values(owner).some(Boolean)) {
    throw new ValidationError({ kind: 'Upload a photo without a folder or a record' });
  }
  return insertFile(context, content, { kind, readPermission: 'files:readStaff' });
}

export function findFile(context: OrgContext, key: string): StoredFile | undefined {
  return context.db
    .select()
    .from(files)
    .where(and(eq(files.key, key), eq(files.orgId, context.orgId)))
    .get();
}

export function getReadableFile(context: RequestContext, key: string): StoredFile {
  const file = findFile(context, key);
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
  assertIsImage(file);
  const hasOtherOwner =
    file.personId !== null ||
    file.folderId !== null ||
    (file.animalId !== null && file.animalId !== animalId);
  const hasOtherAudience =
    file.readPermission !== 'files:readStaff' && file.readPermission !== readPermission;
  if (hasOtherOwner || hasOtherAudience) {
    throw new BusinessRuleError('file_in_use', `${file.name} belongs to another record.`);
  }
  updateRecord(context, files, file.id, { kind: 'photo', readPermission, animalId, unreferencedSince: null });
}

export function listFiles(context: RequestContext, query: ListFilesQuery) {
  const keyset = createKeyset(query, 'desc', [files.createdAt, files.id]);
  const search = planSearch(context, files, query.search);
  const rows = context.db
    .select({
      file: files,
      ownerName: sql<
        string | null
      >`coalesce(${folders.name}, ${animalReferenceColumns.displayName}, ${people.name}, ${cases.number})`,
      uploadedByName: users.name,
      cursor: keyset.cursor,
    })
    .from(files)
    .leftJoin(folders, eq(folders.id, files.folderId))
    .leftJoin(animals, eq(animals.id, files.animalId))
    .leftJoin(people, eq(people.id, files.personId))
    .leftJoin(cases, eq(cases.id, files.caseId))
    .leftJoin(users, eq(users.id, files.uploadedById))
    .where(
      and(
        matchesOrganisation(context, files, search.isSelective),
        sql`${files.kind} <> 'photo'`,
        inArray(files.readPermission, ROLE_PERMISSIONS[context.user.role]),
        query.animalId ? eq(files.animalId, query.animalId) : undefined,
        query.personId ? eq(files.personId, query.personId) : undefined,
        query.caseId ? eq(files.caseId, query.caseId) : undefined,
        query.folderId ? eq(files.folderId, query.folderId) : undefined,
        search.condition,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ file, ownerName, uploadedByName }) => ({
    ...file,
    ownerName,
    uploadedByName,
    isEditable: file.kind === 'attachment',
    isMovable: isFileMovable(file),
  }));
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
