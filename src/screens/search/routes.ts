import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { SearchScreen } from './containers/SearchScreen';

export type SearchRoutes = {
  Search: { search?: string } | undefined;
};

export const searchScreens: ScreenDefinitions<SearchRoutes> = {
  Search: { path: 'search', component: SearchScreen, access: 'account:manage' },
};
