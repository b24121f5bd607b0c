import type { OrgContext } from '../../context.ts';
import { FEED_TARGETS, type FeedTarget } from '../../integrations/listing-feeds/listing-feed.ts';
import { sumBy } from '../../lib/sum.ts';
import { findFeedAccount } from './feed-accounts.service.ts';
import { countCandidatesByTraits } from './feed-candidates.ts';
import { createSiteRules } from './feed-eligibility.ts';
import { listFeedRuns } from './feed-runs.service.ts';
import type { FeedStatus } from './feeds.schemas.ts';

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
  const groups = countCandidatesByTraits(context);
  const offeredCount = sumBy(groups, ({ aggregates }) => aggregates.animalCount);
  return FEED_TARGETS.map((target) => {
    const { acceptsTraits } = createSiteRules(context, target);
    const eligibleCount = sumBy(groups, (group) =>
      acceptsTraits(group) ? group.aggregates.completeCount : 0,
    );
    return {
      ...getAccountFields(context, target),
      target,
      isEnabled: isFeedEnabled(context, target),
      eligibleCount,
      excludedCount: offeredCount - eligibleCount,
      hasDelivered: listFeedRuns(context, { target, status: 'ok', limit: 1 }).items.length > 0,
      lastRun: listFeedRuns(context, { target, limit: 1 }).items[0] ?? null,
    };
  });
}
