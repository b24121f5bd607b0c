import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { recordLinkSchema } from '../../http/record-link.ts';
import { queryBooleanSchema, recordFields } from '../../http/schemas.ts';
import { NOTIFICATION_KINDS } from './notifications.tables.ts';

export const notificationSchema = z
  .object({
    ...recordFields,
    kind: z.enum(NOTIFICATION_KINDS),
    title: z.string(),
    body: z.string(),
    link: recordLinkSchema.nullable(),
    isRead: z.boolean(),
  })
  .meta({ id: 'InboxNotification' });

export const listNotificationsQuerySchema = pageQuerySchema.extend({ isRead: queryBooleanSchema.optional() });

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export type ListNotificationsQuery = z.output<typeof listNotificationsQuerySchema>;
