import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAxiosError } from 'axios';
import {
  getOutcomeOptions,
  signContract,
  type AnimalReference,
  type ErrorBody,
  type Signature,
  type SignedOutcomeType,
} from './api';
import { getErrorBody } from './api/errors';
import { queryClient } from './api/query-client';

// A signature is stored before it is sent and removed only once the server has it or staff discard it.

const KEY_PREFIX = 'held-signature:';
/** Any other failure, such as no connection, an expired session or a server error, is retried. */
const REFUSAL_STATUSES = [400, 402, 403, 404, 413, 422];

export interface HeldSignature {
  orgId: string;
  outcomeId: string;
  contractId: string;
  type: SignedOutcomeType;
  title: string;
  animal: AnimalReference;
  signature: Required<Signature>;
  /** A refused signature is sent again only on request. */
  refusal?: ErrorBody;
}

type SendResult = 'sent' | 'refused' | 'deferred';

let heldSignatures: HeldSignature[] = [];
const listeners = new Set<() => void>();
const requestsInProgress = new Map<string, Promise<SendResult>>();

/** Returns the signatures of every organisation, as of the last load. */
export function getHeldSignatures(): HeldSignature[] {
  return heldSignatures;
}

export function subscribeToHeldSignatures(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function loadHeldSignatures(): Promise<HeldSignature[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  heldSignatures = entries.flatMap(([, json]) => (json ? [JSON.parse(json) as HeldSignature] : []));
  listeners.forEach((listener) => listener());
  return heldSignatures;
}

export async function storeHeldSignature(held: HeldSignature): Promise<void> {
  await AsyncStorage.setItem(KEY_PREFIX + held.contractId, JSON.stringify(held));
  await loadHeldSignatures();
}

export async function removeHeldSignature(held: HeldSignature): Promise<void> {
  await AsyncStorage.removeItem(KEY_PREFIX + held.contractId);
  await loadHeldSignatures();
}

async function requestSigning(held: HeldSignature): Promise<SendResult> {
  try {
    const { data: contract } = await signContract({ path: { id: held.contractId }, body: held.signature });
    // Prevents a second signature when the connection drops before the outcome is refreshed.
    queryClient.setQueryData(
      getOutcomeOptions({ path: { id: held.outcomeId } }).queryKey,
      (outcome) => outcome && { ...outcome, contract, status: 'completed' as const, actions: [] },
    );
  } catch (error) {
    const refusal = getErrorBody(error);
    if (!refusal || !isAxiosError(error) || !REFUSAL_STATUSES.includes(error.status ?? 0)) return 'deferred';
    // An idempotency key is scoped to one user, so an attempt whose response was lost is recognised by its time.
    const wasReceivedEarlier =
      refusal.code === 'already_signed' && refusal.details?.deviceSignedAt === held.signature.deviceSignedAt;
    if (!wasReceivedEarlier) {
      await storeHeldSignature({ ...held, refusal });
      return 'refused';
    }
  }
  await removeHeldSignature(held);
  void queryClient.invalidateQueries();
  return 'sent';
}

/** Concurrent calls for one contract share a request. */
export function sendHeldSignature(held: HeldSignature): Promise<SendResult> {
  const request =
    requestsInProgress.get(held.contractId) ??
    requestSigning(held).finally(() => requestsInProgress.delete(held.contractId));
  requestsInProgress.set(held.contractId, request);
  return request;
}
