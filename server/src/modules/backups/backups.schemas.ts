import { z } from 'zod';
import { BACKUP_STATUSES, BACKUP_TRIGGERS } from './backups.tables.ts';

// Sizes and error messages describe other organisations' data too, so they are only logged.
const backupRunSchema = z
  .object({
    id: z.int(),
    trigger: z.enum(BACKUP_TRIGGERS),
    status: z.enum(BACKUP_STATUSES),
    startedAt: z.string(),
  })
  .meta({ id: 'BackupRun' });

export const backupStatusSchema = z
  .object({
    lastSucceededAt: z.string().nullable(),
    isOverdue: z.boolean(),
    retentionDays: z.int().nullable(),
    recentRuns: z.array(backupRunSchema),
  })
  .meta({ id: 'BackupStatus' });

export type BackupStatus = z.output<typeof backupStatusSchema>;
