import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema, recordFields } from '../../http/schemas.ts';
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
  })
  .meta({ id: 'StoredFile' });

export const fileOwnerSchema = z.object({ animalId: idSchema.optional(), personId: idSchema.optional() });
export const listFilesQuerySchema = pageQuerySchema.extend(fileOwnerSchema.shape);
export const downloadFileQuerySchema = z.object({
  variant: z.enum(['original', 'thumbnail']).default('original'),
});

export type FileOwner = z.output<typeof fileOwnerSchema>;
export type ListFilesQuery = z.output<typeof listFilesQuerySchema>;
export type FileVariant = z.output<typeof downloadFileQuerySchema>['variant'];
