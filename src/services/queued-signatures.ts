import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAxiosError } from 'axios';
import {
  forwardSignature,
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

const KEY_PREFIX = 'queued-signature:';
/** Any other failure, such as no connection, an expired session or a server error, is retried. */
const REFUSAL_STATUSES = [400, 402, 403, 404, 413, 422];

export interface QueuedSignature {
  orgId: string;
  collectorId: string;
  outcomeId: string;
  contractId: string;
  type: SignedOutcomeType;
  title: string;
  animal: AnimalReference;
  signature: Required<Signature>;
  /** Proves to the server that `collectorId` collected `signature`, so that a colleague of any role can send it. */
  mac: string;
  refusal?: ErrorBody;
}

type SendResult = 'sent' | 'refused' | 'deferred';

let queuedSignatures: QueuedSignature[] = [];
const listeners = new Set<() => void>();
const requestsInProgress = new Map<string, Promise<SendResult>>();

/** Returns the signatures of every organisation, as of the last load. */
export function getQueuedSignatures(): QueuedSignature[] {
  return queuedSignatures;
}

export function subscribeToQueuedSignatures(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function loadQueuedSignatures(): Promise<QueuedSignature[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  queuedSignatures = entries.flatMap(([, json]) => (json ? [JSON.parse(json) as QueuedSignature] : []));
  listeners.forEach((listener) => listener());
  return queuedSignatures;
}

export async function storeQueuedSignature(entry: QueuedSignature): Promise<void> {
  await AsyncStorage.setItem(KEY_PREFIX + entry.contractId, JSON.stringify(entry));
  await loadQueuedSignatures();
}

export async function removeQueuedSignature(entry: QueuedSignature): Promise<void> {
  await AsyncStorage.removeItem(KEY_PREFIX + entry.contractId);
  await loadQueuedSignatures();
}

export function computeSignatureMac(macKey: string, signature: Signature): string {
  return bytesToHex(hmac(sha256, utf8ToBytes(macKey), utf8ToBytes(JSON.stringify(signature))));
}

async function sendAsCollector({ contractId, outcomeId, signature }: QueuedSignature): Promise<void> {
  const { data: contract } = await signContract({ path: { id: contractId }, body: signature });
  // Prevents a second signature when the connection drops before the outcome is refreshed.
  queryClient.setQueryData(
    getOutcomeOptions({ path: { id: outcomeId } }).queryKey,
    (outcome) => outcome && { ...outcome, contract, status: 'completed' as const, actions: [] },
  );
}

async function sendAsColleague({ contractId, collectorId, signature, mac }: QueuedSignature): Promise<void> {
  const body = { collectorId, signatureJson: JSON.stringify(signature), mac };
  await forwardSignature({ path: { id: contractId }, body });
}

async function requestSigning(entry: QueuedSignature, senderId: string): Promise<SendResult> {
  try {
    await (senderId === entry.collectorId ? sendAsCollector(entry) : sendAsColleague(entry));
  } catch (error) {
    const refusal = getErrorBody(error);
    if (!refusal || !isAxiosError(error) || !REFUSAL_STATUSES.includes(error.status ?? 0)) return 'deferred';
    // An idempotency key is scoped to one user, so an attempt whose response was lost is recognised by its time.
    const wasReceivedEarlier =
      refusal.code === 'already_signed' && refusal.details?.deviceSignedAt === entry.signature.deviceSignedAt;
    if (!wasReceivedEarlier) {
      await storeQueuedSignature({ ...entry, refusal });
      return 'refused';
    }
  }
  await removeQueuedSignature(entry);
  void queryClient.invalidateQueries();
  return 'sent';
}

/** Concurrent calls for one contract share a request. */
export function sendQueuedSignature(entry: QueuedSignature, senderId: string): Promise<SendResult> {
  const request =
    requestsInProgress.get(entry.contractId) ??
    requestSigning(entry, senderId).finally(() => requestsInProgress.delete(entry.contractId));
  requestsInProgress.set(entry.contractId, request);
  return request;
}
