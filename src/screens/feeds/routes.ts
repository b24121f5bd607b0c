import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';
import type { FeedTarget } from '@/services/api';

export type FeedsRoutes = {
  ListingFeeds: undefined;
  FeedBreeds: { target?: FeedTarget } | undefined;
};

export const feedsScreens: ScreenDefinitions<FeedsRoutes> = {
  ListingFeeds: {
    path: 'listing-sites',
    component: createLazyScreen(() => import('./containers/ListingFeedsScreen'), 'ListingFeedsScreen'),
    access: 'feeds:run',
  },
  FeedBreeds: {
    path: 'listing-sites/breeds',
    component: createLazyScreen(() => import('./containers/FeedBreedsScreen'), 'FeedBreedsScreen'),
    access: 'feeds:configure',
  },
};
