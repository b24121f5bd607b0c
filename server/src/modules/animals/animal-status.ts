import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { vacateKennel } from '../kennels/kennel-moves.service.ts';
import {
  CLOSING_OUTCOME_TYPES,
  CURRENT_STATUSES,
  isOnSite,
  ON_SITE_STATUSES,
  type AnimalStatus,
  type ClosingOutcomeType,
} from './animal-enums.ts';
import { getDisplayName } from './animal-reference.ts';
import { animals, stays, type Animal } from './animals.tables.ts';
import { assertOutcomeDate, findLatestStay, getOpenStay, refreshLatestIntakeDate } from './stays.service.ts';

export type StatusEvent =
  | ClosingOutcomeType
  | 'intake'
  | 'mark_adoptable'
  | 'unmark_adoptable'
  | 'foster'
  | 'end_foster'
  | 'void_outcome'
  | 'void_intake';

interface Transition {
  from: readonly AnimalStatus[];
  /** 'previous' is the status that the animal had before its open stay. */
  to: AnimalStatus | 'previous';
}

const TRANSITIONS = {
  intake: { from: ['adopted', 'transferred', 'returned', 'missing', 'owned'], to: 'in_care' },
  mark_adoptable: { from: ['in_care'], to: 'adoptable' },
  unmark_adoptable: { from: ['adoptable'], to: 'in_care' },
  foster: { from: ON_SITE_STATUSES, to: 'fostered' },
  end_foster: { from: ['fostered'], to: 'in_care' },
  adoption: { from: ['adoptable', 'fostered'], to: 'adopted' },
  rescue: { from: CURRENT_STATUSES, to: 'transferred' },
  return_to_owner: { from: CURRENT_STATUSES, to: 'returned' },
  return_to_field: { from: CURRENT_STATUSES, to: 'returned' },
  lost_in_care: { from: CURRENT_STATUSES, to: 'missing' },
  died_in_care: { from: CURRENT_STATUSES, to: 'deceased' },
  euthanasia: { from: CURRENT_STATUSES, to: 'deceased' },
  dead_on_arrival: { from: ['in_care'], to: 'deceased' },
  void_outcome: {
    from: ['fostered', 'adopted', 'transferred', 'returned', 'missing', 'deceased'],
    to: 'in_care',
  },
  void_intake: { from: ON_SITE_STATUSES, to: 'previous' },
} satisfies Record<StatusEvent, Transition>;

const STATUS_PHRASES: Record<AnimalStatus, string> = {
  in_care: 'is in your care',
  adoptable: 'is in your care and adoptable',
  fostered: 'is in a foster home',
  adopted: 'has been adopted',
  transferred: 'has been transferred',
  returned: 'has been returned',
  deceased: 'is recorded as deceased',
  missing: 'is missing',
  owned: 'is not in your care',
};

export function getOutcomeStatus(outcomeType: ClosingOutcomeType): AnimalStatus {
  return TRANSITIONS[outcomeType].to;
}

export function isTransitionAllowed(animal: Animal, event: StatusEvent): boolean {
  const transition: Transition = TRANSITIONS[event];
  return animal.archivedAt === null && transition.from.includes(animal.status);
}

function describeRefusal(animal: Animal, event: StatusEvent): string {
  const name = getDisplayName(animal);
  if (animal.archivedAt) return `The record of ${name} is archived.`;
  if (event === 'adoption' && animal.status === 'in_care') return `Mark ${name} adoptable first.`;
  return `That is not possible, because ${name} ${STATUS_PHRASES[animal.status]}.`;
}

export function assertTransitionAllowed(animal: Animal, event: StatusEvent): void {
  if (isTransitionAllowed(animal, event)) return;
  throw new BusinessRuleError('invalid_transition', describeRefusal(animal, event), {
    animalId: animal.id,
    status: animal.status,
  });
}

function isClosingEvent(event: StatusEvent): event is ClosingOutcomeType {
  return CLOSING_OUTCOME_TYPES.some((type) => type === event);
}

function closeStay(
  context: OrgContext,
  animalId: string,
  outcomeType: ClosingOutcomeType,
  date: string,
): void {
  const stay = getOpenStay(context, animalId);
  assertOutcomeDate(context, stay, date);
  updateRecord(context, stays, stay.id, { outcomeType, outcomeDate: date });
}

function reopenLatestStay(context: OrgContext, animalId: string): void {
  const stay = findLatestStay(context, animalId);
  if (!stay) throw new Error(`Animal ${animalId} has an outcome status but no stay`);
  updateRecord(context, stays, stay.id, { outcomeType: null, outcomeDate: null });
}

/** Restores the status from before the open stay. An animal that had none is archived as `owned`, which no figure counts. */
function voidOpenStay(context: OrgContext, animalId: string, reason: string): Animal {
  const { id, previousStatus } = getOpenStay(context, animalId);
  const now = getNow(context);
  updateRecord(context, stays, id, { voidedAt: now, voidReason: reason });
  refreshLatestIntakeDate(context, animalId);
  return updateRecord(context, animals, animalId, {
    status: previousStatus ?? 'owned',
    archivedAt: previousStatus ? null : now,
  });
}

/**
 * The only writer of an existing animal's status. It closes, reopens or voids the stay as `event` requires, and
 * frees the kennel of an animal that leaves the site. `date` is the outcome date; `reason` is for 'void_intake'.
 */
export function changeAnimalStatus(
  context: OrgContext,
  animalId: string,
  event: StatusEvent,
  { date = getToday(context), reason = '' }: { date?: string; reason?: string } = {},
): Animal {
  assertTransitionAllowed(getRecord(context, animals, animalId), event);
  const status = TRANSITIONS[event].to;

  if (isClosingEvent(event)) closeStay(context, animalId, event, date);
  if (event === 'void_outcome') reopenLatestStay(context, animalId);
  if (status === 'previous' || !isOnSite(status)) vacateKennel(context, animalId);

  return status === 'previous'
    ? voidOpenStay(context, animalId, reason)
    : updateRecord(context, animals, animalId, { status });
}
