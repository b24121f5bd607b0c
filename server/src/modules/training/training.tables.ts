import { sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import { users } from '../users/users.tables.ts';

export const watchedVideos = sqliteTable(
  'watched_videos',
  {
    ...tenantColumns(),
    userId: text().notNull(),
    /** The id of a catalogue entry in assets/training. */
    videoId: text().notNull(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.userId, users),
    uniqueIndex('watched_videos_user').on(table.orgId, table.userId, table.videoId),
  ],
);
