import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useConfirmation, type DialogOptions } from '@/context/DialogContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import { endDeviceHandover, startDeviceHandover } from '@/services/device-handover';
import { verifyDeviceOwner } from '@/services/device/screen-lock';

const UNSIGNED_DIALOG: DialogOptions = {
  title: t('signing.handBack'),
  message: t('signing.leaveMessage'),
  confirmLabel: t('signing.leave'),
  cancelLabel: t('signing.stay'),
  isDestructive: true,
};

const SIGNED_DIALOG: DialogOptions = {
  title: t('signing.handBack'),
  message: t('signing.unlockMessage'),
  confirmLabel: t('signing.unlock'),
};

export interface SignerLock {
  isLocked: boolean;
  /** Runs `action` once a member of staff has taken the device back. */
  runAsStaff: (action: () => void) => Promise<void>;
}

/** Keeps the signer on the screen: every way of leaving it needs a member of staff. */
export function useSignerLock(isAwaitingSignature: boolean): SignerLock {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const [isLocked, setIsLocked] = useState(true);

  // No cleanup: Android unmounts the app when the signer closes it, which must not end the handover.
  useEffect(() => void startDeviceHandover(), []);

  async function runAsStaff(action: () => void) {
    if (isLocked) {
      const isConfirmed = await requestConfirmation(isAwaitingSignature ? UNSIGNED_DIALOG : SIGNED_DIALOG);
      if (!isConfirmed || !(await verifyDeviceOwner(t('signing.unlockPrompt')))) return;
      void endDeviceHandover();
      setIsLocked(false);
    }
    action();
  }

  usePreventRemove(isLocked, ({ data }) => runAsStaff(() => navigation.dispatch(data.action)));

  return { isLocked, runAsStaff };
}
