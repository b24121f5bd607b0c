import { desc, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { addMinutes, getNow } from '../../lib/dates.ts';
import type { BackupStatus } from './backups.schemas.ts';
import { backupRuns } from './backups.tables.ts';

const RECENT_RUN_COUNT = 14;
/** One day, plus time for the nightly run's retries. */
const OVERDUE_AFTER_MINUTES = 27 * 60;

export function getBackupStatus(context: OrgContext): BackupStatus {
  const selectRuns = () => context.db.select().from(backupRuns).orderBy(desc(backupRuns.id));
  const lastSuccess = selectRuns().where(eq(backupRuns.status, 'ok')).get();
  const unprotectedSince = lastSuccess?.startedAt ?? context.organisation.createdAt;
  return {
    lastSucceededAt: lastSuccess?.startedAt ?? null,
    isOverdue: addMinutes(unprotectedSince, OVERDUE_AFTER_MINUTES) < getNow(context),
    retentionDays: lastSuccess?.retentionDays ?? null,
    recentRuns: selectRuns().limit(RECENT_RUN_COUNT).all(),
  };
}
