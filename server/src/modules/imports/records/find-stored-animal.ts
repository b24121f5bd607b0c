import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../../context.ts';
import { definePreparedQuery } from '../../../db/connection.ts';
import { animals, stays, type Animal, type Stay } from '../../animals/animals.tables.ts';
import { importFingerprints } from '../fingerprints.tables.ts';
import { pendingIntakes, type PendingIntake } from '../pending-intakes.tables.ts';

/** The short ID and the end of the UUID: "A-0042 (1B9D6BCD)". */
const EXPORTED_ID = /^A-(\d+) \((\w{8})\)$/;

export const IN_CARE_MESSAGE = 'The animal is still in care in Tailstead. Record its outcome there';

export type AnimalIdentity = { externalId: string } | { fingerprint: string };

export interface StoredAnimal extends Pick<Animal, 'id' | 'species'> {
  /** Includes voided stays. */
  stays: Stay[];
  validStays: Stay[];
  openStay: Stay | undefined;
  /** Earliest first. */
  pendingIntakes: PendingIntake[];
  /** True once staff have housed, fostered or offered the animal. An import then does not close its stay. */
  isManagedInApp: boolean;
}

function defineAnimalQuery(condition: SQL) {
  return definePreparedQuery((db) =>
    db
      .select({
        id: animals.id,
        species: animals.species,
        status: animals.status,
        kennelId: animals.kennelId,
      })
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

const getPendingIntakesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(pendingIntakes)
    .where(eq(pendingIntakes.animalId, sql.placeholder('animalId')))
    .orderBy(pendingIntakes.intakeDate)
    .prepare(),
);

function findAnimalBy(
  context: OrgContext,
  keyName: keyof typeof ANIMAL_QUERIES,
  key: string | number,
): StoredAnimal | undefined {
  const animal = ANIMAL_QUERIES[keyName](context.db).get({ orgId: context.orgId, key });
  if (!animal) return undefined;
  const animalStays = getStaysQuery(context.db).all({ animalId: animal.id });
  const validStays = animalStays.filter((stay) => stay.voidedAt === null);
  return {
    ...animal,
    stays: animalStays,
    validStays,
    openStay: validStays.find((stay) => stay.outcomeDate === null),
    pendingIntakes: getPendingIntakesQuery(context.db).all({ animalId: animal.id }),
    isManagedInApp: animal.status !== 'in_care' || animal.kennelId !== null,
  };
}

/** Finds an animal by the ID that this organisation's own export gave it. */
function findExportedAnimal(context: OrgContext, externalId: string): StoredAnimal | undefined {
  const [, sequenceNumber, idSuffix] = EXPORTED_ID.exec(externalId) ?? [];
  if (!idSuffix) return undefined;
  const animal = findAnimalBy(context, 'sequenceNumber', Number(sequenceNumber));
  return animal?.id.endsWith(idSuffix.toLowerCase()) ? animal : undefined;
}

export function findStoredAnimal(context: OrgContext, identity: AnimalIdentity): StoredAnimal | undefined {
  if ('fingerprint' in identity) return findAnimalBy(context, 'fingerprint', identity.fingerprint);
  return (
    findAnimalBy(context, 'externalId', identity.externalId) ??
    findExportedAnimal(context, identity.externalId)
  );
}
