import { and, eq, inArray } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { insertRow } from '../../db/insert-row.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { ROLE_PERMISSIONS } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { animals } from './animals.tables.ts';
import { timelineEntries, type TimelineEntry } from './timeline.tables.ts';

export type TimelineEntryInput = Pick<TimelineEntry, 'animalId' | 'kind' | 'title' | 'readPermission'> &
  Partial<Pick<TimelineEntry, 'detail' | 'date' | 'link'>>;

/** Appends an entry that only users with `entry.readPermission` receive. `date` defaults to today. */
export function addTimelineEntry(context: OrgContext, entry: TimelineEntryInput): void {
  insertRow(context.db, timelineEntries, {
    ...entry,
    detail: entry.detail ?? '',
    date: entry.date ?? getToday(context),
    orgId: context.orgId,
    userId: context.userId,
    createdAt: getNow(context),
  });
}

export function listTimelineEntries(context: RequestContext, animalId: string, query: PageQuery) {
  getRecord(context, animals, animalId);
  const keyset = createKeyset(query, 'desc', [timelineEntries.date, timelineEntries.id]);
  const rows = context.db
    .select({ entry: timelineEntries, userName: users.name, cursor: keyset.cursor })
    .from(timelineEntries)
    .leftJoin(users, eq(users.id, timelineEntries.userId))
    .where(
      and(
        eq(timelineEntries.animalId, animalId),
        eq(timelineEntries.orgId, context.orgId),
        inArray(timelineEntries.readPermission, ROLE_PERMISSIONS[context.user.role]),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ entry, userName }) => ({ ...entry, id: String(entry.id), userName }));
}
