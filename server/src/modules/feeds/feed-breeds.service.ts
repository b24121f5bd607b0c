import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { deleteRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { toBreedKey } from '../../integrations/listing-feeds/breed-matching.ts';
import type { FeedTarget } from '../../integrations/listing-feeds/listing-feed.ts';
import { assessCandidates, listFeedCandidates } from './feed-candidates.ts';
import type { FeedBreed, SaveBreedMappingInput } from './feeds.schemas.ts';
import { feedBreedMappings } from './feeds.tables.ts';

/** Returns the breeds of the animals offered for adoption with the name that `target` receives, unmatched ones first. */
export function listFeedBreeds(context: OrgContext, target: FeedTarget): FeedBreed[] {
  const breeds = new Map<string, FeedBreed>();
  const assessed = assessCandidates(context, target, listFeedCandidates(context));
  for (const { candidate, mappingKey, mappedBreed } of assessed) {
    const breed = breeds.get(mappingKey) ?? {
      species: candidate.species,
      breed: candidate.breed,
      animalCount: 0,
      siteBreed: context.listingFeeds[target].matchBreed({ ...candidate, mappedBreed })?.primary ?? null,
      isMapped: mappedBreed !== null,
    };
    breed.animalCount += 1;
    breeds.set(mappingKey, breed);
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
