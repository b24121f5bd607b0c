import type { RequestContext } from '../../context.ts';
import { getNow } from '../../lib/dates.ts';
import { listUpcomingDoseReminders } from './dose-reminders.ts';
import { listUpcomingEntryReminders } from './entry-reminders.ts';
import type { UpcomingReminder } from './reminders.schemas.ts';

/** iOS keeps at most 64 pending notifications for an app. */
const UPCOMING_REMINDER_LIMIT = 64;

/** Returns the user's next reminders, earliest first, for the phone to schedule as local notifications. */
export function listUpcomingReminders(context: RequestContext): UpcomingReminder[] {
  const now = getNow(context);
  return [...listUpcomingEntryReminders(context), ...listUpcomingDoseReminders(context)]
    .filter(({ dueAt }) => dueAt > now)
    .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt))
    .slice(0, UPCOMING_REMINDER_LIMIT);
}
