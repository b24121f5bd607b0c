import { and, count, eq, inArray, type SQL } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { NotFoundError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getNow } from '../../lib/dates.ts';
import { ROLE_PERMISSIONS } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import type { ListNotificationsQuery } from './notifications.schemas.ts';
import { notifications, type Notification } from './notifications.tables.ts';

const isUnread = eq(notifications.isRead, false);

function isInInbox({ user }: RequestContext): SQL | undefined {
  return and(
    eq(notifications.userId, user.id),
    isInLargeList(notifications.readPermission, ROLE_PERMISSIONS[user.role]),
  );
}

/** Returns the number of rows that satisfy `condition`. */
function markRead(context: OrgContext, condition: SQL | undefined): number {
  const values = { isRead: true, updatedAt: getNow(context) };
  return context.db.update(notifications).set(values).where(condition).run().changes;
}

export function listNotifications(
  context: RequestContext,
  query: ListNotificationsQuery & { kinds?: Notification['kind'][] },
) {
  const keyset = createKeyset(query, 'desc', [notifications.createdAt, notifications.id]);
  const rows = context.db
    .select({ notification: notifications, cursor: keyset.cursor })
    .from(notifications)
    .where(
      and(
        isInInbox(context),
        query.isRead === undefined ? undefined : eq(notifications.isRead, query.isRead),
        query.kinds && inArray(notifications.kind, query.kinds),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.notification);
}

export function countUnreadNotifications(context: RequestContext): number {
  const row = context.db
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(isInInbox(context), isUnread))
    .get();
  return row?.unreadCount ?? 0;
}

export function markNotificationRead(context: RequestContext, id: string): void {
  const isOwnNotification = and(eq(notifications.id, id), eq(notifications.userId, context.userId));
  if (markRead(context, and(isOwnNotification, eq(notifications.orgId, context.orgId))) === 0)
    throw new NotFoundError();
}

export function markAllNotificationsRead(context: RequestContext): void {
  markRead(context, and(isInInbox(context), isUnread));
}

/** Marks every user's notifications with `replacementKeys` as read, once their subjects need no more attention. */
export function resolveNotifications(context: OrgContext, ...replacementKeys: string[]): void {
  if (replacementKeys.length === 0) return;
  const userIds = context.db.select({ id: users.id }).from(users).where(eq(users.orgId, context.orgId));
  markRead(
    context,
    and(
      inArray(notifications.userId, userIds),
      inArray(notifications.replacementKey, replacementKeys),
      isUnread,
    ),
  );
}
