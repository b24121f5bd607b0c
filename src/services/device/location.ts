import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { Position } from '@/services/api';

/** Without a GPS signal `getCurrentPositionAsync` can stay pending indefinitely. */
const POSITION_TIMEOUT_MS = 20_000;

/** In a browser, expo-location accepts a cached position of any age unless `maximumAge` is passed. */
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export type LocationFailure = 'denied' | 'unavailable';

export interface IncidentLocation {
  location: string;
  position: Position | null;
}

/** Asks for foreground permission if necessary, then reads the device's position. Never rejects. */
export async function getDevicePosition(): Promise<Position | LocationFailure> {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const result = await Promise.race([
      Location.getCurrentPositionAsync(POSITION_OPTIONS),
      new Promise<null>((resolve) => {
        timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      }),
    ]);
    return result ? { latitude: result.coords.latitude, longitude: result.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timeout);
  }
}

/** Opens the platform's maps app at `position`, or searches it for `location`. Rejects when no app handles the link. */
export async function openMapsApp({ location, position }: IncidentLocation): Promise<void> {
  const query = position ? `${position.latitude},${position.longitude}` : encodeURIComponent(location);
  await Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?q=${query}`,
      android: `geo:0,0?q=${query}`,
      default: `https://www.google.com/maps/search/?api=1&query=${query}`,
    }),
  );
}
