import type { RequestContext } from '../../src/context.ts';
import { signContract, writeSignedPdf } from '../../src/modules/contracts/signing.service.ts';
import { getOutcomePersonName } from '../../src/modules/outcomes/outcome-records.ts';
import type { CreateOutcomeInput } from '../../src/modules/outcomes/outcomes.schemas.ts';
import { createOutcome } from '../../src/modules/outcomes/outcomes.service.ts';
import type { Outcome } from '../../src/modules/outcomes/outcomes.tables.ts';
import { createSampleSignature } from '../sample-signature.ts';

/** Records an outcome and signs its contract. It queues no email, because it is in the past. */
export async function completeDemoOutcome(
  userContext: RequestContext,
  input: CreateOutcomeInput,
): Promise<Outcome> {
  const context = { ...userContext, mailer: null };
  const outcome = createOutcome(context, { isFeeTaxable: false, ...input });
  if (!outcome.contractId) return outcome;

  const signature = createSampleSignature(getOutcomePersonName(context, outcome));
  const pdf = await writeSignedPdf(context, outcome.contractId, signature);
  signContract(context, outcome.contractId, signature, pdf);
  return outcome;
}
