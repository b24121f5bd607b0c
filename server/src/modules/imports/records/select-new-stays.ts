import type { Stay } from '../../animals/animals.tables.ts';
import type { ImportTally } from '../import-tally.ts';
import type { StayPeriod } from '../rows/parse-stay.ts';
import { getEndDate, type StayRow } from './animal-groups.ts';

function hasSameIntake(first: StayPeriod, second: StayPeriod): boolean {
  return first.intakeDate === second.intakeDate && first.intakeType === second.intakeType;
}

function isSameStay(first: StayPeriod, second: StayPeriod): boolean {
  return (
    hasSameIntake(first, second) &&
    first.outcomeDate === second.outcomeDate &&
    first.outcomeType === second.outcomeType
  );
}

function areOverlapping(first: StayPeriod, second: StayPeriod): boolean {
  return first.intakeDate < getEndDate(second) && second.intakeDate < getEndDate(first);
}

/** An animal has at most one open stay, and that stay is its latest. Returns the reason why `stay` would break that. */
function findConflict(
  stay: StayPeriod,
  knownStays: StayPeriod[],
  fileStays: StayPeriod[],
): string | undefined {
  const openStay = knownStays.find((known) => known.outcomeDate === null);
  if (stay.outcomeDate === null) {
    if (openStay) return 'The animal already has a stay without an outcome';
    const hasLaterStay = [...knownStays, ...fileStays].some((other) => other.intakeDate > stay.intakeDate);
    return hasLaterStay ? 'No outcome, although the animal has a later stay' : undefined;
  }
  if (!openStay || openStay.intakeDate > stay.intakeDate) return undefined;
  const precedesOpenStay =
    stay.outcomeDate === openStay.intakeDate && fileStays.some((other) => isSameStay(other, openStay));
  return precedesOpenStay ? undefined : 'The animal is still in care in Tailstead. Record its outcome there';
}

/** Counts each of one animal's `rows` in `tally`, and returns those that become new stays. */
export function selectNewStays(tally: ImportTally, rows: StayRow[], storedStays: Stay[]): StayRow[] {
  const fileStays = rows.map((row) => row.value);
  const knownStays: StayPeriod[] = storedStays.filter((stay) => stay.voidedAt === null);
  // A stay that was imported open may have been closed in the app since.
  const staysClosedSince = storedStays.filter(
    (stored) => !fileStays.some((stay) => isSameStay(stay, stored)),
  );
  const newRows: StayRow[] = [];

  for (const row of rows) {
    const stay = row.value;
    const isDuplicate =
      [...storedStays, ...knownStays].some((known) => isSameStay(known, stay)) ||
      (stay.outcomeDate === null && staysClosedSince.some((stored) => hasSameIntake(stored, stay)));
    if (isDuplicate) {
      tally.countDuplicate();
      continue;
    }

    const value = stay.externalId ?? stay.profile.name;
    const conflict = findConflict(stay, knownStays, fileStays);
    if (conflict) {
      tally.countRejected(row.source, { message: conflict, value });
      continue;
    }

    if (knownStays.some((known) => areOverlapping(known, stay))) {
      row.notes.push({ message: 'Overlaps another stay of the same animal, and is kept as it is', value });
    }
    tally.countImported(row);
    knownStays.push(stay);
    newRows.push(row);
  }
  return newRows;
}
