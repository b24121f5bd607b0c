import type { ValidRow } from '../import-tally.ts';
import type { PendingIntake } from '../pending-intakes.tables.ts';
import { parseOutcomeRow, type ParsedOutcome } from '../rows/parse-stay.ts';
import { findStoredAnimal, IN_CARE_MESSAGE, type StoredAnimal } from './find-stored-animal.ts';
import type { ImportRun } from './import-run.ts';
import { createPersonResolver, type PersonResolver } from './person-importer.ts';
import { collectAnimalRows, importSortedRows } from './row-groups.ts';
import { hasSameOutcome } from './stay-periods.ts';
import { refreshStoredAnimal } from './write-animal.ts';
import { writeStays, type LinkedStay } from './write-stays.ts';

type OutcomeRow = ValidRow<ParsedOutcome>;

/** Returns the intake that `outcome` ends: the earliest unmatched one with no other intake before the outcome's date. */
function matchIntake(
  animal: StoredAnimal,
  unmatchedIntakes: Set<PendingIntake>,
  { outcomeDate, outcomeType }: ParsedOutcome,
  rows: OutcomeRow[],
): PendingIntake | { message: string } {
  if (rows.some(({ value }) => value.outcomeDate === outcomeDate && value.outcomeType !== outcomeType))
    return { message: 'The animal has two outcomes on one day, so their order is unknown' };
  const earlierDates = [...animal.validStays, ...animal.pendingIntakes]
    .map(({ intakeDate }) => intakeDate)
    .filter((date) => date < outcomeDate);
  const [intake, nextIntake] = [...unmatchedIntakes].filter(
    ({ intakeDate }) => intakeDate <= outcomeDate && earlierDates.every((date) => date <= intakeDate),
  );
  if (!intake) return { message: 'The intake before this outcome is missing' };
  if (intake.intakeDate === nextIntake?.intakeDate)
    return { message: 'The animal has two intakes on one day, so their order is unknown' };
  return intake === animal.openStay && animal.isManagedInApp ? { message: IN_CARE_MESSAGE } : intake;
}

/** Counts each of one animal's `rows` in the tally, and returns the new outcomes with their intakes. */
function pairOutcomes({ tally }: ImportRun, animal: StoredAnimal, rows: OutcomeRow[]) {
  const unmatchedIntakes = new Set(animal.pendingIntakes);
  if (animal.openStay) unmatchedIntakes.add(animal.openStay);
  const pairedStays: (ParsedOutcome & Omit<LinkedStay, 'recipientId'>)[] = [];
  for (const row of rows) {
    if ([...animal.stays, ...pairedStays].some((stay) => hasSameOutcome(stay, row.value))) {
      tally.countDuplicate();
      continue;
    }
    const match = matchIntake(animal, unmatchedIntakes, row.value, rows);
    if ('message' in match) {
      tally.countRejected(row.source, { ...match, value: row.value.externalId });
      continue;
    }
    tally.countImported(row);
    unmatchedIntakes.delete(match);
    const closesStayId = match === animal.openStay ? animal.openStay.id : undefined;
    pairedStays.push({ ...match, ...row.value, closesStayId });
  }
  return pairedStays;
}

function importAnimalOutcomes(
  run: ImportRun,
  resolvePerson: PersonResolver,
  externalId: string,
  rows: OutcomeRow[],
): void {
  const { context, tally } = run;
  const animal = findStoredAnimal(context, { externalId });
  if (!animal) {
    const message = 'No animal has this ID. Import the intakes first';
    for (const row of rows) tally.countRejected(row.source, { message, value: externalId });
    return;
  }
  const stays = pairOutcomes(run, animal, rows).map((stay) => ({
    ...stay,
    recipientId: stay.recipient && resolvePerson(stay.recipient).id,
  }));
  if (!run.isDryRun) refreshStoredAnimal(context, animal.id, writeStays(context, animal.id, stays, animal));
}

/** Imports a file of outcomes whose intakes were imported before. */
export function importOutcomes(run: ImportRun): Promise<void> {
  const resolvePerson = createPersonResolver(run);
  return importSortedRows(run, {
    parseRow: parseOutcomeRow,
    getKeys: ({ externalId, outcomeDate }) => ({ groupKey: externalId, sortKey: outcomeDate }),
    importRow: collectAnimalRows<ParsedOutcome>(run, (externalId, rows) =>
      importAnimalOutcomes(run, resolvePerson, externalId, rows),
    ),
  });
}
