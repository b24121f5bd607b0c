import { z } from 'zod';
import { recordLinkSchema } from '../../http/record-link.ts';
import { idSchema, requiredText } from '../../http/schemas.ts';
import { channelSchema } from '../messages/messages.schemas.ts';

const MAX_REMIND_MINUTES = 30 * 24 * 60;

export const reminderInputSchema = z.object({
  /** Null removes the reminder. */
  remindMinutes: z.int().min(0).max(MAX_REMIND_MINUTES).nullish(),
  channels: z.array(channelSchema).max(2).optional(),
  /** Defaults to the user who creates the reminder. */
  recipientIds: z.array(idSchema).min(1, 'Choose at least one person').max(200).optional(),
});

export const reminderSchema = z
  .object({
    remindMinutes: z.int().nullable(),
    channels: z.array(channelSchema),
    /** Each recipient's `channels` are those of the reminder that can reach that user. */
    recipients: z.array(z.object({ id: z.string(), name: z.string(), channels: z.array(channelSchema) })),
    reminderDueAt: z.string().nullable(),
    /** `inactive`: the entry is cancelled, completed or was already past when it was saved. */
    reminderStatus: z.enum(['scheduled', 'sent', 'inactive']).nullable(),
  })
  .meta({ id: 'Reminder' });

export const upcomingReminderSchema = z
  .object({ id: z.string(), dueAt: z.string(), title: z.string(), body: z.string(), link: recordLinkSchema })
  .meta({ id: 'UpcomingReminder' });

export const addPhoneSchema = z.object({ phone: requiredText(40) });

export type ReminderInput = z.output<typeof reminderInputSchema>;
export type ReminderDetail = z.output<typeof reminderSchema>;
export type UpcomingReminder = z.output<typeof upcomingReminderSchema>;
