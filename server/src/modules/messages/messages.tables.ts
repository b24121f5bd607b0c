import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { booleanColumn, tenantColumns, tenantPrimaryKey } from '../../db/columns.ts';

export const CHANNELS = ['email', 'sms'] as const;
export const MESSAGE_STATUSES = ['pending', 'sent', 'failed'] as const;

/** Names a document that is rendered or read when the email is sent. */
export type AttachmentDescriptor =
  | { type: 'file'; key: string }
  | { type: 'medical_history'; animalId: string }
  | { type: 'invoice'; invoiceId: string }
  | { type: 'donation_receipt'; donationId: string }
  | { type: 'donor_statement'; personId: string; year: number };

export interface MessageContent {
  /** Plain text; it is escaped for the HTML part. */
  paragraphs: string[];
  action?: { label: string; url: string };
  attachments?: AttachmentDescriptor[];
}

export const outboxMessages = sqliteTable(
  'outbox_messages',
  {
    ...tenantColumns(),
    channel: text({ enum: CHANNELS }).notNull(),
    /** An email address or an E.164 number. */
    recipient: text().notNull(),
    subject: text().notNull(),
    content: text({ mode: 'json' }).$type<MessageContent>().notNull(),
    /** The content holds a secret: it is never returned, and is erased when delivery ends. */
    isSensitive: booleanColumn(),
    status: text({ enum: MESSAGE_STATUSES }).notNull().default('pending'),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: text().notNull(),
    sentAt: text(),
    lastError: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    index('outbox_messages_due')
      .on(table.orgId, table.channel, table.nextAttemptAt)
      .where(sql`status = 'pending'`),
    index('outbox_messages_created').on(table.orgId, table.createdAt, table.id),
    index('outbox_messages_status').on(table.orgId, table.status, table.createdAt, table.id),
  ],
);

export type OutboxMessage = typeof outboxMessages.$inferSelect;
export type Channel = OutboxMessage['channel'];
