import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { addDays, getToday } from '../../lib/dates.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { contracts } from '../contracts/contracts.tables.ts';
import { recordReintake } from '../intake/intake.service.ts';
import { getRefundableCents } from '../invoices/invoice-totals.ts';
import { invoices } from '../invoices/invoices.tables.ts';
import { addOutcomeTimelineEntry, findLatestOutcome } from './outcome-records.ts';
import type { AdoptionReturnInput } from './outcomes.schemas.ts';
import type { Outcome } from './outcomes.tables.ts';

/** Returns the last date of the contract period; null unless `outcome` is an adoption with a contract. */
export function getReturnDeadline(context: OrgContext, { contractId, date }: Outcome): string | null {
  const dayCount = contractId ? getRecord(context, contracts, contractId).returnWindowDays : null;
  return dayCount === null ? null : addDays(date, dayCount);
}

export function getCurrentAdoption(context: OrgContext, animalId: string): Outcome {
  const animal = getRecord(context, animals, animalId);
  const outcome = findLatestOutcome(context, animalId);
  if (outcome?.type === 'adoption') return outcome;
  throw new BusinessRuleError('invalid_transition', `${getDisplayName(animal)} is not recorded as adopted.`);
}

function findRefundableInvoiceId(context: OrgContext, { contractId }: Outcome): string | null {
  const invoiceId = contractId && getRecord(context, contracts, contractId).invoiceId;
  return invoiceId && getRefundableCents(getRecord(context, invoices, invoiceId)) > 0 ? invoiceId : null;
}

/** Opens a new stay for an adopted animal: an adoption return within the contract period, otherwise a surrender. */
export function recordAdoptionReturn(
  context: RequestContext,
  animalId: string,
  { intakeDate = getToday(context), kennelId, reason }: AdoptionReturnInput,
) {
  const adoption = getCurrentAdoption(context, animalId);
  const deadline = getReturnDeadline(context, adoption);
  const isWithinContractPeriod = deadline !== null && intakeDate <= deadline;
  const stay = recordReintake(context, animalId, {
    intakeType: isWithinContractPeriod ? 'adoption_return' : 'surrender',
    intakeDate,
    kennelId,
    sourcePersonId: adoption.personId,
  });
  if (reason)
    addOutcomeTimelineEntry(context, adoption, {
      title: 'Reason for the return',
      detail: reason,
      date: intakeDate,
    });
  return {
    stayId: stay.id,
    isWithinContractPeriod,
    refundableInvoiceId: isWithinContractPeriod ? findRefundableInvoiceId(context, adoption) : null,
  };
}
