import { adoptAPetSite } from '../../src/integrations/listing-feeds/adopt-a-pet.ts';
import type {
  FeedAccount,
  FeedFile,
  ListingFeed,
  ListingSite,
} from '../../src/integrations/listing-feeds/listing-feed.ts';
import { petfinderSite } from '../../src/integrations/listing-feeds/petfinder.ts';

const DEFAULT_ACCOUNT: FeedAccount = { username: '', password: '', shelterId: 'DEV1', hasHeaderRow: true };

export interface FakeListingFeed extends ListingFeed {
  /** The files of the latest upload. */
  uploadedFiles: FeedFile[];
}

/** Formats the site's real files and keeps them in memory. It needs no account and accepts every animal. */
function createFakeListingFeed(site: ListingSite): FakeListingFeed {
  return {
    ...site,
    requiresAccount: false,
    uploadedFiles: [],
    listExclusionReasons: () => [],
    async upload(listings, account) {
      this.uploadedFiles = site.formatFiles(listings, account ?? DEFAULT_ACCOUNT);
    },
  };
}

export function createFakeListingFeeds() {
  return { a: createFakeListingFeed(petfinderSite), b: createFakeListingFeed(adoptAPetSite) };
}
