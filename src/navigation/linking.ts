import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { getServerUrl } from '@/services/device/server-url';
import { isTabRoute } from './destinations';
import { screens } from './screens';
import type { StackRoutes } from './types';

const paths = Object.entries(screens).map(([name, { path }]) => [name, path] as const);

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [Linking.createURL('/'), getServerUrl()],
  config: {
    // Puts the tabs under a deep-linked screen, so that Back leads to Home.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(paths.filter(([name]) => isTabRoute(name))) },
      ...Object.fromEntries(paths.filter(([name]) => !isTabRoute(name))),
    },
  },
};
