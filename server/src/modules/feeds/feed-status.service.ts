import type { OrgContext } from '../../context.ts';
import { FEED_TARGETS, type FeedTarget } from '../../integrations/listing-feeds/listing-feed.ts';
import { sumBy } from '../../lib/sum.ts';
import { findFeedAccount } from './feed-accounts.service.ts';
import { listCandidateGroups, type CandidateGroup } from './feed-candidates.ts';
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

function countAnimals(groups: CandidateGroup[]): number {
  return sumBy(groups, (group) => group.sequenceNumbers.length);
}

export function listFeedStatuses(context: OrgContext): FeedStatus[] {
  const groups = listCandidateGroups(context);
  return FEED_TARGETS.map((target) => {
    const { listReasons } = createSiteRules(context, target);
    const eligibleCount = countAnimals(groups.filter((group) => listReasons(group).length === 0));
    return {
      ...getAccountFields(context, target),
      target,
      isEnabled: isFeedEnabled(context, target),
      eligibleCount,
      excludedCount: countAnimals(groups) - eligibleCount,
      hasDelivered: listFeedRuns(context, { target, status: 'ok', limit: 1 }).items.length > 0,
      lastRun: listFeedRuns(context, { target, limit: 1 }).items[0] ?? null,
    };
  });
}
