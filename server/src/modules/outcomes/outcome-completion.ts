import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { changeAnimalStatus } from '../animals/animal-status.ts';
import { animals, type Stay } from '../animals/animals.tables.ts';
import { stopAnimalCare } from '../care/stay-care.ts';
import { closeMatchedLostReports } from '../lost-reports/lost-report-status.ts';
import { createFollowUpTasks, stopStayWorkflow } from '../workflow/stay-workflow.service.ts';
import {
  addOutcomeTimelineEntry,
  findLatestFoster,
  findPendingOutcome,
  getOutcomePersonName,
  listContractOutcomes,
} from './outcome-records.ts';
import { OUTCOME_LABELS, type OutcomeType } from './outcome-types.ts';
import { outcomes, type Outcome } from './outcomes.tables.ts';

/** Each title of a signed outcome is followed by the person's name. */
const TIMELINE_TITLES: Record<OutcomeType, string> = {
  adoption: 'Adopted by',
  foster: 'Fostered by',
  rescue: 'Transferred to',
  return_to_owner: 'Went home with owner',
  return_to_field: 'Returned to the field',
  lost_in_care: 'Lost in care',
  died_in_care: 'Died in care',
  euthanasia: 'Euthanised',
  dead_on_arrival: 'Dead on arrival',
};

/** Cancels the pending `outcome` and the others that share its contract. */
export function cancelPendingOutcome(context: OrgContext, outcome: Outcome): void {
  for (const { id } of outcome.contractId ? listContractOutcomes(context, outcome.contractId) : [outcome]) {
    const cancelled = updateRecord(context, outcomes, id, { status: 'cancelled' });
    addOutcomeTimelineEntry(context, cancelled, {
      title: `${OUTCOME_LABELS[outcome.type]} cancelled before signing`,
      detail: getOutcomePersonName(context, outcome),
    });
  }
}

/** Stops everything that belongs to a stay which has just been closed or voided. */
export function stopStayActivity(context: OrgContext, stay: Pick<Stay, 'id' | 'animalId'>): void {
  const pending = findPendingOutcome(context, stay.id);
  if (pending) cancelPendingOutcome(context, pending);
  stopStayWorkflow(context, stay);
  stopAnimalCare(context, stay);
}

/** Applies `outcome` to its animal. The caller has checked the rules and holds the transaction. */
export function completeOutcome(context: OrgContext, outcome: Outcome): Outcome {
  const { animalId, stayId, type, date } = outcome;
  const foster = findLatestFoster(context, stayId);
  const vacatedKennelId = getRecord(context, animals, animalId).kennelId;
  const completed = updateRecord(context, outcomes, outcome.id, { status: 'completed', vacatedKennelId });
  const { status } = changeAnimalStatus(context, animalId, type, { date });

  // An outcome that is entered late can also precede the recorded end of a foster.
  if (foster && (foster.endDate ?? date) >= date)
    updateRecord(context, outcomes, foster.id, { endDate: date });
  if (type !== 'foster') stopStayActivity(context, { id: stayId, animalId });
  if (type === 'adoption') createFollowUpTasks(context, { id: stayId });
  if (type === 'return_to_owner') closeMatchedLostReports(context, animalId);
  addOutcomeTimelineEntry(context, outcome, {
    kind: status === 'deceased' ? 'end_of_life' : 'outcome',
    title: `${TIMELINE_TITLES[type]} ${getOutcomePersonName(context, outcome)}`.trim(),
    detail: outcome.notes,
    date,
  });
  return completed;
}
