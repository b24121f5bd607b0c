import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { toBreedKey } from '../../integrations/listing-feeds/breed-matching.ts';
import type { FeedTarget } from '../../integrations/listing-feeds/listing-feed.ts';
import type { Candidate, CandidateTraits } from './feed-candidates.ts';
import type { ExclusionReason } from './feeds.schemas.ts';
import { feedBreedMappings } from './feeds.tables.ts';

type SpeciesBreed = Pick<CandidateTraits, 'species' | 'breed'>;

export function toMappingKey({ species, breed }: SpeciesBreed): string {
  return `${species}:${toBreedKey(breed)}`;
}

/** Returns the reasons that exclude an animal from every site. */
export function listCommonReasons(candidate: Candidate): ExclusionReason[] {
  const reasons: ExclusionReason[] = [];
  if (candidate.isOnHold) reasons.push('on_hold');
  if (!candidate.hasPhoto) reasons.push('no_photo');
  if (!candidate.hasDescription) reasons.push('no_description');
  return reasons;
}

/** Combines the rules of the site `target` with the organisation's breed mappings for it. */
export function createSiteRules(context: OrgContext, target: FeedTarget) {
  const mappings = context.db
    .select()
    .from(feedBreedMappings)
    .where(and(eq(feedBreedMappings.orgId, context.orgId), eq(feedBreedMappings.target, target)))
    .all();
  const mappedBreeds = new Map(
    mappings.map(({ species, breedKey, siteBreed }) => [
      toMappingKey({ species, breed: breedKey }),
      siteBreed,
    ]),
  );

  function getMappedBreed(traits: SpeciesBreed): string | null {
    return mappedBreeds.get(toMappingKey(traits)) ?? null;
  }

  function listSiteReasons({
    species,
    breed,
    size,
    hasSex,
    hasBirthDate,
  }: CandidateTraits): ExclusionReason[] {
    const mappedBreed = getMappedBreed({ species, breed });
    return context.listingFeeds[target].listExclusionReasons({
      species,
      breed,
      size,
      hasSex,
      hasBirthDate,
      mappedBreed,
    });
  }

  return {
    target,
    getMappedBreed,
    acceptsTraits: (traits: CandidateTraits) => listSiteReasons(traits).length === 0,
    listReasons: (candidate: Candidate) => [...listCommonReasons(candidate), ...listSiteReasons(candidate)],
  };
}

export type SiteRules = ReturnType<typeof createSiteRules>;
