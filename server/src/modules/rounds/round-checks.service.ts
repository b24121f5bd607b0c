import { and, inArray, sql } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { getRecord, insertRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { isOnSite } from '../animals/animal-enums.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { archiveCareEntry } from '../care/care.service.ts';
import { careEntries, ROUTINE_CARE_KINDS } from '../care/care.tables.ts';
import { isRoundEntry } from './round-care.ts';
import { listWardAnimalIds } from './round-wards.ts';
import { getRound, type Round } from './round.ts';
import type { CompleteWardCareInput, SetRoundChecksInput } from './rounds.schemas.ts';

const getEntriesQuery = definePreparedQuery((db) =>
  db
    .select({ id: careEntries.id, animalId: careEntries.animalId, kind: careEntries.kind })
    .from(careEntries)
    .where(
      and(
        isRoundEntry,
        inArray(careEntries.kind, ROUTINE_CARE_KINDS),
        isInLargeList(careEntries.animalId, sql.placeholder('animalIds')),
      ),
    )
    .prepare(),
);

export function listRoundEntries({ db, orgId }: OrgContext, round: Round, animalIds: string[]) {
  return getEntriesQuery(db).all({ orgId, roundKey: round.key, animalIds });
}

function assertAnimalOnSite(context: OrgContext, animalId: string): void {
  const animal = getRecord(context, animals, animalId);
  if (!isOnSite(animal.status) || animal.archivedAt) {
    throw new BusinessRuleError('not_on_site', `${getDisplayName(animal)} is no longer at the shelter.`);
  }
}

/** Sets one check for each of `animalIds`. An animal already in that state is skipped, so a repeat changes nothing. */
export function setRoundChecks(
  context: RequestContext,
  { period, kind, animalIds, isDone }: SetRoundChecksInput,
) {
  const round = getRound(context, period);
  if (!round.hasStarted)
    throw new BusinessRuleError('round_not_started', 'Evening rounds have not started yet.');
  for (const animalId of animalIds) assertAnimalOnSite(context, animalId);
  const entries = listRoundEntries(context, round, animalIds).filter((entry) => entry.kind === kind);
  const doneAnimalIds = new Set(entries.map((entry) => entry.animalId));

  if (!isDone) {
    for (const entry of entries) archiveCareEntry(context, entry.id);
    return { changedAnimalIds: [...doneAnimalIds] };
  }
  const changedAnimalIds = [...new Set(animalIds)].filter((animalId) => !doneAnimalIds.has(animalId));
  for (const animalId of changedAnimalIds) {
    insertRecord(context, careEntries, { animalId, kind, roundKey: round.key, userId: context.userId });
  }
  return { changedAnimalIds };
}

export function completeWardCare(context: RequestContext, { wardKey, ...check }: CompleteWardCareInput) {
  return setRoundChecks(context, { ...check, animalIds: listWardAnimalIds(context, wardKey), isDone: true });
}
