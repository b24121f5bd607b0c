import { and, eq, exists, inArray, isNull, or, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { toBreedKey } from '../../integrations/listing-feeds/breed-matching.ts';
import type { FeedTarget } from '../../integrations/listing-feeds/listing-feed.ts';
import { getToday } from '../../lib/dates.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { hasActiveHold } from '../holds/hold-conditions.ts';
import { isActiveFoster } from '../outcomes/outcome-conditions.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';
import type { ExclusionReason } from './feeds.schemas.ts';
import { feedBreedMappings } from './feeds.tables.ts';

/** Matches the animals offered for adoption: adoptable ones, and fostered ones that are kept listed. */
function isOffered(context: OrgContext) {
  const keptListedPlacements = context.db
    .select({ id: outcomes.id })
    .from(outcomes)
    .where(and(eq(outcomes.animalId, animals.id), isActiveFoster, eq(outcomes.isKeptListed, true)));
  return and(
    eq(animals.orgId, context.orgId),
    inArray(animals.status, ['adoptable', 'fostered']),
    isNull(animals.archivedAt),
    or(eq(animals.status, 'adoptable'), exists(keptListedPlacements)),
  );
}

// The unary plus keeps SQLite off the sequence index, which also holds every past animal.
const candidateOrder = sql`+${animals.sequenceNumber}`;

function getCandidateColumns(context: OrgContext) {
  return {
    ...animalReferenceColumns,
    sequenceNumber: animals.sequenceNumber,
    breed: animals.breed,
    sex: animals.sex,
    size: animals.size,
    estimatedBirthDate: animals.estimatedBirthDate,
    description: animals.description,
    isOnHold: hasActiveHold(getToday(context)).mapWith(Boolean),
  };
}

/** Returns the offered animals with the fields that decide whether a site accepts them. */
export function listFeedCandidates(context: OrgContext) {
  return context.db
    .select(getCandidateColumns(context))
    .from(animals)
    .where(isOffered(context))
    .orderBy(candidateOrder)
    .all();
}

/** Like `listFeedCandidates`, with every field of a listing. */
export function listCandidateProfiles(context: OrgContext, animalId?: string) {
  return context.db
    .select({
      ...getCandidateColumns(context),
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
    .where(and(isOffered(context), animalId ? eq(animals.id, animalId) : undefined))
    .orderBy(candidateOrder)
    .all();
}

export type CandidateProfile = ReturnType<typeof listCandidateProfiles>[number];
export type FeedCandidate = ReturnType<typeof listFeedCandidates>[number];

/** Returns the reasons that exclude `candidate` from every site. */
export function listCommonExclusionReasons(candidate: FeedCandidate): ExclusionReason[] {
  const reasons: ExclusionReason[] = [];
  if (candidate.isOnHold) reasons.push('on_hold');
  if (!candidate.photoKey) reasons.push('no_photo');
  if (candidate.description.trim() === '') reasons.push('no_description');
  return reasons;
}

/** Adds to each candidate its breed mapping for `target`, and the reasons that exclude it from that site. */
export function assessCandidates<Candidate extends FeedCandidate>(
  context: OrgContext,
  target: FeedTarget,
  candidates: Candidate[],
) {
  const mappings = context.db
    .select()
    .from(feedBreedMappings)
    .where(and(eq(feedBreedMappings.orgId, context.orgId), eq(feedBreedMappings.target, target)))
    .all();
  const mappedBreeds = new Map(
    mappings.map(({ species, breedKey, siteBreed }) => [`${species}:${breedKey}`, siteBreed]),
  );

  function assessTraits({ species, breed, sex, size, estimatedBirthDate }: FeedCandidate) {
    const mappingKey = `${species}:${toBreedKey(breed)}`;
    const mappedBreed = mappedBreeds.get(mappingKey) ?? null;
    const traits = { species, breed, sex, size, estimatedBirthDate, mappedBreed };
    return {
      mappingKey,
      mappedBreed,
      siteReasons: context.listingFeeds[target].listExclusionReasons(traits),
    };
  }

  // Breed matching is slow, so equal traits are assessed once. A site only requires that a birth date exists.
  const assessments = new Map<string, ReturnType<typeof assessTraits>>();
  return candidates.map((candidate) => {
    const { species, breed, sex, size, estimatedBirthDate } = candidate;
    const traitsKey = [species, breed, sex, size, estimatedBirthDate === null].join();
    const assessment = assessments.get(traitsKey) ?? assessTraits(candidate);
    assessments.set(traitsKey, assessment);
    const { mappingKey, mappedBreed, siteReasons } = assessment;
    return {
      candidate,
      mappingKey,
      mappedBreed,
      reasons: [...listCommonExclusionReasons(candidate), ...siteReasons],
    };
  });
}

export type AssessedCandidate = ReturnType<typeof assessCandidates<CandidateProfile>>[number];
