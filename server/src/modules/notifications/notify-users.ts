import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { createTenantValues, insertRow } from '../../db/insert-row.ts';
import { hasPermission } from '../users/permissions.ts';
import type { User } from '../users/users.tables.ts';
import { notifications, type Notification } from './notifications.tables.ts';

export type NotificationContent = Pick<
  Notification,
  'kind' | 'title' | 'body' | 'link' | 'readPermission'
> & {
  replacementKey?: string;
};

const getDeleteUnreadQuery = definePreparedQuery((db) =>
  db
    .delete(notifications)
    .where(
      and(
        eq(notifications.userId, sql.placeholder('userId')),
        eq(notifications.replacementKey, sql.placeholder('replacementKey')),
        eq(notifications.isRead, false),
      ),
    )
    .prepare(),
);

/** Adds an inbox entry for each of `recipients` who is active and has `content.readPermission`. */
export function notifyUsers(context: OrgContext, recipients: User[], content: NotificationContent): void {
  const { replacementKey } = content;
  for (const user of recipients) {
    if (!user.isActive || !hasPermission({ user }, content.readPermission)) continue;
    if (replacementKey) getDeleteUnreadQuery(context.db).run({ userId: user.id, replacementKey });
    insertRow(context.db, notifications, { ...content, ...createTenantValues(context), userId: user.id });
  }
}
