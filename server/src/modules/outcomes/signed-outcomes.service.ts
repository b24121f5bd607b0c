import type { RequestContext } from '../../context.ts';
import { getRecord, insertRecord } from '../../db/records.ts';
import { getToday } from '../../lib/dates.ts';
import { sumBy } from '../../lib/sum.ts';
import { animals, type Animal } from '../animals/animals.tables.ts';
import { getOpenStay } from '../animals/stays.service.ts';
import { createContract } from '../contracts/contracts.service.ts';
import { people, type Person } from '../people/people.tables.ts';
import { assertPermission } from '../users/permissions.ts';
import {
  assertNoPendingOutcome,
  assertOutcomeAllowed,
  assertPersonUnrestricted,
  isPersonRestricted,
} from './outcome-rules.ts';
import type { SignedOutcomeType } from './outcome-types.ts';
import type { CreateOutcomeInput } from './outcomes.schemas.ts';
import { outcomes, type Outcome } from './outcomes.tables.ts';

export type SignedOutcomeInput = CreateOutcomeInput & { type: SignedOutcomeType; personId: string };

function getDefaultFeeCents(type: SignedOutcomeType, coveredAnimals: Animal[]): number {
  if (type !== 'adoption') return 0;
  return sumBy(coveredAnimals, (animal) => animal.adoptionFeeCents ?? 0);
}

/** Returns the reason to store on the contract, or null when the person needs no override. */
function resolveOverrideReason(
  context: RequestContext,
  person: Person,
  { type, overrideReason }: SignedOutcomeInput,
): string | null {
  if (overrideReason && isPersonRestricted(person, type)) {
    assertPermission(context, 'outcomes:override');
    return overrideReason;
  }
  assertPersonUnrestricted(context, person, type);
  return null;
}

/** Creates one contract and a pending outcome for each animal. Returns the outcome of `input.animalId`. */
export function startSignedOutcome(context: RequestContext, input: SignedOutcomeInput): Outcome {
  const { type, date = getToday(context) } = input;
  const animal = getRecord(context, animals, input.animalId);
  const additionalAnimals = [...new Set(input.additionalAnimalIds)]
    .filter((id) => id !== animal.id)
    .map((id) => getRecord(context, animals, id));
  const coveredAnimals = [animal, ...additionalAnimals];
  const person = getRecord(context, people, input.personId);
  for (const coveredAnimal of coveredAnimals) {
    assertNoPendingOutcome(context, coveredAnimal, assertOutcomeAllowed(context, coveredAnimal, type, date));
  }

  const contract = createContract(context, {
    type,
    date,
    person,
    animals: coveredAnimals,
    templateId: input.templateId,
    feeCents: input.feeCents ?? getDefaultFeeCents(type, coveredAnimals),
    isFeeTaxable: input.isFeeTaxable ?? true,
    overrideReason: resolveOverrideReason(context, person, input),
  });
  const insertOutcome = (animalId: string, feeCents: number) =>
    insertRecord(context, outcomes, {
      animalId,
      stayId: getOpenStay(context, animalId).id,
      type,
      status: 'pending',
      date,
      personId: person.id,
      contractId: contract.id,
      feeCents,
      notes: input.notes,
      isKeptListed: type === 'foster' && input.isKeptListed === true,
      recordedById: context.userId,
    });

  const shareCents = Math.floor(contract.feeCents / coveredAnimals.length);
  const outcome = insertOutcome(animal.id, contract.feeCents - shareCents * additionalAnimals.length);
  for (const { id } of additionalAnimals) insertOutcome(id, shareCents);
  return outcome;
}
