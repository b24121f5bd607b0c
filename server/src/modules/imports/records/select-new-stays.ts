import type { ValidRow } from '../import-tally.ts';
import { hasOutcomeColumn } from '../mapping/import-fields.ts';
import type { ParsedStay, StayPeriod } from '../rows/parse-stay.ts';
import { IN_CARE_MESSAGE, type StoredAnimal } from './find-stored-animal.ts';
import type { ImportRun } from './import-run.ts';
import { areOverlapping, hasSameIntake, isSameStay } from './stay-periods.ts';

export type StayRow = ValidRow<ParsedStay>;

export interface NewStay extends ParsedStay {
  /** The stored open stay that has this intake, and gets this outcome. */
  closesStayId?: string;
}

/** An animal has at most one open stay, and that stay is its latest. Returns the reason why `stay` would break that. */
function findConflict(
  stay: StayPeriod,
  otherStays: StayPeriod[],
  fileStays: StayPeriod[],
): string | undefined {
  const openStay = otherStays.find((other) => other.outcomeDate === null);
  if (!openStay || openStay.intakeDate > stay.intakeDate) return undefined;
  if (stay.outcomeDate === null) return 'The animal already has a stay without an outcome';
  const precedesOpenStay =
    stay.outcomeDate === openStay.intakeDate && fileStays.some((other) => isSameStay(other, openStay));
  return precedesOpenStay ? undefined : IN_CARE_MESSAGE;
}

/**
 * Counts each of one animal's `rows` in the tally. Returns those that become stays or close the open one, and the
 * intakes that must wait for a file of outcomes.
 */
export function selectNewStays({ tally, mapping }: ImportRun, rows: StayRow[], animal?: StoredAnimal) {
  const { stays: storedStays = [], validStays = [], pendingIntakes = [], openStay } = animal ?? {};
  const fileStays = rows.map((row) => row.value);
  let knownStays: StayPeriod[] = validStays;
  // A stay that was imported open may have been closed since.
  const changedStays = storedStays.filter((stored) => !fileStays.some((stay) => isSameStay(stay, stored)));
  const closableStay = changedStays.find((stay) => stay === openStay && !animal?.isManagedInApp);
  const newStays: NewStay[] = [];
  const earlierIntakes: ParsedStay[] = [];

  function isDuplicate(stay: ParsedStay): boolean {
    if ([...storedStays, ...newStays].some((known) => isSameStay(known, stay))) return true;
    const knownIntakes = [...changedStays, ...pendingIntakes, ...earlierIntakes];
    return stay.outcomeDate === null && knownIntakes.some((intake) => hasSameIntake(intake, stay));
  }

  function lacksOutcome({ intakeDate, outcomeDate }: ParsedStay): boolean {
    return outcomeDate === null && [...validStays, ...fileStays].some((stay) => stay.intakeDate > intakeDate);
  }

  function addEarlierIntake(row: StayRow, value: string): void {
    if (hasOutcomeColumn(mapping.columns))
      return tally.countRejected(row.source, {
        message: 'No outcome, although the animal has a later stay',
        value,
      });
    row.notes.push({ message: 'An earlier stay, which appears once its outcome is imported', value });
    tally.countImported(row);
    earlierIntakes.push(row.value);
  }

  function addStay(row: StayRow, value: string): void {
    const stay = row.value;
    const isClosing = closableStay && knownStays.includes(closableStay) && hasSameIntake(stay, closableStay);
    const otherStays = knownStays.filter((known) => !isClosing || known !== closableStay);
    const conflict = findConflict(stay, otherStays, fileStays);
    if (conflict) return tally.countRejected(row.source, { message: conflict, value });
    if (otherStays.some((other) => areOverlapping(other, stay)))
      row.notes.push({ message: 'Overlaps another stay of the same animal, and is kept as it is', value });
    tally.countImported(row);
    knownStays = [...otherStays, stay];
    newStays.push(isClosing ? { ...stay, closesStayId: closableStay.id } : stay);
  }

  for (const row of rows) {
    const label = row.value.externalId ?? row.value.profile.name;
    if (isDuplicate(row.value)) tally.countDuplicate();
    else if (lacksOutcome(row.value)) addEarlierIntake(row, label);
    else addStay(row, label);
  }
  return { newStays, earlierIntakes };
}
