import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { getNow } from '../../lib/dates.ts';
import { changeAnimalStatus } from '../animals/animal-status.ts';
import { stays } from '../animals/animals.tables.ts';
import { resumeAnimalCare } from '../care/stay-care.ts';
import { contracts, type Contract } from '../contracts/contracts.tables.ts';
import { assertNotCremated } from '../euthanasia/cremations.service.ts';
import { applyStrayHold } from '../holds/holds.service.ts';
import { voidOutcomeInvoice } from '../invoices/outcome-invoices.ts';
import { restoreMatchedLostReports } from '../lost-reports/lost-report-status.ts';
import { removePersonRole } from '../people/people.service.ts';
import { resumeStayWorkflow, startStayWorkflow } from '../workflow/stay-workflow.service.ts';
import { addOutcomeTimelineEntry, findLatestOutcome, listContractOutcomes } from './outcome-records.ts';
import { OUTCOME_LABELS, SIGNER_ROLES } from './outcome-types.ts';
import { outcomes, type Outcome } from './outcomes.tables.ts';

function removeSignerRole(context: OrgContext, { personId, type }: Contract): void {
  const otherOutcome = context.db
    .select({ id: outcomes.id })
    .from(outcomes)
    .where(
      and(
        eq(outcomes.personId, personId),
        eq(outcomes.orgId, context.orgId),
        eq(outcomes.status, 'completed'),
        eq(outcomes.type, type),
      ),
    )
    .get();
  if (!otherOutcome) removePersonRole(context, personId, SIGNER_ROLES[type]);
}

/** Voids the contract and its invoice once none of its outcomes remains. */
function voidUnusedContract(context: OrgContext, contractId: string, reason: string): void {
  if (listContractOutcomes(context, contractId).some((outcome) => outcome.status !== 'voided')) return;
  const contract = updateRecord(context, contracts, contractId, {
    voidedAt: getNow(context),
    voidReason: reason,
  });
  if (contract.invoiceId) voidOutcomeInvoice(context, contract.invoiceId, reason);
  if (contract.isPersonRoleAdded) removeSignerRole(context, contract);
}

/** Reverses `stopStayActivity`. A dead-on-arrival stay had no hold or tasks, so it gets those of an intake. */
function resumeStayActivity(context: OrgContext, { stayId, type }: Outcome): void {
  const stay = getRecord(context, stays, stayId);
  resumeStayWorkflow(context, stay);
  resumeAnimalCare(context, stay);
  if (type !== 'dead_on_arrival') return;
  applyStrayHold(context, stay);
  startStayWorkflow(context, stay);
}

export function voidOutcome(context: OrgContext, id: string, reason: string): Outcome {
  const { animalId, type, endDate, contractId, createdAt } = getRecord(context, outcomes, id);
  if (findLatestOutcome(context, animalId)?.id !== id) {
    throw new BusinessRuleError(
      'invalid_transition',
      'Only an animal’s latest completed outcome can be voided.',
    );
  }
  assertNotCremated(context, animalId);
  const outcome = updateRecord(context, outcomes, id, {
    status: 'voided',
    voidedAt: getNow(context),
    voidReason: reason,
  });
  // An ended foster has already returned the animal to care.
  if (endDate === null) changeAnimalStatus(context, animalId, 'void_outcome');
  if (type !== 'foster') resumeStayActivity(context, outcome);
  if (type === 'return_to_owner') restoreMatchedLostReports(context, animalId, createdAt);
  if (contractId) voidUnusedContract(context, contractId, reason);
  addOutcomeTimelineEntry(context, outcome, { title: `${OUTCOME_LABELS[type]} voided`, detail: reason });
  return outcome;
}
