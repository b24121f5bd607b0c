import type { OrgContext } from '../../context.ts';
import { getRecord, insertRecord } from '../../db/records.ts';
import { getToday } from '../../lib/dates.ts';
import { animals } from '../animals/animals.tables.ts';
import { completeOutcome } from './outcome-completion.ts';
import { assertNoPendingOutcome, assertOutcomeAllowed } from './outcome-rules.ts';
import type { UnsignedOutcomeType } from './outcome-types.ts';
import { outcomes, type Outcome } from './outcomes.tables.ts';

interface UnsignedOutcomeInput {
  animalId: string;
  type: UnsignedOutcomeType;
  date?: string;
  notes?: string;
}

/** Closes the animal's open stay with an outcome that needs no signature. */
export function recordUnsignedOutcome(
  context: OrgContext,
  { animalId, type, date = getToday(context), notes }: UnsignedOutcomeInput,
): Outcome {
  const animal = getRecord(context, animals, animalId);
  const stay = assertOutcomeAllowed(context, animal, type, date);
  // A death or a loss has already happened, so it cancels a pending outcome. 'return_to_field' is rejected instead.
  if (type === 'return_to_field') assertNoPendingOutcome(context, animal, stay);
  const outcome = insertRecord(context, outcomes, {
    animalId,
    stayId: stay.id,
    type,
    status: 'completed',
    date,
    notes,
    recordedById: context.userId,
  });
  return completeOutcome(context, outcome);
}
