import type { OrgContext } from '../../context.ts';
import { runInTransaction } from '../../db/connection.ts';
import type { FeedTarget } from '../../integrations/listing-feeds/listing-feed.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { listActiveUsers } from '../users/users.service.ts';
import { getFailureNotificationKey, recordFeedRun, uploadFeed } from './feed-runs.service.ts';
import { isFeedEnabled } from './feed-status.service.ts';

/** Throws after a failure that may be temporary, so that the scheduler tries again. */
export async function runNightlyFeed(context: OrgContext, target: FeedTarget): Promise<void> {
  if (!isFeedEnabled(context, target)) return;
  const result = await uploadFeed(context, target);
  runInTransaction(context.db, () => {
    recordFeedRun(context, result, 'nightly');
    if (!result.error) return;
    notifyUsers(context, listActiveUsers(context), {
      kind: 'feed_failed',
      title: `${context.listingFeeds[target].name} was not updated`,
      body: result.error,
      link: { type: 'listing_feeds', id: null },
      readPermission: 'feeds:run',
      replacementKey: getFailureNotificationKey(target),
    });
  });
  if (result.isRetryable) throw new Error(`Upload to feed target ${target} failed: ${result.error}`);
}
