import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getNow } from '../../lib/dates.ts';
import { formatPhone } from '../users/format-phone.ts';
import type { ListMessagesQuery, MessageSummary } from './messages.schemas.ts';
import { outboxMessages, type OutboxMessage } from './messages.tables.ts';

export function formatRecipient({ organisation }: OrgContext, { channel, recipient }: OutboxMessage): string {
  return channel === 'sms' ? formatPhone(organisation, recipient) : recipient;
}

function toMessageSummary(context: OrgContext, message: OutboxMessage): MessageSummary {
  return {
    ...message,
    recipient: formatRecipient(context, message),
    nextAttemptAt: message.status === 'pending' ? message.nextAttemptAt : null,
    canRetry: message.status === 'failed' && !message.isSensitive,
  };
}

export function listMessages(context: OrgContext, query: ListMessagesQuery) {
  const keyset = createKeyset(query, 'desc', [outboxMessages.createdAt, outboxMessages.id]);
  const rows = context.db
    .select({ message: outboxMessages, cursor: keyset.cursor })
    .from(outboxMessages)
    .where(
      and(
        eq(outboxMessages.orgId, context.orgId),
        query.status && eq(outboxMessages.status, query.status),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => toMessageSummary(context, row.message));
}

export function retryMessage(context: OrgContext, id: string): MessageSummary {
  const message = getRecord(context, outboxMessages, id);
  if (message.status !== 'failed') {
    throw new BusinessRuleError('message_not_failed', 'This message is already sent or on its way.');
  }
  if (message.isSensitive) {
    throw new BusinessRuleError(
      'message_erased',
      'This message held a private link. Send a new link instead.',
    );
  }
  return toMessageSummary(
    context,
    updateRecord(context, outboxMessages, id, {
      status: 'pending',
      attemptCount: 0,
      nextAttemptAt: getNow(context),
      lastError: null,
    }),
  );
}
