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
