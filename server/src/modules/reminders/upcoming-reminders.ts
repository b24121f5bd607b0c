import type { RequestContext } from '../../context.ts';
import { addMinutes, getNow } from '../../lib/dates.ts';
import { listUpcomingDoseReminders } from './dose-reminders.ts';
import { listUpcomingEntryReminders } from './entry-reminders.ts';
import type { UpcomingReminder } from './reminders.schemas.ts';

/** iOS keeps at most 64 pending notifications for an app. */
const UPCOMING_REMINDER_LIMIT = 64;
const ENTRY_PERIOD_MINUTES = 30 * 24 * 60;

function selectEarliest(reminders: UpcomingReminder[], now: string): UpcomingReminder[] {
  return reminders
    .filter(({ dueAt }) => dueAt > now)
    .sort((first, second) => (first.dueAt < second.dueAt ? -1 : 1))
    .slice(0, UPCOMING_REMINDER_LIMIT);
}

/** Returns the user's next reminders, earliest first, for the phone to schedule as local notifications. */
export function listUpcomingReminders(context: RequestContext): UpcomingReminder[] {
  const now = getNow(context);
  const doseReminders = selectEarliest(listUpcomingDoseReminders(context), now);
  // When doses alone fill the list, no later reminder can be in it.
  const dueBy = doseReminders[UPCOMING_REMINDER_LIMIT - 1]?.dueAt ?? addMinutes(now, ENTRY_PERIOD_MINUTES);
  return selectEarliest([...listUpcomingEntryReminders(context, dueBy), ...doseReminders], now);
}
