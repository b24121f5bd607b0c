import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../../context.ts';
import { definePreparedQuery } from '../../../db/connection.ts';
import { formatShortId } from '../../animals/animals.service.ts';
import { animals, stays, type Animal, type Stay } from '../../animals/animals.tables.ts';
import { importFingerprints } from '../fingerprints.tables.ts';
import type { AnimalGroup } from './animal-groups.ts';

export interface StoredAnimal extends Pick<Animal, 'id' | 'name' | 'species'> {
  /** Includes voided stays. */
  stays: Stay[];
}

function defineAnimalQuery(condition: SQL) {
  return definePreparedQuery((db) =>
    db
      .select({ id: animals.id, name: animals.name, species: animals.species })
      .from(animals)
      .where(and(eq(animals.orgId, sql.placeholder('orgId')), condition))
      .prepare(),
  );
}

const ANIMAL_QUERIES = {
  externalId: defineAnimalQuery(eq(animals.externalId, sql.placeholder('key'))),
  sequenceNumber: defineAnimalQuery(eq(animals.sequenceNumber, sql.placeholder('key'))),
  fingerprint: defineAnimalQuery(
    sql`${animals.id} = (select ${importFingerprints.animalId} from ${importFingerprints}
      where ${importFingerprints.orgId} = ${sql.placeholder('orgId')} and ${importFingerprints.fingerprint} = ${sql.placeholder('key')})`,
  ),
};

const getStaysQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(stays)
    .where(eq(stays.animalId, sql.placeholder('animalId')))
    .prepare(),
);

function findAnimalBy(
  context: OrgContext,
  keyName: keyof typeof ANIMAL_QUERIES,
  key: string | number,
): StoredAnimal | undefined {
  const animal = ANIMAL_QUERIES[keyName](context.db).get({ orgId: context.orgId, key });
  return animal && { ...animal, stays: getStaysQuery(context.db).all({ animalId: animal.id }) };
}

/** Finds an animal from this organisation's own export. Every organisation has the same short IDs, so a row must agree too. */
function findExportedAnimal(
  context: OrgContext,
  shortId: string,
  rows: AnimalGroup['rows'],
): StoredAnimal | undefined {
  const sequenceNumber = Number(shortId.replace(/\D/g, ''));
  const animal =
    formatShortId(sequenceNumber) === shortId
      ? findAnimalBy(context, 'sequenceNumber', sequenceNumber)
      : undefined;
  const hasMatchingRow = rows.some(
    ({ value: { profile, intakeDate } }) =>
      profile.name === animal?.name &&
      profile.species === animal.species &&
      animal.stays.some((stay) => stay.intakeDate === intakeDate),
  );
  return hasMatchingRow ? animal : undefined;
}

export function findStoredAnimal(
  context: OrgContext,
  { identity, rows }: AnimalGroup,
): StoredAnimal | undefined {
  if ('fingerprint' in identity) return findAnimalBy(context, 'fingerprint', identity.fingerprint);
  return (
    findAnimalBy(context, 'externalId', identity.externalId) ??
    findExportedAnimal(context, identity.externalId, rows)
  );
}
