import { and, count, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { countWhere, isInLargeList } from '../../db/expressions.ts';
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

const { hasSex, hasBirthDate, hasPhoto, hasDescription } = LISTING_FLAGS;

/** Matches the animals for which `listCommonReasons` is empty. */
const isComplete = sql`(${hasPhoto} and ${hasDescription} and ${animals.id} not in ${heldAnimalIds})`;

const traitColumns = {
  species: animals.species,
  breed: animals.breed,
  size: animals.size,
  hasSex,
  hasBirthDate,
};
const candidateColumns = {
  ...animalReferenceColumns,
  ...traitColumns,
  sequenceNumber: animals.sequenceNumber,
  hasPhoto,
  hasDescription,
  isOnHold: hasActiveHold(today).mapWith(Boolean),
};

/** Groups the offered animals by the traits that a site's rules read. */
function defineGroupsQuery<Aggregates extends Record<string, SQL>>(aggregates: Aggregates) {
  return definePreparedQuery((db) =>
    db
      .select({ ...traitColumns, aggregates })
      .from(animals)
      .where(and(isInOrganisation, isOffered))
      .groupBy(...Object.values(traitColumns))
      .prepare(),
  );
}

function defineProfilesQuery(condition: SQL) {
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

const getGroupCountsQuery = defineGroupsQuery({
  animalCount: count(),
  completeCount: countWhere(isComplete),
});
const getBreedCountsQuery = definePreparedQuery((db) => {
  const { species, breed, size } = animals;
  return db
    .select({ species, breed, size, animalCount: count() })
    .from(animals)
    .where(and(isInOrganisation, isOffered))
    .groupBy(species, breed, size)
    .prepare();
});
const getGroupMembersQuery = defineGroupsQuery({
  sequenceNumbersJson: sql<string>`json_group_array(${animals.sequenceNumber})`,
  incompleteNumbersJson: sql<string>`json_group_array(${animals.sequenceNumber}) filter (where not ${isComplete})`,
});
// The repeated status condition gives SQLite a range of `animals_status`.
const getProfilesQuery = defineProfilesQuery(inArray(animals.status, ['adoptable', 'fostered']));
const getProfileQuery = defineProfilesQuery(eq(animals.id, sql.placeholder('animalId')));
const getCandidatesQuery = definePreparedQuery((db) =>
  db
    .select(candidateColumns)
    .from(animals)
    .where(and(isInOrganisation, isInLargeList(animals.sequenceNumber, sql.placeholder('sequenceNumbers'))))
    .orderBy(animals.sequenceNumber)
    .prepare(),
);

function getParameters(context: OrgContext) {
  return { orgId: context.orgId, today: getToday(context) };
}

export function countCandidatesByTraits(context: OrgContext) {
  return getGroupCountsQuery(context.db).all(getParameters(context));
}

export function countCandidatesByBreed({ db, orgId }: OrgContext) {
  return getBreedCountsQuery(db).all({ orgId });
}

/** Returns the sequence numbers of the offered animals that have a common reason, or whose traits satisfy `isRefused`. */
export function listExcludedSequenceNumbers(
  context: OrgContext,
  isRefused: (traits: CandidateTraits) => boolean,
): number[] {
  return getGroupMembersQuery(context.db)
    .all(getParameters(context))
    .flatMap((group) =>
      JSON.parse(
        isRefused(group) ? group.aggregates.sequenceNumbersJson : group.aggregates.incompleteNumbersJson,
      ),
    );
}

export function listCandidates(context: OrgContext, sequenceNumbers: number[]) {
  return getCandidatesQuery(context.db).all({ ...getParameters(context), sequenceNumbers });
}

/** Returns the offered animals with every field of a listing. */
export function listCandidateProfiles(context: OrgContext) {
  return getProfilesQuery(context.db).all(getParameters(context));
}

/** Returns undefined when the animal is not offered. */
export function findCandidateProfile(context: OrgContext, animalId: string) {
  return getProfileQuery(context.db).get({ ...getParameters(context), animalId });
}

export type CandidateTraits = Pick<Candidate, keyof typeof traitColumns>;
export type Candidate = ReturnType<typeof listCandidates>[number];
export type CandidateProfile = ReturnType<typeof listCandidateProfiles>[number];
