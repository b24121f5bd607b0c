import { and, eq, ne } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { toAnimalReference } from '../animals/animal-reference.ts';
import { isTransitionAllowed } from '../animals/animal-status.ts';
import { animals, type Animal } from '../animals/animals.tables.ts';
import { listStays } from '../animals/stay-views.service.ts';
import { findLatestStay } from '../animals/stays.service.ts';
import { listContractTemplates } from '../contract-templates/contract-templates.service.ts';
import { people } from '../people/people.tables.ts';
import { assertPermission, hasPermission } from '../users/permissions.ts';
import { getOutcomeSummary } from './outcome-list.service.ts';
import {
  findActiveFoster,
  findLatestOutcome,
  findPendingOutcome,
  listStayOutcomes,
} from './outcome-records.ts';
import { isSignedOutcomeType, OUTCOME_PERMISSIONS } from './outcome-types.ts';
import type { OutcomeDefaultsQuery } from './outcomes.schemas.ts';
import { findIntakeVoidRefusal } from './void-intake.service.ts';

const LARGEST_PAGE = { limit: 200 };

/** Returns the animal's stays with their outcomes, latest first, and the record that the user may void. */
export function getOutcomeHistory(context: RequestContext, animalId: string) {
  const canVoid = hasPermission(context, 'outcomes:override');
  const latestStay = canVoid ? findLatestStay(context, animalId) : undefined;
  return {
    stays: listStays(context, animalId, LARGEST_PAGE).items.map((stay) => ({
      ...stay,
      outcomes: listStayOutcomes(context, stay.id)
        .reverse()
        .map((outcome) => getOutcomeSummary(context, outcome)),
    })),
    voidableOutcomeId: canVoid ? (findLatestOutcome(context, animalId)?.id ?? null) : null,
    voidableStayId: latestStay && findIntakeVoidRefusal(context, latestStay) === null ? latestStay.id : null,
  };
}

function listLittermates(context: OrgContext, { id, litterId }: Animal): Animal[] {
  if (!litterId) return [];
  return context.db
    .select()
    .from(animals)
    .where(and(eq(animals.litterId, litterId), eq(animals.orgId, context.orgId), ne(animals.id, id)))
    .all();
}

/** Returns the initial values and the choices of the form that starts an outcome of `type`. */
export function getOutcomeDefaults(
  context: RequestContext,
  animalId: string,
  { type, personId }: OutcomeDefaultsQuery,
) {
  assertPermission(context, OUTCOME_PERMISSIONS[type]);
  const animal = getRecord(context, animals, animalId);
  const stay = findLatestStay(context, animalId);
  const pendingOutcome = stay && findPendingOutcome(context, stay.id);
  const fosterCarerId = stay && type === 'adoption' ? findActiveFoster(context, stay.id)?.personId : null;
  const proposedPersonId = personId ?? fosterCarerId;
  return {
    animal: toAnimalReference(animal),
    intakeDate: stay?.intakeDate ?? null,
    person: proposedPersonId ? getRecord(context, people, proposedPersonId) : undefined,
    feeCents: type === 'adoption' ? animal.adoptionFeeCents : null,
    taxRatePercent: context.organisation.taxRatePercent,
    templates: isSignedOutcomeType(type)
      ? listContractTemplates(context, { ...LARGEST_PAGE, type }).items
      : [],
    littermates: listLittermates(context, animal)
      .filter((littermate) => isTransitionAllowed(littermate, type))
      .map(toAnimalReference),
    pendingOutcome: pendingOutcome && getOutcomeSummary(context, pendingOutcome),
  };
}
