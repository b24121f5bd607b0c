import Constants from 'expo-constants';

/** Returns SERVER_URL from the build or, under `expo start`, the address of the computer that runs Expo. */
export function getServerUrl(): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configuredUrl === 'string') return configuredUrl.replace(/\/+$/, '');

  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!host) throw new Error('SERVER_URL must be set when the app is built');
  return `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
}
