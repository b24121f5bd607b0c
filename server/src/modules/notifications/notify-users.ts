import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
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

/** Adds an inbox entry for each of `recipients` who is active and has `content.readPermission`. */
export function notifyUsers(context: OrgContext, recipients: User[], content: NotificationContent): void {
  const now = getNow(context);
  for (const user of recipients) {
    if (!user.isActive || !hasPermission({ user }, content.readPermission)) continue;
    if (content.replacementKey) {
      context.db
        .delete(notifications)
        .where(
          and(
            eq(notifications.userId, user.id),
            eq(notifications.replacementKey, content.replacementKey),
            eq(notifications.isRead, false),
          ),
        )
        .run();
    }
    context.db
      .insert(notifications)
      .values({
        ...content,
        id: crypto.randomUUID(),
        orgId: context.orgId,
        userId: user.id,
        createdAt: now,
        updatedAt: now,
      })
      .run();
  }
}
