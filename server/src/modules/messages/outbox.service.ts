import type { Dependencies, OrgContext } from '../../context.ts';
import { createTenantValues } from '../../db/insert-row.ts';
import { getNow } from '../../lib/dates.ts';
import { outboxMessages, type MessageContent, type OutboxMessage } from './messages.tables.ts';

export interface EmailInput extends MessageContent {
  to: string;
  subject: string;
  isSensitive?: boolean;
}

interface SmsInput {
  to: string;
  /** Identifies the message in the log; it is not sent. */
  subject: string;
  body: string;
}

export function isEmailConfigured({ mailer }: Dependencies): boolean {
  return mailer !== null;
}

export function isSmsConfigured({ smsSender }: Dependencies): boolean {
  return smsSender !== null;
}

function insertMessage(
  context: OrgContext,
  message: Pick<OutboxMessage, 'channel' | 'recipient' | 'subject' | 'content' | 'isSensitive'>,
): void {
  context.db
    .insert(outboxMessages)
    .values({ ...message, ...createTenantValues(context), nextAttemptAt: getNow(context) })
    .run();
}

/** Queues an email in the caller's transaction. Returns false, and queues nothing, when email is not configured. */
export function enqueueEmail(
  context: OrgContext,
  { to, subject, isSensitive = false, ...content }: EmailInput,
): boolean {
  if (!isEmailConfigured(context)) return false;
  insertMessage(context, { channel: 'email', recipient: to, subject, content, isSensitive });
  return true;
}

/** Queues an SMS in the caller's transaction. Returns false, and queues nothing, when SMS is not configured. */
export function enqueueSms(context: OrgContext, { to, subject, body }: SmsInput): boolean {
  if (!isSmsConfigured(context)) return false;
  insertMessage(context, {
    channel: 'sms',
    recipient: to,
    subject,
    content: { paragraphs: [body] },
    isSensitive: false,
  });
  return true;
}
