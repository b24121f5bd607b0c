import { useSyncExternalStore } from 'react';
import { useOptionalSession } from '@/context/SessionContext';
import {
  getQueuedSignatures,
  subscribeToQueuedSignatures,
  type QueuedSignature,
} from '@/services/queued-signatures';

/** Returns the unsent signatures of the signed-in user's organisation. */
export function useQueuedSignatures(): QueuedSignature[] {
  const orgId = useOptionalSession()?.organisation.id;
  return useSyncExternalStore(subscribeToQueuedSignatures, getQueuedSignatures).filter(
    (entry) => entry.orgId === orgId,
  );
}
