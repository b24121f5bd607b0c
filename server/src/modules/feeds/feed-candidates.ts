import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getToday } from '../../lib/dates.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { hasListableStatus, LISTING_FLAGS } from '../animals/listing-index.ts';
import { hasActiveHold, isActiveHold } from '../holds/hold-conditions.ts';
import { holds } from '../holds/holds.tables.ts';
import { isActiveFoster } from '../outcomes/outcome-conditions.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';

const orgId = sql.placeholder('orgId');
const today = sql.placeholder('today');

/** Matches the animals offered for adoption: adoptable ones, and fostered ones that are kept listed. */
const isOffered = and(
  hasListableStatus,
  or(
    sql`+${animals.status} = 'adoptable'`,
    sql`${animals.id} in (select ${outcomes.animalId} from ${outcomes}
      where ${outcomes.orgId} = ${orgId} and ${isActiveFoster} and ${outcomes.isKeptListed})`,
  ),
);
const isInOrganisation = eq(animals.orgId, orgId);
const heldAnimalIds = sql`(select ${holds.animalId} from ${holds} where ${holds.orgId} = ${orgId} and ${isActiveHold(today)})`;

const traitColumns = { species: animals.species, breed: animals.breed, size: animals.size, ...LISTING_FLAGS };
const candidateColumns = {
  ...animalReferenceColumns,
  ...traitColumns,
  sequenceNumber: animals.sequenceNumber,
  isOnHold: hasActiveHold(today).mapWith(Boolean),
};

function defineGroupsQuery(isOnHold: boolean, condition: SQL | undefined) {
  return definePreparedQuery((db) =>
    db
      .select({
        ...traitColumns,
        isOnHold: sql`${Number(isOnHold)}`.mapWith(Boolean),
        sequenceNumbers: sql`json_group_array(${animals.sequenceNumber})`.mapWith((json): number[] =>
          JSON.parse(json),
        ),
      })
      .from(animals)
      .where(and(isOffered, condition))
      .groupBy(...Object.values(traitColumns))
      .prepare(),
  );
}

function defineProfilesQuery(condition?: SQL) {
  return definePreparedQuery((db) =>
    db
      .select({
        ...candidateColumns,
        sex: animals.sex,
        estimatedBirthDate: animals.estimatedBirthDate,
        description: animals.description,
        colour: animals.colour,
        sterilised: animals.sterilised,
        goodWithDogs: animals.goodWithDogs,
        goodWithCats: animals.goodWithCats,
        goodWithChildren: animals.goodWithChildren,
        houseTrained: animals.houseTrained,
        hasSpecialNeeds: animals.hasSpecialNeeds,
        adoptionFeeCents: animals.adoptionFeeCents,
        photoKeys: animals.photoKeys,
        intakeDate: animals.latestIntakeDate,
      })
      .from(animals)
      .where(and(isInOrganisation, isOffered, condition))
      // The unary plus keeps SQLite off the sequence index, which also holds every past animal.
      .orderBy(sql`+${animals.sequenceNumber}`)
      .prepare(),
  );
}

// A hold is not in the index, so grouping by it would need a sort. The few held animals are looked up by id instead.
const GROUPS_QUERIES = [
  defineGroupsQuery(false, and(isInOrganisation, sql`${animals.id} not in ${heldAnimalIds}`)),
  defineGroupsQuery(true, sql`${animals.id} in ${heldAnimalIds}`),
];
const getProfilesQuery = defineProfilesQuery();
const getProfileQuery = defineProfilesQuery(eq(animals.id, sql.placeholder('animalId')));
const getCandidatesQuery = definePreparedQuery((db) =>
  db
    .select(candidateColumns)
    .from(animals)
    .where(
      and(
        isInOrganisation,
        sql`${animals.sequenceNumber} in (select value from json_each(${sql.placeholder('sequenceNumbers')}))`,
      ),
    )
    .orderBy(animals.sequenceNumber)
    .prepare(),
);

function getParameters(context: OrgContext) {
  return { orgId: context.orgId, today: getToday(context) };
}

/** Returns the offered animals, grouped by the traits that decide whether a site accepts them. */
export function listCandidateGroups(context: OrgContext) {
  return GROUPS_QUERIES.flatMap((getQuery) => getQuery(context.db).all(getParameters(context)));
}

export function listCandidates(context: OrgContext, sequenceNumbers: number[]) {
  return getCandidatesQuery(context.db).all({
    ...getParameters(context),
    sequenceNumbers: JSON.stringify(sequenceNumbers),
  });
}

/** Returns the offered animals with every field of a listing. */
export function listCandidateProfiles(context: OrgContext) {
  return getProfilesQuery(context.db).all(getParameters(context));
}

/** Returns undefined when the animal is not offered. */
export function findCandidateProfile(context: OrgContext, animalId: string) {
  return getProfileQuery(context.db).get({ ...getParameters(context), animalId });
}

export type CandidateGroup = ReturnType<typeof listCandidateGroups>[number];
export type CandidateTraits = Omit<CandidateGroup, 'sequenceNumbers'>;
export type CandidateProfile = ReturnType<typeof listCandidateProfiles>[number];
