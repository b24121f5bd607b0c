import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { z } from 'zod';
import { t } from '@/i18n';
import type { MessageChannel, Reminder } from '@/services/api';

export interface ReminderValue {
  remindMinutes: number | null;
  channels: MessageChannel[];
  recipientIds: string[];
}

/** Yields the reminder fields of a request body. */
export const reminderValueSchema = z
  .custom<ReminderValue>()
  .refine(
    ({ remindMinutes, recipientIds }) => remindMinutes === null || recipientIds.length > 0,
    t('reminders.chooseRecipient'),
  )
  .transform((value): Partial<ReminderValue> =>
    value.remindMinutes === null ? { remindMinutes: null } : value,
  );

/** Without a stored reminder, the value is ready to email the user with `userId` once a time is chosen. */
export function toReminderValue(userId: string, reminder?: Reminder): ReminderValue {
  if (!reminder || reminder.remindMinutes === null)
    return { remindMinutes: null, channels: ['email'], recipientIds: [userId] };
  const { remindMinutes, channels, recipients } = reminder;
  return { remindMinutes, channels, recipientIds: recipients.map(({ id }) => id) };
}

export function formatLeadTime(minuteCount: number): string {
  if (minuteCount === 0) return t('reminders.atStart');
  if (minuteCount % minutesInDay === 0) return t('common.dayCount', { count: minuteCount / minutesInDay });
  if (minuteCount % minutesInHour === 0) return t('reminders.hours', { count: minuteCount / minutesInHour });
  return t('reminders.minutes', { count: minuteCount });
}
