import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { getServerUrl } from '@/services/device/server-url';
import { getErrorBody, isConnectionError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

/** Timeout for uploads, downloads and requests that wait for a long job. */
export const TRANSFER_TIMEOUT_MS = 300_000;

export const API_URL = `${getServerUrl()}/api`;

let sessionToken: string | null = null;

client.setConfig({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS, auth: () => sessionToken ?? undefined });

// Weak Wi-Fi often reports a connection that carries nothing, so each request's result sets the online state.
client.instance.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    return response;
  },
  (error: unknown) => {
    if (isConnectionError(error)) onlineManager.setOnline(false);
    throw error;
  },
);

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

/** Headers for requests that the generated client does not make, such as those for images and video. */
export function getAuthorizationHeaders(): Record<string, string> {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

/** Calls `listener` when the server rejects the current token. Returns the function that unsubscribes. */
export function subscribeToSessionExpiry(listener: () => void): () => void {
  const interceptorId = client.instance.interceptors.response.use(undefined, (error: unknown) => {
    const usedCurrentToken =
      isAxiosError(error) && error.config?.headers.Authorization === `Bearer ${sessionToken}`;
    if (usedCurrentToken && getErrorBody(error)?.code === 'unauthenticated') listener();
    throw error;
  });
  return () => client.instance.interceptors.response.eject(interceptorId);
}
