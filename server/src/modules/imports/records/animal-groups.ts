import { hashSha256 } from '../../../lib/tokens.ts';
import type { ValidRow } from '../import-tally.ts';
import type { ParsedStay, StayPeriod } from '../rows/parse-stay.ts';
import { processInSlices } from '../slices.ts';

/** Sorts after every date. */
const OPEN_END_DATE = '9999-12-31';

export type StayRow = ValidRow<ParsedStay>;

/** The rows of one animal, earliest stay first. */
export interface AnimalGroup {
  identity: { externalId: string } | { fingerprint: string };
  rows: StayRow[];
}

export function getEndDate(stay: StayPeriod): string {
  return stay.outcomeDate ?? OPEN_END_DATE;
}

function compareDates(first = '', second = ''): number {
  return Number(first > second) - Number(first < second);
}

export function compareStays(first: StayPeriod, second: StayPeriod): number {
  return (
    compareDates(first.intakeDate, second.intakeDate) || compareDates(getEndDate(first), getEndDate(second))
  );
}

function getGroupKey({ externalId, profile, intakeDate, intakeType }: ParsedStay): string {
  const { name, species, sex, breed, colour, microchip } = profile;
  return JSON.stringify(
    externalId ?? [name, species, sex, breed, colour, microchip, intakeDate, intakeType],
  ).toUpperCase();
}

/**
 * Groups `rows` by animal ID, ordered by first intake. A row without an ID is an animal of its own, identified by
 * its description and its index among identical rows, so that unnamed littermates stay separate.
 */
export async function groupRowsByAnimal(rows: StayRow[]): Promise<AnimalGroup[]> {
  const rowsByKey = new Map<string, StayRow[]>();
  await processInSlices(rows, (row) => {
    const key = getGroupKey(row.value);
    const groupRows = rowsByKey.get(key) ?? [];
    groupRows.push(row);
    rowsByKey.set(key, groupRows);
  });

  const groups: AnimalGroup[] = [];
  await processInSlices(rowsByKey, ([key, groupRows]) => {
    groupRows.sort((first, second) => compareStays(first.value, second.value));
    const externalId = groupRows[0]?.value.externalId;
    if (externalId) {
      groups.push({ identity: { externalId }, rows: groupRows });
    } else {
      const keyHash = hashSha256(key);
      groupRows.forEach((row, index) =>
        groups.push({ identity: { fingerprint: `${keyHash}:${index}` }, rows: [row] }),
      );
    }
  });
  return groups.sort((first, second) =>
    compareDates(first.rows[0]?.value.intakeDate, second.rows[0]?.value.intakeDate),
  );
}
