import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { deleteRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { toBreedKey } from '../../integrations/listing-feeds/breed-matching.ts';
import type { FeedTarget } from '../../integrations/listing-feeds/listing-feed.ts';
import { countCandidatesByBreed } from './feed-candidates.ts';
import { createSiteRules, toMappingKey } from './feed-eligibility.ts';
import type { FeedBreed, SaveBreedMappingInput } from './feeds.schemas.ts';
import { feedBreedMappings } from './feeds.tables.ts';

/** Returns the breeds of the animals offered for adoption with the name that `target` receives, unmatched ones first. */
export function listFeedBreeds(context: OrgContext, target: FeedTarget): FeedBreed[] {
  const breeds = new Map<string, FeedBreed>();
  const { getMappedBreed } = createSiteRules(context, target);
  for (const { species, breed, size, animalCount } of countCandidatesByBreed(context)) {
    const mappingKey = toMappingKey({ species, breed });
    const mappedBreed = getMappedBreed({ species, breed });
    const match = context.listingFeeds[target].matchBreed({ species, breed, size, mappedBreed });
    const previous = breeds.get(mappingKey);
    breeds.set(mappingKey, {
      species,
      breed,
      animalCount: (previous?.animalCount ?? 0) + animalCount,
      // A match can depend on the size, and a breed needs attention while any of its animals has none.
      siteBreed: match && previous?.siteBreed !== null ? match.primary : null,
      isMapped: mappedBreed !== null,
    });
  }
  return [...breeds.values()]
    .filter(({ species }) => species in context.listingFeeds[target].breeds)
    .sort(
      (first, second) =>
        Number(first.siteBreed !== null) - Number(second.siteBreed !== null) ||
        first.breed.localeCompare(second.breed),
    );
}

/** Accepts a `siteBreed` outside the bundled list, because the sites revise their breed names. */
export function saveBreedMapping(
  context: OrgContext,
  { target, species, breed, siteBreed }: SaveBreedMappingInput,
): void {
  const breedKey = toBreedKey(breed);
  const mapping = context.db
    .select()
    .from(feedBreedMappings)
    .where(
      and(
        eq(feedBreedMappings.orgId, context.orgId),
        eq(feedBreedMappings.target, target),
        eq(feedBreedMappings.species, species),
        eq(feedBreedMappings.breedKey, breedKey),
      ),
    )
    .get();
  if (mapping && siteBreed) updateRecord(context, feedBreedMappings, mapping.id, { siteBreed });
  else if (mapping) deleteRecord(context, feedBreedMappings, mapping.id);
  else if (siteBreed) insertRecord(context, feedBreedMappings, { target, species, breedKey, siteBreed });
}
