import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useOptionalSession } from '@/context/SessionContext';
import { UnlockScreen } from '@/screens/auth/containers/UnlockScreen';
import { isDeviceHandedOver } from '@/services/device-handover';

/** Withholds `children` when the app was closed during a signing, until staff unlock it or the session ends. */
export function HandoverGuard({ children }: { children: ReactNode }) {
  const isSignedIn = useOptionalSession() !== null;
  // Undefined until the device's storage has been read.
  const [isLocked, setIsLocked] = useState<boolean>();
  if (isLocked && !isSignedIn) setIsLocked(false);

  useEffect(() => {
    void isDeviceHandedOver().then(setIsLocked, () => setIsLocked(true));
  }, []);

  useEffect(() => {
    if (isLocked) SplashScreen.hide();
  }, [isLocked]);

  if (isLocked === undefined) return null;
  return isLocked ? <UnlockScreen onUnlock={() => setIsLocked(false)} /> : children;
}
