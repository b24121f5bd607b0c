import { lazy } from 'react';
import type { ScreenDefinitions } from '@/navigation/screen-definition';
import type { FeedTarget } from '@/services/api';

export type FeedsRoutes = {
  ListingFeeds: undefined;
  FeedBreeds: { target?: FeedTarget } | undefined;
};

export const feedsScreens: ScreenDefinitions<FeedsRoutes> = {
  ListingFeeds: {
    path: 'listing-sites',
    component: lazy(async () => ({
      default: (await import('./containers/ListingFeedsScreen')).ListingFeedsScreen,
    })),
    access: 'feeds:run',
  },
  FeedBreeds: {
    path: 'listing-sites/breeds',
    component: lazy(async () => ({
      default: (await import('./containers/FeedBreedsScreen')).FeedBreedsScreen,
    })),
    access: 'feeds:configure',
    isEditor: true,
  },
};
