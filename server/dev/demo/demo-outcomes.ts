import type { RequestContext } from '../../src/context.ts';
import { signContract, writeSignedPdf } from '../../src/modules/contracts/signing.service.ts';
import { recordPayment } from '../../src/modules/invoices/payments.service.ts';
import { getOutcomePersonName } from '../../src/modules/outcomes/outcome-records.ts';
import type { CreateOutcomeInput } from '../../src/modules/outcomes/outcomes.schemas.ts';
import { createOutcome } from '../../src/modules/outcomes/outcomes.service.ts';
import type { Outcome } from '../../src/modules/outcomes/outcomes.tables.ts';
import { listPeople } from '../../src/modules/people/people.service.ts';
import type { Random } from '../random.ts';
import { createSampleSignature } from '../sample-signature.ts';

export function listDemoContacts(context: RequestContext) {
  const people = listPeople(context, { limit: 200 }).items.filter((person) => !person.isDoNotAdopt);
  return {
    partners: people.filter((person) => person.roles.includes('rescue_partner')),
    volunteers: people.filter((person) => person.roles.includes('volunteer')),
    residents: people.filter((person) => !person.roles.includes('rescue_partner')),
  };
}

/** Records an outcome, signs its contract and pays its fee. It queues no email, because it is in the past. */
export async function completeDemoOutcome(
  userContext: RequestContext,
  random: Random,
  input: CreateOutcomeInput,
): Promise<Outcome> {
  const context = { ...userContext, mailer: null };
  const outcome = createOutcome(context, { isFeeTaxable: false, ...input });
  if (!outcome.contractId) return outcome;

  const signature = createSampleSignature(getOutcomePersonName(context, outcome));
  const pdf = await writeSignedPdf(context, outcome.contractId, signature);
  const { invoiceId, feeCents, taxCents } = signContract(context, outcome.contractId, signature, pdf);
  if (invoiceId) {
    recordPayment(context, invoiceId, {
      amountCents: feeCents + taxCents,
      method: random.pickItem(['card', 'card', 'cash']),
    });
  }
  return outcome;
}
