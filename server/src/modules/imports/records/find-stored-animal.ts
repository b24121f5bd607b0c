import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../../context.ts';
import { definePreparedQuery } from '../../../db/connection.ts';
import { animals, stays, type Animal, type Stay } from '../../animals/animals.tables.ts';
import { importFingerprints } from '../fingerprints.tables.ts';
import type { AnimalGroup } from './animal-groups.ts';

/** The short ID and the end of the UUID: "A-0042 (1B9D6BCD)". */
const EXPORTED_ID = /^A-(\d+) \((\w{8})\)$/;

export interface StoredAnimal extends Pick<Animal, 'id' | 'species'> {
  /** Includes voided stays. */
  stays: Stay[];
}

function defineAnimalQuery(condition: SQL) {
  return definePreparedQuery((db) =>
    db
      .select({ id: animals.id, species: animals.species })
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

/** Finds an animal by the ID that this organisation's own export gave it. */
function findExportedAnimal(context: OrgContext, externalId: string): StoredAnimal | undefined {
  const [, sequenceNumber, idSuffix] = EXPORTED_ID.exec(externalId) ?? [];
  if (!idSuffix) return undefined;
  const animal = findAnimalBy(context, 'sequenceNumber', Number(sequenceNumber));
  return animal?.id.endsWith(idSuffix.toLowerCase()) ? animal : undefined;
}

export function findStoredAnimal(context: OrgContext, { identity }: AnimalGroup): StoredAnimal | undefined {
  if ('fingerprint' in identity) return findAnimalBy(context, 'fingerprint', identity.fingerprint);
  return (
    findAnimalBy(context, 'externalId', identity.externalId) ??
    findExportedAnimal(context, identity.externalId)
  );
}
