import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { InvalidCursorError } from '../../http/errors.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { FEED_TARGETS } from '../../integrations/listing-feeds/listing-feed.ts';
import { animals } from '../animals/animals.tables.ts';
import { findFeedAccount } from './feed-accounts.service.ts';
import {
  findCandidateProfile,
  listCandidates,
  listExcludedSequenceNumbers,
  type Candidate,
} from './feed-candidates.ts';
import { createSiteRules, type SiteRules } from './feed-eligibility.ts';
import { isFeedEnabled } from './feed-status.service.ts';
import type { FeedExclusion, ListingGap } from './feeds.schemas.ts';

function listGaps(sites: SiteRules[], candidate: Candidate): ListingGap[] {
  const gaps: ListingGap[] = [];
  for (const { target, listReasons } of sites) {
    for (const reason of listReasons(candidate)) {
      const gap = gaps.find((other) => other.reason === reason);
      if (gap) gap.targets.push(target);
      else gaps.push({ reason, targets: [target] });
    }
  }
  return gaps;
}

/** The sites' rules run in their adapters, so they filter groups of animals in memory. The cursor is a sequence number. */
export function listFeedExclusions(
  context: OrgContext,
  { cursor = '0', limit }: PageQuery,
): Page<FeedExclusion> {
  if (!/^\d+$/.test(cursor)) throw new InvalidCursorError();
  const sites = FEED_TARGETS.map((target) => createSiteRules(context, target));
  const sequenceNumbers = listExcludedSequenceNumbers(context, (traits) =>
    sites.some((site) => !site.acceptsTraits(traits)),
  )
    .filter((sequenceNumber) => sequenceNumber > Number(cursor))
    .sort((first, second) => first - second);
  return {
    items: listCandidates(context, sequenceNumbers.slice(0, limit)).map((animal) => ({
      animal,
      breed: animal.breed,
      reasons: listGaps(sites, animal),
    })),
    nextCursor: sequenceNumbers.length > limit ? String(sequenceNumbers[limit - 1]) : null,
  };
}

/** Returns what keeps an offered animal off the sites that the organisation uses, or off either while it uses none. */
export function listListingGaps(context: OrgContext, animalId: string): ListingGap[] {
  getRecord(context, animals, animalId);
  const candidate = findCandidateProfile(context, animalId);
  if (!candidate) return [];
  const usedTargets = FEED_TARGETS.filter(
    (target) => isFeedEnabled(context, target) || findFeedAccount(context, target),
  );
  const targets = usedTargets.length > 0 ? usedTargets : FEED_TARGETS;
  return listGaps(
    targets.map((target) => createSiteRules(context, target)),
    candidate,
  );
}
