import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/context/SessionContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import { getOutcomePermission } from '@/lib/outcome-types';
import { useIsOnline } from '@/services/api/connectivity';
import {
  loadQueuedSignatures,
  sendQueuedSignature,
  type QueuedSignature,
} from '@/services/queued-signatures';
import { usePermissions } from './usePermissions';
import { useQueuedSignatures } from './useQueuedSignatures';

const RETRY_INTERVAL_MS = 30_000;

/** Loads the queued signatures and sends the organisation's whenever there is a connection. Mount it once. */
export function useQueuedSignatureSender(): void {
  const { organisation, user } = useSession();
  const { hasPermission } = usePermissions();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const canRecord = (entry: QueuedSignature) => hasPermission(getOutcomePermission(entry.type));

  function isSendable(entry: QueuedSignature): boolean {
    if (!isOnline || entry.orgId !== organisation.id) return false;
    // 'forbidden' applied to an earlier sender's role, not to the signature.
    return !entry.refusal || (entry.refusal.code === 'forbidden' && canRecord(entry));
  }

  const hasSendableSignature = useQueuedSignatures().some(isSendable);
  const sendSignatures = useEffectEvent(async () => {
    for (const entry of (await loadQueuedSignatures()).filter(isSendable)) {
      if ((await sendQueuedSignature(entry, user.id)) !== 'sent') continue;
      showSnackbar(
        canRecord(entry)
          ? t('signing.queued.sentWithTitle', { title: entry.title })
          : t('signing.queued.sent'),
      );
    }
  });

  useEffect(() => {
    void sendSignatures();
  }, [isOnline, user.id]);

  useEffect(() => {
    if (!hasSendableSignature) return;
    const interval = setInterval(() => void sendSignatures(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasSendableSignature]);
}
