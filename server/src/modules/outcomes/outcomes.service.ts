import type { RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { countDaysBetween, getToday } from '../../lib/dates.ts';
import { formatCount } from '../../lib/format.ts';
import { changeAnimalStatus } from '../animals/animal-status.ts';
import { stays } from '../animals/animals.tables.ts';
import { moveAnimal } from '../kennels/kennel-moves.service.ts';
import { assertPermission } from '../users/permissions.ts';
import { cancelPendingOutcome } from './outcome-completion.ts';
import { addOutcomeTimelineEntry, getOutcomePersonName, isFosterInProgress } from './outcome-records.ts';
import { assertDateWithinStay } from './outcome-rules.ts';
import { isSignedOutcomeType, OUTCOME_PERMISSIONS } from './outcome-types.ts';
import type { CreateOutcomeInput, EndFosterInput, UpdateOutcomeInput } from './outcomes.schemas.ts';
import { outcomes, type Outcome } from './outcomes.tables.ts';
import { startSignedOutcome } from './signed-outcomes.service.ts';
import { recordUnsignedOutcome } from './unsigned-outcomes.service.ts';

function getWritableOutcome(context: RequestContext, id: string): Outcome {
  const outcome = getRecord(context, outcomes, id);
  assertPermission(context, OUTCOME_PERMISSIONS[outcome.type]);
  return outcome;
}

function assertFosterInProgress(outcome: Outcome): void {
  if (!isFosterInProgress(outcome))
    throw new BusinessRuleError('invalid_transition', 'This is not an active foster.');
}

export function createOutcome(context: RequestContext, input: CreateOutcomeInput): Outcome {
  const { type, personId } = input;
  assertPermission(context, OUTCOME_PERMISSIONS[type]);
  if (!isSignedOutcomeType(type)) {
    if (input.additionalAnimalIds?.length) {
      throw new ValidationError({ additionalAnimalIds: 'Record this outcome for one animal at a time' });
    }
    return recordUnsignedOutcome(context, { ...input, type });
  }
  if (!personId) throw new ValidationError({ personId: 'Choose a person' });
  return startSignedOutcome(context, { ...input, type, personId });
}

export function updateOutcome(
  context: RequestContext,
  id: string,
  { updatedAt, ...changes }: UpdateOutcomeInput,
): Outcome {
  const outcome = getWritableOutcome(context, id);
  assertNotStale(outcome, updatedAt);
  if (changes.isKeptListed !== undefined) assertFosterInProgress(outcome);
  return updateRecord(context, outcomes, id, changes);
}

export function cancelOutcome(context: RequestContext, id: string): Outcome {
  const outcome = getWritableOutcome(context, id);
  if (outcome.status !== 'pending') {
    throw new BusinessRuleError('invalid_transition', `This outcome is already ${outcome.status}.`);
  }
  cancelPendingOutcome(context, outcome);
  return getRecord(context, outcomes, id);
}

export function endFoster(
  context: RequestContext,
  id: string,
  { date = getToday(context), kennelId }: EndFosterInput,
): Outcome {
  const foster = getWritableOutcome(context, id);
  assertFosterInProgress(foster);
  assertDateWithinStay(context, getRecord(context, stays, foster.stayId), date);
  changeAnimalStatus(context, foster.animalId, 'end_foster');
  addOutcomeTimelineEntry(context, foster, {
    title: 'Back from foster',
    detail: `${formatCount(countDaysBetween(foster.date, date), 'day')} with ${getOutcomePersonName(context, foster)}`,
    date,
  });
  if (kennelId) moveAnimal(context, foster.animalId, kennelId);
  return updateRecord(context, outcomes, id, { endDate: date });
}
