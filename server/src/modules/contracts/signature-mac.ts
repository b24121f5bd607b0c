import { createHmac } from 'node:crypto';
import type { Dependencies } from '../../context.ts';

// The collector's device stores a message authentication code (MAC) with a signature, and not the key. A colleague
// can then forward that signature, but can neither alter it nor apply it to another contract.

export function deriveMacKey(
  { encryptionKey }: Dependencies,
  contractId: string,
  collectorId: string,
): string {
  return createHmac('sha256', encryptionKey).update(`signature:${contractId}:${collectorId}`).digest('hex');
}

export function computeSignatureMac(macKey: string, signatureJson: string): string {
  return createHmac('sha256', macKey).update(signatureJson).digest('hex');
}
