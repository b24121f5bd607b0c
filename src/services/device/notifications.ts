import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import { t } from '@/i18n';
import type { RecordLink, UpcomingReminder } from '@/services/api';

const ANDROID_CHANNEL_ID = 'reminders';
/** iOS silently discards an app's pending notifications beyond this count. */
const MAX_PENDING_COUNT = 64;

const notificationDataSchema = z.object({ link: z.custom<RecordLink>(Boolean) });

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let lastOperation = Promise.resolve();
let hasRequestedPermission = false;

/** Runs operations one at a time, so that a sign-out cannot interleave with scheduling. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation
    .then(operation)
    .catch((error: unknown) => console.warn('Local notification update failed', error));
  return lastOperation;
}

/** Prompts at most once per app launch. */
async function ensurePermission(): Promise<boolean> {
  // Android 13 shows the prompt only after a channel exists.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: t('reminders.deviceChannelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasRequestedPermission) return granted;
  hasRequestedPermission = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Replaces the device's pending notifications with `reminders`, which are sorted by `dueAt`. */
export function scheduleLocalReminders(reminders: UpcomingReminder[]): Promise<void> {
  return enqueueOperation(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (reminders.length === 0 || !(await ensurePermission())) return;
    const futureReminders = reminders.filter(({ dueAt }) => Date.parse(dueAt) > Date.now());
    for (const { id, dueAt, title, body, link } of futureReminders.slice(0, MAX_PENDING_COUNT)) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { link } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(dueAt),
          channelId: ANDROID_CHANNEL_ID,
        },
      });
    }
  });
}

/** Removes pending and already displayed notifications. */
export function cancelLocalReminders(): Promise<void> {
  return enqueueOperation(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
}

/** Calls `listener` for each tapped reminder, including the one that launched the app. Returns the unsubscribe function. */
export function subscribeToReminderTaps(listener: (link: RecordLink) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const { data } = notificationDataSchema.safeParse(response?.notification.request.content.data);
    if (!data) return;
    Notifications.clearLastNotificationResponse();
    listener(data.link);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
