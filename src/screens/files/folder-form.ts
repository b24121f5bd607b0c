import { z } from 'zod';
import { requiredTextSchema } from '@/lib/form-schemas';
import type { Folder, FolderAudience } from '@/services/api';

export const folderFormSchema = z.object({ name: requiredTextSchema, audience: z.custom<FolderAudience>() });

export function toFolderFormValues(folder?: Folder): z.input<typeof folderFormSchema> {
  return { name: folder?.name ?? '', audience: folder?.audience ?? 'staff' };
}
