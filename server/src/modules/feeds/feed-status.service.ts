import type { OrgContext } from '../../context.ts';
import { InvalidCursorError } from '../../http/errors.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { FEED_TARGETS, type FeedTarget } from '../../integrations/listing-feeds/listing-feed.ts';
import { findFeedAccount } from './feed-accounts.service.ts';
import { assessCandidates, listFeedCandidates } from './feed-candidates.ts';
import { listFeedRuns } from './feed-runs.service.ts';
import type { FeedExclusion, FeedStatus } from './feeds.schemas.ts';

export function isFeedEnabled({ organisation }: OrgContext, target: FeedTarget): boolean {
  return target === 'a' ? organisation.feedAEnabled : organisation.feedBEnabled;
}

function getAccountFields(
  context: OrgContext,
  target: FeedTarget,
): Pick<FeedStatus, 'accountStatus' | 'hasHeaderRow'> {
  const account = findFeedAccount(context, target);
  if (account)
    return {
      accountStatus: account.isLoginRejected ? 'rejected' : 'saved',
      hasHeaderRow: account.hasHeaderRow,
    };
  return {
    accountStatus: context.listingFeeds[target].requiresAccount ? 'missing' : 'not_required',
    hasHeaderRow: false,
  };
}

export function listFeedStatuses(context: OrgContext): FeedStatus[] {
  const candidates = listFeedCandidates(context);
  return FEED_TARGETS.map((target) => {
    const eligibleCount = assessCandidates(context, target, candidates).filter(
      ({ reasons }) => reasons.length === 0,
    ).length;
    return {
      ...getAccountFields(context, target),
      target,
      isEnabled: isFeedEnabled(context, target),
      eligibleCount,
      excludedCount: candidates.length - eligibleCount,
      hasDelivered: listFeedRuns(context, { target, status: 'ok', limit: 1 }).items.length > 0,
      lastRun: listFeedRuns(context, { target, limit: 1 }).items[0] ?? null,
    };
  });
}

/** The sites' rules run in their adapters, so this list is filtered in memory. Its cursor is a sequence number. */
export function listFeedExclusions(
  context: OrgContext,
  { cursor = '0', limit }: PageQuery,
): Page<FeedExclusion> {
  if (!/^\d+$/.test(cursor)) throw new InvalidCursorError();
  const candidates = listFeedCandidates(context).filter(
    ({ sequenceNumber }) => sequenceNumber > Number(cursor),
  );
  const assessments = FEED_TARGETS.map((target) => ({
    target,
    assessed: assessCandidates(context, target, candidates),
  }));

  const exclusions = candidates.flatMap((animal, index) => {
    const siteReasons = assessments.map(({ target, assessed }) => ({
      target,
      reasons: assessed[index]?.reasons ?? [],
    }));
    if (siteReasons.every((site) => site.reasons.length === 0)) return [];
    const reasons = [...new Set(siteReasons.flatMap((site) => site.reasons))].map((reason) => ({
      reason,
      targets: siteReasons.filter((site) => site.reasons.includes(reason)).map((site) => site.target),
    }));
    return { animal, breed: animal.breed, reasons };
  });
  const lastItem = exclusions.length > limit ? exclusions[limit - 1] : undefined;
  return {
    items: exclusions.slice(0, limit),
    nextCursor: lastItem ? String(lastItem.animal.sequenceNumber) : null,
  };
}
