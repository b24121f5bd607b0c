import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Asks for the device's biometrics or passcode. Resolves to true in a browser and on a phone without a screen lock. */
export async function verifyDeviceOwner(promptMessage: string): Promise<boolean> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
  return (await authenticateAsync({ promptMessage })).success;
}
