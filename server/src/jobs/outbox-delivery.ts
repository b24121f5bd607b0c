import { and, eq, lte, sql } from 'drizzle-orm';
import type { Dependencies, OrgContext } from '../context.ts';
import { runInTransaction } from '../db/connection.ts';
import { addMinutes, getNow } from '../lib/dates.ts';
import { getErrorMessage } from '../lib/error-message.ts';
import { renderEmailBody } from '../modules/messages/email-template.ts';
import { formatRecipient } from '../modules/messages/messages.service.ts';
import { outboxMessages, type Channel, type OutboxMessage } from '../modules/messages/messages.tables.ts';
import { notifyUsers } from '../modules/notifications/notify-users.ts';
import { listActiveUsers } from '../modules/users/users.service.ts';
import { renderAttachment } from './email-attachments.ts';

/** The delay after each failed attempt. A message fails when the attempt after the last delay fails. */
const RETRY_DELAYS_MINUTES = [1, 5, 15, 60];

// A literal, because SQLite chooses a partial index only when it can see the value.
const isPending = sql`${outboxMessages.status} = 'pending'`;

/** Returns each organisation and channel that has a message due. */
export function listDueQueues(dependencies: Dependencies): { orgId: string; channel: Channel }[] {
  return dependencies.db
    .selectDistinct({ orgId: outboxMessages.orgId, channel: outboxMessages.channel })
    .from(outboxMessages)
    .where(and(isPending, lte(outboxMessages.nextAttemptAt, getNow(dependencies))))
    .all();
}

function findDueMessage(context: OrgContext, channel: Channel): OutboxMessage | undefined {
  return context.db
    .select()
    .from(outboxMessages)
    .where(
      and(
        isPending,
        eq(outboxMessages.orgId, context.orgId),
        eq(outboxMessages.channel, channel),
        lte(outboxMessages.nextAttemptAt, getNow(context)),
      ),
    )
    .orderBy(outboxMessages.nextAttemptAt)
    .get();
}

function updateMessage(context: OrgContext, message: OutboxMessage, changes: Partial<OutboxMessage>): void {
  const hasEnded = changes.status === 'sent' || changes.status === 'failed';
  const content = message.isSensitive && hasEnded ? { paragraphs: [] } : undefined;
  context.db
    .update(outboxMessages)
    .set({ ...changes, content, updatedAt: getNow(context) })
    .where(eq(outboxMessages.id, message.id))
    .run();
}

async function sendMessage(context: OrgContext, message: OutboxMessage): Promise<void> {
  const { mailer, smsSender, organisation } = context;
  const { id, recipient, subject, content } = message;
  if (message.channel === 'sms') {
    if (!smsSender) throw new Error('SMS is not configured');
    return smsSender.send({ id, to: recipient, body: content.paragraphs.join('\n') });
  }
  if (!mailer) throw new Error('Email is not configured');
  const descriptors = content.attachments ?? [];
  return mailer.send({
    ...renderEmailBody(organisation, subject, content),
    id,
    to: recipient,
    senderName: organisation.name,
    replyTo: organisation.email,
    subject,
    attachments: await Promise.all(descriptors.map((descriptor) => renderAttachment(context, descriptor))),
  });
}

function recordFailedAttempt(context: OrgContext, message: OutboxMessage, error: unknown): void {
  const attempt = { attemptCount: message.attemptCount + 1, lastError: getErrorMessage(error) };
  const delayMinutes = RETRY_DELAYS_MINUTES[message.attemptCount];
  if (delayMinutes !== undefined) {
    updateMessage(context, message, { ...attempt, nextAttemptAt: addMinutes(getNow(context), delayMinutes) });
    return;
  }
  updateMessage(context, message, { ...attempt, status: 'failed' });
  notifyUsers(context, listActiveUsers(context, ['admin']), {
    kind: 'delivery_failed',
    title: 'A message could not be sent',
    body: `“${message.subject}” did not reach ${formatRecipient(context, message)}.`,
    link: { type: 'message_log', id: null },
    readPermission: 'organisation:configure',
    replacementKey: 'delivery_failed',
  });
}

/** Sends the organisation's due messages on `channel` in order, until none is due or `signal` aborts. */
export async function deliverDueMessages(
  context: OrgContext,
  channel: Channel,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const message = findDueMessage(context, channel);
    if (!message) return;
    try {
      await sendMessage(context, message);
    } catch (error) {
      context.logger.warn({ messageId: message.id, channel }, 'Delivery attempt failed');
      runInTransaction(context.db, () => recordFailedAttempt(context, message, error));
      continue;
    }
    updateMessage(context, message, {
      status: 'sent',
      sentAt: getNow(context),
      attemptCount: message.attemptCount + 1,
      lastError: null,
    });
  }
}
