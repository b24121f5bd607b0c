import { and, eq, not, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { createOrgContext, type Dependencies, type OrgContext } from '../../context.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Download } from '../../http/route.ts';
import type { FeedTarget } from '../../integrations/listing-feeds/listing-feed.ts';
import { generateToken } from '../../lib/tokens.ts';
import { resizeToJpeg } from '../files/images.ts';
import { getOrganisation } from '../organisations/organisations.service.ts';
import { findCandidateProfile, type CandidateProfile } from './feed-candidates.ts';
import { listCommonReasons } from './feed-eligibility.ts';
import { feedListings } from './feeds.tables.ts';

const MAX_PHOTO_EDGE = 1600;

function isListedOn(context: OrgContext, target: FeedTarget) {
  return and(eq(feedListings.orgId, context.orgId), eq(feedListings.target, target));
}

function toPhotoFileName(photoKey: string): string {
  return `${photoKey}.jpg`;
}

/** Returns a function that yields an animal's public photo URLs, and stores a token for an animal that has none. */
export function createPhotoUrlIssuer(
  context: OrgContext,
  target: FeedTarget,
): (animal: CandidateProfile) => string[] {
  const rows = context.db.select().from(feedListings).where(isListedOn(context, target)).all();
  const storedTokens = new Map(rows.map(({ animalId, photoToken }) => [animalId, photoToken]));
  const insertQuery = context.db
    .insert(feedListings)
    .values({
      orgId: context.orgId,
      target,
      animalId: sql.placeholder('animalId'),
      photoToken: sql.placeholder('photoToken'),
    })
    .prepare();

  return function issuePhotoUrls({ id: animalId, photoKeys }) {
    const photoToken = storedTokens.get(animalId) ?? generateToken();
    if (!storedTokens.has(animalId)) insertQuery.run({ animalId, photoToken });
    return photoKeys.map(
      (key) => `${context.publicUrl}/api/listing-photos/${photoToken}/${toPhotoFileName(key)}`,
    );
  };
}

export function revokeUnlistedPhotoTokens(
  context: OrgContext,
  target: FeedTarget,
  listedAnimalIds: string[],
): void {
  const isUnlisted = not(isInLargeList(feedListings.animalId, listedAnimalIds));
  context.db
    .delete(feedListings)
    .where(and(isListedOn(context, target), isUnlisted))
    .run();
}

/** Serves a photo only while its animal is still eligible, which can end before the next feed run. */
export async function downloadListingPhoto(
  dependencies: Dependencies,
  photoToken: string,
  fileName: string,
): Promise<Download> {
  const listing = dependencies.db
    .select()
    .from(feedListings)
    .where(eq(feedListings.photoToken, photoToken))
    .get();
  if (!listing) throw new NotFoundError();
  const context = createOrgContext(dependencies, getOrganisation(dependencies, listing.orgId));
  const candidate = findCandidateProfile(context, listing.animalId);
  if (!candidate || listCommonReasons(candidate).length > 0) throw new NotFoundError();
  const photoKey = candidate.photoKeys.find((key) => toPhotoFileName(key) === fileName);
  if (!photoKey) throw new NotFoundError();

  const content = await resizeToJpeg(sharp(dependencies.fileStore.getPath(photoKey)), MAX_PHOTO_EDGE);
  return { fileName, contentType: 'image/jpeg', content, isInline: true };
}
