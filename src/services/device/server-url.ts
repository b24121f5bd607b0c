import Constants from 'expo-constants';

/** Returns SERVER_URL from the build or, in development, the address of the computer that serves the bundle. */
export function getServerUrl(): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configuredUrl === 'string' && configuredUrl) return configuredUrl.replace(/\/+$/, '');

  // @expo/metro-runtime sets `location` in every development bundle. `expoConfig.hostUri` exists only in Expo Go.
  const hostname = globalThis.location?.hostname;
  if (!hostname) throw new Error('SERVER_URL must be set for a release build');
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
}
