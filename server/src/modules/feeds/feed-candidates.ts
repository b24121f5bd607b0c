import { and, eq, exists, inArray, isNull, or } from 'drizzle-orm';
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

/** Returns the animals offered for adoption: adoptable ones, and fostered ones that are kept listed. */
export function listFeedCandidates(context: OrgContext, animalId?: string) {
  const keptListedPlacements = context.db
    .select({ id: outcomes.id })
    .from(outcomes)
    .where(and(eq(outcomes.animalId, animals.id), isActiveFoster, eq(outcomes.isKeptListed, true)));
  return (
    context.db
      .select({
        ...animalReferenceColumns,
        sequenceNumber: animals.sequenceNumber,
        breed: animals.breed,
        colour: animals.colour,
        sex: animals.sex,
        size: animals.size,
        estimatedBirthDate: animals.estimatedBirthDate,
        sterilised: animals.sterilised,
        goodWithDogs: animals.goodWithDogs,
        goodWithCats: animals.goodWithCats,
        goodWithChildren: animals.goodWithChildren,
        houseTrained: animals.houseTrained,
        hasSpecialNeeds: animals.hasSpecialNeeds,
        adoptionFeeCents: animals.adoptionFeeCents,
        description: animals.description,
        photoKeys: animals.photoKeys,
        intakeDate: animals.latestIntakeDate,
        isOnHold: hasActiveHold(getToday(context)).mapWith(Boolean),
      })
      .from(animals)
      .where(
        and(
          eq(animals.orgId, context.orgId),
          animalId ? eq(animals.id, animalId) : undefined,
          inArray(animals.status, ['adoptable', 'fostered']),
          isNull(animals.archivedAt),
          or(eq(animals.status, 'adoptable'), exists(keptListedPlacements)),
        ),
      )
      .all()
      // An ORDER BY would make SQLite walk the sequence index, which also holds every past animal.
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
  );
}

export type FeedCandidate = ReturnType<typeof listFeedCandidates>[number];

/** Returns the reasons that exclude `candidate` from every site. */
export function listCommonExclusionReasons(candidate: FeedCandidate): ExclusionReason[] {
  const reasons: ExclusionReason[] = [];
  if (candidate.isOnHold) reasons.push('on_hold');
  if (candidate.photoKeys.length === 0) reasons.push('no_photo');
  if (candidate.description.trim() === '') reasons.push('no_description');
  return reasons;
}

/** Adds to each candidate its breed mapping for `target`, and the reasons that exclude it from that site. */
export function assessCandidates(context: OrgContext, target: FeedTarget, candidates: FeedCandidate[]) {
  const mappings = context.db
    .select()
    .from(feedBreedMappings)
    .where(and(eq(feedBreedMappings.orgId, context.orgId), eq(feedBreedMappings.target, target)))
    .all();
  const mappedBreeds = new Map(
    mappings.map(({ species, breedKey, siteBreed }) => [`${species}:${breedKey}`, siteBreed]),
  );

  return candidates.map((candidate) => {
    const { species, breed, sex, size, estimatedBirthDate } = candidate;
    const mappingKey = `${species}:${toBreedKey(breed)}`;
    const traits = {
      species,
      breed,
      sex,
      size,
      estimatedBirthDate,
      mappedBreed: mappedBreeds.get(mappingKey) ?? null,
    };
    const reasons = [
      ...listCommonExclusionReasons(candidate),
      ...context.listingFeeds[target].listExclusionReasons(traits),
    ];
    return { candidate, traits, mappingKey, reasons };
  });
}

export type AssessedCandidate = ReturnType<typeof assessCandidates>[number];
