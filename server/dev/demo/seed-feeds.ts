import { FEED_TARGETS } from '../../src/integrations/listing-feeds/listing-feed.ts';
import { saveFeedAccount } from '../../src/modules/feeds/feed-accounts.service.ts';
import { runNightlyFeed } from '../../src/modules/feeds/feeds.jobs.ts';
import { updateOrganisation } from '../../src/modules/organisations/organisations.service.ts';
import type { DemoShelter } from './demo-shelter.ts';

const HISTORY_DAY_COUNT = 4;
const NIGHTLY_RUN_TIMES = { a: '02:01', b: '02:00' };

export async function seedFeeds(shelter: DemoShelter): Promise<void> {
  const context = shelter.getContext('admin');
  updateOrganisation(context, {
    updatedAt: context.organisation.updatedAt,
    feedAEnabled: true,
    feedBEnabled: true,
  });
  for (const target of FEED_TARGETS) {
    saveFeedAccount(context, {
      target,
      username: 'willowcreek',
      password: 'demo',
      shelterId: 'CA000',
      hasHeaderRow: false,
    });
    for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo--) {
      await runNightlyFeed(
        { ...shelter.getContext('admin', { daysAgo, time: NIGHTLY_RUN_TIMES[target] }), userId: null },
        target,
      );
    }
  }
}
