import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useOptionalSession, useSession } from '@/context/SessionContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import { getOutcomePermission } from '@/lib/outcome-types';
import { useIsOnline } from '@/services/api/connectivity';
import {
  getQueuedSignatures,
  loadQueuedSignatures,
  sendQueuedSignature,
  subscribeToQueuedSignatures,
  type QueuedSignature,
} from '@/services/queued-signatures';
import { usePermissions } from './usePermissions';

const RETRY_INTERVAL_MS = 30_000;

/** Returns the unsent signatures of the signed-in user's organisation. */
export function useQueuedSignatures(): QueuedSignature[] {
  const orgId = useOptionalSession()?.organisation.id;
  return useSyncExternalStore(subscribeToQueuedSignatures, getQueuedSignatures).filter(
    (entry) => entry.orgId === orgId,
  );
}

/** Loads the queued signatures and sends those that the user may collect whenever there is a connection. Mount it once. */
export function useQueuedSignatureSender(): void {
  const orgId = useSession().organisation.id;
  const { hasPermission } = usePermissions();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const isSendable = (entry: QueuedSignature) =>
    isOnline && entry.orgId === orgId && !entry.refusal && hasPermission(getOutcomePermission(entry.type));
  const hasSendableSignature = useQueuedSignatures().some(isSendable);

  const sendSignatures = useEffectEvent(async () => {
    for (const entry of (await loadQueuedSignatures()).filter(isSendable)) {
      if ((await sendQueuedSignature(entry)) === 'sent')
        showSnackbar(t('signing.queued.sent', { title: entry.title }));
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
