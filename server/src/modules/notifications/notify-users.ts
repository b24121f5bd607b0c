import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getNow } from '../../lib/dates.ts';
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

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(notifications)
    .values({
      id: sql.placeholder('id'),
      orgId: sql.placeholder('orgId'),
      createdAt: sql.placeholder('now'),
      updatedAt: sql.placeholder('now'),
      userId: sql.placeholder('userId'),
      kind: sql.placeholder('kind'),
      title: sql.placeholder('title'),
      body: sql.placeholder('body'),
      // The template bypasses the column's encoder, which would store a null link as the JSON text "null".
      link: sql`${sql.placeholder('linkJson')}`,
      readPermission: sql.placeholder('readPermission'),
      replacementKey: sql.placeholder('replacementKey'),
    })
    .prepare(),
);

/** Adds an inbox entry for each of `recipients` who is active and has `content.readPermission`. */
export function notifyUsers(context: OrgContext, recipients: User[], content: NotificationContent): void {
  const { link, replacementKey = null } = content;
  const values = {
    ...content,
    replacementKey,
    linkJson: link && JSON.stringify(link),
    orgId: context.orgId,
    now: getNow(context),
  };
  for (const user of recipients) {
    if (!user.isActive || !hasPermission({ user }, content.readPermission)) continue;
    if (replacementKey) getDeleteUnreadQuery(context.db).run({ userId: user.id, replacementKey });
    getInsertQuery(context.db).run({ ...values, id: crypto.randomUUID(), userId: user.id });
  }
}
