import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { defineQueryVariants } from '../../db/connection.ts';
import { toSortKey } from '../../lib/text.ts';
import { animals, isOnSiteAnimal } from '../animals/animals.tables.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { aggregateIds, listAnimalIds } from './round-care.ts';

/** The key of the animals on site that have no kennel. */
export const NO_KENNEL_WARD_KEY = 'none';
const WARD_KEY_PREFIX = 'in:';

/** `wardName` is null for an animal without a kennel, and empty for a kennel without a ward. */
export function toWardKey(wardName: string | null): string {
  return wardName === null ? NO_KENNEL_WARD_KEY : WARD_KEY_PREFIX + wardName;
}

/** The condition for `from(kennels).crossJoin(animals)`, in which SQLite reads the kennels in the board's order. */
export function isWardOccupant(isOneWard: boolean): SQL | undefined {
  const isRequestedWard = and(
    eq(kennels.wardSortKey, sql.placeholder('wardSortKey')),
    eq(kennels.ward, sql.placeholder('ward')),
  );
  return and(
    eq(kennels.orgId, sql.placeholder('orgId')),
    isOneWard ? isRequestedWard : undefined,
    eq(animals.kennelId, kennels.id),
  );
}

/** Returns the values of the placeholders in `isWardOccupant`. */
export function getWardValues({ orgId }: OrgContext, wardKey = '') {
  const ward = wardKey.slice(WARD_KEY_PREFIX.length);
  return { orgId, ward, wardSortKey: toSortKey(ward) };
}

const getOccupiedWardsQuery = defineQueryVariants((db, isOneWard: boolean) =>
  db
    .select({ name: kennels.ward, animalIds: aggregateIds(animals.id) })
    .from(kennels)
    .crossJoin(animals)
    .where(isWardOccupant(isOneWard))
    .groupBy(kennels.wardSortKey, kennels.ward)
    .orderBy(kennels.wardSortKey, kennels.ward)
    .prepare(),
);

function listOccupiedWards(context: OrgContext, wardKey?: string) {
  return getOccupiedWardsQuery(context.db, Boolean(wardKey)).all(getWardValues(context, wardKey));
}

export function listWardAnimalIds(context: OrgContext, wardKey: string): string[] {
  return wardKey === NO_KENNEL_WARD_KEY
    ? listAnimalIds(context, and(isOnSiteAnimal, isNull(animals.kennelId)))
    : listOccupiedWards(context, wardKey).flatMap((ward) => ward.animalIds);
}

/** Returns the wards that have animals, followed by the animals without a kennel. */
export function listRoundWards(context: OrgContext): { name: string | null; animalIds: string[] }[] {
  const wards = listOccupiedWards(context);
  const animalIds = listWardAnimalIds(context, NO_KENNEL_WARD_KEY);
  return animalIds.length > 0 ? [...wards, { name: null, animalIds }] : wards;
}
