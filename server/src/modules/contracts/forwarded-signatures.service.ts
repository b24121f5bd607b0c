import { timingSafeEqual } from 'node:crypto';
import { createRequestContext, type RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { ApiError, BusinessRuleError, ForbiddenError, ValidationError } from '../../http/errors.ts';
import { parseInput } from '../../http/validation.ts';
import { OUTCOME_PERMISSIONS } from '../outcomes/outcome-types.ts';
import { assertPermission, hasPermission } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { signatureSchema, type ForwardedSignatureInput, type SignatureInput } from './contracts.schemas.ts';
import { contracts } from './contracts.tables.ts';
import { computeSignatureMac, deriveMacKey } from './signature-mac.ts';
import { assertUnsigned, getSignableContract } from './signing.service.ts';

function assertValidMac(context: RequestContext, contractId: string, input: ForwardedSignatureInput): void {
  const macKey = deriveMacKey(context, contractId, input.collectorId);
  const expectedMac = computeSignatureMac(macKey, input.signatureJson);
  if (timingSafeEqual(Buffer.from(input.mac), Buffer.from(expectedMac))) return;
  throw new BusinessRuleError(
    'invalid_mac',
    'We could not verify this signature. The contract needs to be signed again.',
  );
}

function parseSignature(signatureJson: string): SignatureInput {
  try {
    return parseInput(signatureSchema, JSON.parse(signatureJson));
  } catch (error) {
    throw error instanceof SyntaxError ? new ValidationError({ signatureJson: 'Send valid JSON' }) : error;
  }
}

/**
 * Checks a signature that the user sends on behalf of its collector, and returns it with the collector's context.
 * A sender who may not record the outcome gets ForbiddenError in place of a refusal, which can name hidden data.
 */
export function authoriseForwardedSignature(
  context: RequestContext,
  contractId: string,
  input: ForwardedSignatureInput,
): { collectorContext: RequestContext; signature: SignatureInput } {
  const contract = getRecord(context, contracts, contractId);
  const collector = getRecord(context, users, input.collectorId);
  assertValidMac(context, contractId, input);
  assertUnsigned(contract);

  const permission = OUTCOME_PERMISSIONS[contract.type];
  const collectorContext = createRequestContext(context, {
    organisation: context.organisation,
    user: collector,
  });
  // A collector who has lost access can still compute a MAC, so the sender's own permission must replace theirs.
  if (!collector.isActive || !hasPermission(collectorContext, permission))
    assertPermission(context, permission);

  try {
    getSignableContract(context, contractId);
  } catch (error) {
    throw error instanceof ApiError && !hasPermission(context, permission) ? new ForbiddenError() : error;
  }
  return { collectorContext, signature: parseSignature(input.signatureJson) };
}
