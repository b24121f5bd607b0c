import { mergeProfiles } from '../rows/parse-profile.ts';
import type { ParsedStay } from '../rows/parse-stay.ts';
import { processInSlices } from '../slices.ts';
import { compareStays, groupRowsByAnimal, type AnimalGroup, type StayRow } from './animal-groups.ts';
import { findStoredAnimal, type StoredAnimal } from './find-stored-animal.ts';
import type { ImportRun } from './import-run.ts';
import { createPersonResolver, type PersonResolver } from './person-importer.ts';
import { selectNewStays } from './select-new-stays.ts';
import { applyLatestStay, insertImportedAnimal, insertImportedStay } from './write-animal.ts';

/** More rows than this under one ID mean that the wrong column is mapped to the ID. */
const MAX_STAYS_PER_ANIMAL = 200;

function findGroupRejection(
  { rows }: AnimalGroup,
  storedAnimal: StoredAnimal | undefined,
): string | undefined {
  if (rows.length > MAX_STAYS_PER_ANIMAL) return `More than ${MAX_STAYS_PER_ANIMAL} rows have this animal ID`;
  if (storedAnimal && !rows.some((row) => row.value.profile.species === storedAnimal.species)) {
    const sharesIntakeDate = storedAnimal.stays.some((stay) =>
      rows.some((row) => row.value.intakeDate === stay.intakeDate),
    );
    if (!sharesIntakeDate) return 'An animal of another species already has this ID';
  }
  return undefined;
}

function resolvePersonIds(resolvePerson: PersonResolver, { sourcePerson, recipient }: ParsedStay) {
  return {
    sourcePersonId: sourcePerson && resolvePerson(sourcePerson).id,
    recipientId: recipient && resolvePerson(recipient).id,
  };
}

function importAnimal(
  { context, tally, isDryRun }: ImportRun,
  resolvePerson: PersonResolver,
  group: AnimalGroup,
): void {
  const storedAnimal = findStoredAnimal(context, group);
  const message = findGroupRejection(group, storedAnimal);
  if (message) {
    for (const row of group.rows)
      tally.countRejected(row.source, { message, value: row.value.externalId ?? '' });
    return;
  }

  const storedStays = storedAnimal?.stays ?? [];
  const newStays = selectNewStays(tally, group.rows, storedStays).map((row) => row.value);
  const latestStay = newStays.at(-1);
  if (!latestStay) return;
  if (!storedAnimal) tally.recordCounts.newAnimalCount++;
  if (!latestStay.outcomeDate) tally.recordCounts.openStayCount++;
  const linkedStays = newStays.map((stay) => ({ stay, ...resolvePersonIds(resolvePerson, stay) }));
  if (isDryRun) return;

  const profile = newStays.map((stay) => stay.profile).reduce(mergeProfiles);
  const animalId = storedAnimal?.id ?? insertImportedAnimal(context, group.identity, profile, latestStay);
  const history = [...storedStays.filter((stay) => !stay.voidedAt), ...newStays].sort(compareStays);
  const stayIds = linkedStays.map(({ stay, ...personIds }) => {
    const previousStay = history[history.indexOf(stay) - 1];
    return insertImportedStay(context, stay, { ...personIds, animalId, previousStay });
  });
  if (storedAnimal) applyLatestStay(context, animalId, stayIds);
}

/** Each animal is written whole within one slice, so an interrupted import leaves no partial animal. */
export async function importAnimals(run: ImportRun, rows: StayRow[]): Promise<void> {
  const resolvePerson = createPersonResolver(run);
  await processInSlices(
    await groupRowsByAnimal(rows),
    (group) => importAnimal(run, resolvePerson, group),
    run.runSlice,
  );
}
