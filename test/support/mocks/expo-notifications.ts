import type { NotificationRequestInput } from 'expo-notifications';

interface TapResponse {
  notification: { request: NotificationRequestInput };
}

const responseListeners = new Set<(response: TapResponse) => void>();
let pendingRequests: NotificationRequestInput[] = [];
let lastResponse: TapResponse | null = null;

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const getPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  pendingRequests.push(request);
  return request.identifier;
}

export async function cancelAllScheduledNotificationsAsync() {
  pendingRequests = [];
}

export function getLastNotificationResponse() {
  return lastResponse;
}

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: TapResponse) => void) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

// The functions below are not part of expo-notifications: tests use them in place of the operating system.

export function listPendingNotifications(): NotificationRequestInput[] {
  return pendingRequests;
}

export function tapNotification(request: NotificationRequestInput): void {
  const response = { notification: { request } };
  lastResponse = response;
  for (const listener of responseListeners) listener(response);
}
