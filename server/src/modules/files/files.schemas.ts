import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { freeText, idSchema, recordFields, requiredText, versionFields } from '../../http/schemas.ts';
import { FILE_KINDS } from './files.tables.ts';

export const fileSchema = z
  .object({
    ...recordFields,
    key: z.string(),
    kind: z.enum(FILE_KINDS),
    name: z.string(),
    contentType: z.string(),
    size: z.int(),
    isImage: z.boolean(),
    animalId: z.string().nullable(),
    personId: z.string().nullable(),
    folderId: z.string().nullable(),
  })
  .meta({ id: 'StoredFile' });

export const fileListItemSchema = z
  .object({
    ...fileSchema.shape,
    /** The name of the folder, animal, person or case that holds the file. */
    ownerName: z.string().nullable(),
    uploadedByName: z.string().nullable(),
    isEditable: z.boolean(),
    isMovable: z.boolean(),
  })
  .meta({ id: 'FileListItem' });

const fileOwnerSchema = z.object({
  animalId: idSchema.optional(),
  personId: idSchema.optional(),
  caseId: idSchema.optional(),
  folderId: idSchema.optional(),
});

export const uploadFileSchema = fileOwnerSchema.extend({
  kind: z
    .enum(['attachment', 'photo'])
    .optional()
    .describe('A photo has no owner, is not listed, and is deleted once no record has used it for 30 days.'),
});

export const updateFileSchema = z.object({
  ...versionFields,
  name: requiredText(255).optional(),
  folderId: idSchema.optional(),
});

export const listFilesQuerySchema = pageQuerySchema.extend({
  ...fileOwnerSchema.shape,
  search: freeText().optional(),
});

export const downloadFileQuerySchema = z.object({
  variant: z.enum(['original', 'thumbnail']).default('original'),
});

export type FileOwner = z.output<typeof fileOwnerSchema>;
export type UploadFileInput = z.output<typeof uploadFileSchema>;
export type UpdateFileInput = z.output<typeof updateFileSchema>;
export type ListFilesQuery = z.output<typeof listFilesQuerySchema>;
export type FileVariant = z.output<typeof downloadFileQuerySchema>['variant'];
