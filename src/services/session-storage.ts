import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NewSession, Session } from './api';
import { setSessionToken } from './api/http-client';
import { queryClient } from './api/query-client';
import { clearQueryStorage } from './api/query-storage';
import { endDeviceHandover } from './device-handover';
import { clearCachedFiles } from './device/files';
import { cancelLocalReminders } from './device/notifications';
import { deleteToken, loadToken, saveToken } from './device/token-storage';

const SESSION_KEY = 'session';

/** Restores the stored session without the network, so that the app starts offline. */
export async function loadSession(): Promise<Session | null> {
  const [token, sessionJson] = await Promise.all([loadToken(), AsyncStorage.getItem(SESSION_KEY)]);
  if (!token || !sessionJson) return null;
  setSessionToken(token);
  return JSON.parse(sessionJson) as Session;
}

export function saveSessionDetails(session: Session): Promise<void> {
  return AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function saveSessionToken(token: string): Promise<void> {
  setSessionToken(token);
  return saveToken(token);
}

export async function startSession({ token, ...session }: NewSession): Promise<Session> {
  await clearSession();
  await Promise.all([saveSessionToken(token), saveSessionDetails(session)]);
  return session;
}

/** Removes the token and all cached records. Unsent signatures have their own storage keys and remain. */
export async function clearSession(): Promise<void> {
  setSessionToken(null);
  queryClient.removeQueries();
  void cancelLocalReminders();
  await Promise.all([
    deleteToken(),
    AsyncStorage.removeItem(SESSION_KEY),
    clearQueryStorage(),
    clearCachedFiles(),
  ]);
  // Last, so that an interrupted sign-out cannot leave the session stored and unlocked.
  await endDeviceHandover();
}
