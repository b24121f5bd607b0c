import { z } from 'zod';
import { recordFields, requiredText, versionFields } from '../../http/schemas.ts';
import { FOLDER_AUDIENCES } from './files.tables.ts';

const folderAudienceSchema = z.enum(FOLDER_AUDIENCES).meta({ id: 'FolderAudience' });

export const folderSchema = z
  .object({ ...recordFields, name: z.string(), audience: folderAudienceSchema, fileCount: z.int() })
  .meta({ id: 'Folder' });

export const createFolderSchema = z.object({ name: requiredText(80), audience: folderAudienceSchema });
export const updateFolderSchema = createFolderSchema.partial().extend(versionFields);

export type CreateFolderInput = z.output<typeof createFolderSchema>;
export type UpdateFolderInput = z.output<typeof updateFolderSchema>;
