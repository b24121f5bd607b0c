import AsyncStorage from '@react-native-async-storage/async-storage';

const HANDOVER_KEY = 'device-handover';

/** Records that a signer holds the device, so that a restart does not open the shelter's records. */
export function startDeviceHandover(): Promise<void> {
  return AsyncStorage.setItem(HANDOVER_KEY, 'true');
}

export function endDeviceHandover(): Promise<void> {
  return AsyncStorage.removeItem(HANDOVER_KEY);
}

export async function isDeviceHandedOver(): Promise<boolean> {
  return (await AsyncStorage.getItem(HANDOVER_KEY)) !== null;
}
