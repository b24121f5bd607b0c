import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { CHANNELS, MESSAGE_STATUSES } from './messages.tables.ts';

export const channelSchema = z.enum(CHANNELS).meta({ id: 'MessageChannel' });
const messageStatusSchema = z.enum(MESSAGE_STATUSES).meta({ id: 'MessageStatus' });

/** The content is omitted, because it can hold a single-use link. */
export const messageSchema = z
  .object({
    id: z.string(),
    createdAt: z.string(),
    channel: channelSchema,
    recipient: z.string(),
    subject: z.string(),
    status: messageStatusSchema,
    attemptCount: z.int(),
    nextAttemptAt: z.string().nullable(),
    sentAt: z.string().nullable(),
    lastError: z.string().nullable(),
    canRetry: z.boolean(),
  })
  .meta({ id: 'OutboxMessage' });

export const listMessagesQuerySchema = pageQuerySchema.extend({ status: messageStatusSchema.optional() });

export const messageChannelsSchema = z
  .object({ isEmailConfigured: z.boolean(), isSmsConfigured: z.boolean() })
  .meta({ id: 'MessageChannels' });

export type MessageSummary = z.output<typeof messageSchema>;
export type ListMessagesQuery = z.output<typeof listMessagesQuerySchema>;
