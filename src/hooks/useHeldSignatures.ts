import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useOptionalSession, useSession } from '@/context/SessionContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import { getOutcomePermission } from '@/lib/outcome-types';
import { useIsOnline } from '@/services/api/connectivity';
import {
  getHeldSignatures,
  loadHeldSignatures,
  sendHeldSignature,
  subscribeToHeldSignatures,
  type HeldSignature,
} from '@/services/held-signatures';
import { usePermissions } from './usePermissions';

const RETRY_INTERVAL_MS = 30_000;

/** Returns the unsent signatures of the signed-in user's organisation. */
export function useHeldSignatures(): HeldSignature[] {
  const orgId = useOptionalSession()?.organisation.id;
  return useSyncExternalStore(subscribeToHeldSignatures, getHeldSignatures).filter(
    (held) => held.orgId === orgId,
  );
}

/** Loads the held signatures and sends those that the user may collect whenever there is a connection. Mount it once. */
export function useHeldSignatureSender(): void {
  const orgId = useSession().organisation.id;
  const { hasPermission } = usePermissions();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const isSendable = (held: HeldSignature) =>
    isOnline && held.orgId === orgId && !held.refusal && hasPermission(getOutcomePermission(held.type));
  const hasSendableSignature = useHeldSignatures().some(isSendable);

  const sendSignatures = useEffectEvent(async () => {
    for (const held of (await loadHeldSignatures()).filter(isSendable)) {
      if ((await sendHeldSignature(held)) === 'sent')
        showSnackbar(t('signing.held.sent', { title: held.title }));
    }
  });

  useEffect(() => {
    void sendSignatures();
  }, [isOnline, orgId]);

  useEffect(() => {
    if (!hasSendableSignature) return;
    const interval = setInterval(() => void sendSignatures(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasSendableSignature]);
}
