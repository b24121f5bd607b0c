import { millisecondsInDay } from 'date-fns/constants';
import type { RecordLink, UpcomingReminder } from '@/services/api';

// A browser cannot schedule a notification, so timers show them while the page is open. The app never prompts:
// notifications appear once the user has allowed them in the browser's site settings.

const tapListeners = new Set<(link: RecordLink) => void>();
let timerIds: number[] = [];

function showReminder({ id, title, body, link }: UpcomingReminder) {
  if (!('Notification' in window) || Notification.permission !== 'granted') return;
  // The tag collapses the copies that several open tabs create.
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    for (const listener of tapListeners) listener(link);
  };
}

export async function scheduleLocalReminders(reminders: UpcomingReminder[]): Promise<void> {
  for (const timerId of timerIds) window.clearTimeout(timerId);
  timerIds = reminders.flatMap((reminder) => {
    const delayMs = Date.parse(reminder.dueAt) - Date.now();
    // setTimeout overflows, and fires at once, for a delay over 24.8 days.
    return delayMs > 0 && delayMs < 24 * millisecondsInDay
      ? window.setTimeout(showReminder, delayMs, reminder)
      : [];
  });
}

export function cancelLocalReminders(): Promise<void> {
  return scheduleLocalReminders([]);
}

export function subscribeToReminderTaps(listener: (link: RecordLink) => void): () => void {
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
}
