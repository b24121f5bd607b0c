import { hashSha256 } from '../../../lib/tokens.ts';
import { mergeProfiles } from '../rows/parse-profile.ts';
import { parseStayRow, type ParsedStay } from '../rows/parse-stay.ts';
import { findStoredAnimal, type AnimalIdentity, type StoredAnimal } from './find-stored-animal.ts';
import type { ImportRun } from './import-run.ts';
import { createPersonResolver, type PersonResolver } from './person-importer.ts';
import { collectAnimalRows, importSortedRows } from './row-groups.ts';
import { selectNewStays, type NewStay, type StayRow } from './select-new-stays.ts';
import { getEndDate } from './stay-periods.ts';
import { insertImportedAnimal, refreshStoredAnimal } from './write-animal.ts';
import { insertPendingIntake, writeStays, type LinkedStay } from './write-stays.ts';

function hashDescription({ profile, intakeDate, intakeType }: ParsedStay): string {
  const { name, species, sex, breed, colour, microchip } = profile;
  return hashSha256(
    JSON.stringify([name, species, sex, breed, colour, microchip, intakeDate, intakeType]).toUpperCase(),
  );
}

function isAnotherAnimal({ species, stays }: StoredAnimal, rows: StayRow[]): boolean {
  return rows.every(
    ({ value }) =>
      value.profile.species !== species && !stays.some((stay) => stay.intakeDate === value.intakeDate),
  );
}

function linkPeople(resolvePerson: PersonResolver, stay: NewStay): LinkedStay {
  return {
    ...stay,
    sourcePersonId: stay.sourcePerson && resolvePerson(stay.sourcePerson).id,
    recipientId: stay.recipient && resolvePerson(stay.recipient).id,
  };
}

function importAnimal(
  run: ImportRun,
  resolvePerson: PersonResolver,
  identity: AnimalIdentity,
  rows: StayRow[],
): void {
  const { context, tally } = run;
  const storedAnimal = findStoredAnimal(context, identity);
  if (storedAnimal && isAnotherAnimal(storedAnimal, rows)) {
    const message = 'An animal of another species already has this ID';
    for (const row of rows) tally.countRejected(row.source, { message, value: row.value.externalId ?? '' });
    return;
  }

  const { newStays, earlierIntakes } = selectNewStays(run, rows, storedAnimal);
  const latestStay = newStays.at(-1);
  if (latestStay && !storedAnimal) tally.recordCounts.newAnimalCount++;
  if (latestStay && !latestStay.outcomeDate) tally.recordCounts.openStayCount++;
  const linkedIntakes = earlierIntakes.map((stay) => linkPeople(resolvePerson, stay));
  const linkedStays = newStays.map((stay) => linkPeople(resolvePerson, stay));
  if (run.isDryRun) return;

  const profiles = [...earlierIntakes, ...newStays].map((stay) => stay.profile);
  const animalId =
    storedAnimal?.id ??
    (latestStay && insertImportedAnimal(context, identity, profiles.reduce(mergeProfiles), latestStay));
  if (!animalId) return;
  for (const intake of linkedIntakes) insertPendingIntake(context, animalId, intake);
  const stayIds = writeStays(context, animalId, linkedStays, storedAnimal);
  if (storedAnimal) refreshStoredAnimal(context, animalId, stayIds);
}

/**
 * Imports animals in the order of their first intake. A row without an ID is an animal of its own, identified by its
 * description and its index among identical rows, so that unnamed littermates stay separate.
 */
export function importAnimals(run: ImportRun): Promise<void> {
  const resolvePerson = createPersonResolver(run);
  const collectRow = collectAnimalRows<ParsedStay>(run, (externalId, rows) =>
    importAnimal(run, resolvePerson, { externalId }, rows),
  );
  return importSortedRows(run, {
    parseRow: parseStayRow,
    getKeys: (stay) => ({
      groupKey: stay.externalId ?? hashDescription(stay),
      sortKey: stay.intakeDate + getEndDate(stay),
    }),
    importRow(row, position) {
      if (row.value.externalId) return collectRow(row, position);
      const fingerprint = `${position.groupKey}:${position.indexInGroup}`;
      importAnimal(run, resolvePerson, { fingerprint }, [row]);
    },
  });
}
