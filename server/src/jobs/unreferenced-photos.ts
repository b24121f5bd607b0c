import { minutesInDay } from 'date-fns/constants';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../context.ts';
import { runInTransaction } from '../db/connection.ts';
import { addMinutes, getNow } from '../lib/dates.ts';
import { animals } from '../modules/animals/animals.tables.ts';
import { deleteFileRow } from '../modules/files/file-changes.ts';
import { removeFileContent } from '../modules/files/file-content.ts';
import { files } from '../modules/files/files.tables.ts';
import { lostReports } from '../modules/lost-reports/lost-reports.tables.ts';
import { outboxMessages } from '../modules/messages/messages.tables.ts';
import { organisations } from '../modules/organisations/organisations.tables.ts';

/** Longer than the lifetime of an idempotency key and of a device's cache, both of which can hold a photo's key. */
const GRACE_PERIOD_DAYS = 30;

function selectReferencedKeys({ orgId }: OrgContext): SQL {
  return sql`
    select value from ${animals}, json_each(${animals.photoKeys}) where ${animals.orgId} = ${orgId}
    union all
    select value from ${lostReports}, json_each(${lostReports.photoKeys}) where ${lostReports.orgId} = ${orgId}
    union all
    select ${organisations.logoKey} from ${organisations}
    where ${organisations.id} = ${orgId} and ${organisations.logoKey} is not null
    union all
    select value ->> 'key' from ${outboxMessages}, json_each(${outboxMessages.content}, '$.attachments')
    where ${outboxMessages.orgId} = ${orgId} and ${outboxMessages.status} in ('pending', 'failed')
      and value ->> 'type' = 'file'`;
}

/** Returns the photos that nothing refers to, and starts the grace period of those that had none. */
function markUnreferencedPhotos(context: OrgContext) {
  return context.db
    .update(files)
    .set({ unreferencedSince: sql`coalesce(${files.unreferencedSince}, ${getNow(context)})` })
    .where(
      and(
        eq(files.orgId, context.orgId),
        eq(files.kind, 'photo'),
        sql`${files.key} not in (${selectReferencedKeys(context)})`,
      ),
    )
    .returning({ id: files.id, key: files.key, unreferencedSince: sql<string>`${files.unreferencedSince}` })
    .all();
}

/** Deletes each photo that no record or unsent message has referred to for `GRACE_PERIOD_DAYS`. */
export async function deleteUnreferencedPhotos(context: OrgContext): Promise<void> {
  const cutoff = addMinutes(getNow(context), -GRACE_PERIOD_DAYS * minutesInDay);
  const deletedPhotos = runInTransaction(context.db, () => {
    const expiredPhotos = markUnreferencedPhotos(context).filter(
      (photo) => photo.unreferencedSince <= cutoff,
    );
    for (const { id } of expiredPhotos) deleteFileRow(context, id);
    return expiredPhotos;
  });
  // Content is removed after the commit, so neither a crash nor a backup finds a row without its content.
  for (const { key } of deletedPhotos) await removeFileContent(context, key);
}
