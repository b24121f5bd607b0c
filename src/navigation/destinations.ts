import type { IconName } from '@/components/shared/Icon';
import { useSession } from '@/context/SessionContext';
import type { en } from '@/i18n/en';
import type { Permission } from '@/services/api';
import type { Tone } from '@/theme/colors';

export interface Destination {
  route: keyof typeof en.navigation.destinations;
  group: 'tabs' | keyof typeof en.navigation.groups;
  /** The filled icon, shown while the destination is active. */
  icon: Exclude<IconName, `${string}-outline` | `${string}-sharp` | `logo-${string}`>;
  tone: Tone;
  permission: Permission;
}

/** Read by the tab bar, the sidebar and the module tiles. */
export const DESTINATIONS: Destination[] = [
  { route: 'Home', group: 'tabs', icon: 'home', tone: 'success', permission: 'account:manage' },
  { route: 'Animals', group: 'tabs', icon: 'paw', tone: 'success', permission: 'animals:read' },
  { route: 'Tasks', group: 'tabs', icon: 'checkbox', tone: 'info', permission: 'tasks:own' },
  { route: 'Kennels', group: 'tabs', icon: 'grid', tone: 'warning', permission: 'kennels:read' },
  {
    route: 'More',
    group: 'tabs',
    icon: 'ellipsis-horizontal-circle',
    tone: 'neutral',
    permission: 'account:manage',
  },
  { route: 'Outcomes', group: 'placement', icon: 'heart', tone: 'success', permission: 'outcomes:read' },
  { route: 'People', group: 'placement', icon: 'people', tone: 'info', permission: 'people:read' },
  {
    route: 'LostReports',
    group: 'placement',
    icon: 'search',
    tone: 'tertiary',
    permission: 'lostReports:read',
  },
  { route: 'ListingFeeds', group: 'placement', icon: 'globe', tone: 'warning', permission: 'feeds:run' },
  { route: 'Rounds', group: 'operations', icon: 'sunny', tone: 'warning', permission: 'care:read' },
  { route: 'Medical', group: 'operations', icon: 'medkit', tone: 'danger', permission: 'medical:read' },
  { route: 'Calendar', group: 'operations', icon: 'calendar', tone: 'tertiary', permission: 'calendar:read' },
  { route: 'Officer', group: 'operations', icon: 'shield', tone: 'info', permission: 'cases:read' },
  { route: 'Licences', group: 'operations', icon: 'ribbon', tone: 'info', permission: 'licences:read' },
  {
    route: 'Accounting',
    group: 'operations',
    icon: 'wallet',
    tone: 'success',
    permission: 'accounting:read',
  },
  { route: 'Inventory', group: 'operations', icon: 'cube', tone: 'warning', permission: 'inventory:read' },
  {
    route: 'Reports',
    group: 'operations',
    icon: 'bar-chart',
    tone: 'tertiary',
    permission: 'reports:animals',
  },
  { route: 'Files', group: 'operations', icon: 'folder', tone: 'neutral', permission: 'files:read' },
  { route: 'EndOfLife', group: 'operations', icon: 'leaf', tone: 'neutral', permission: 'euthanasia:write' },
  {
    route: 'Admin',
    group: 'organisation',
    icon: 'settings',
    tone: 'info',
    permission: 'organisation:configure',
  },
  {
    route: 'Training',
    group: 'organisation',
    icon: 'play-circle',
    tone: 'success',
    permission: 'account:manage',
  },
];

export function isTabRoute(routeName: string): boolean {
  return DESTINATIONS.some(({ route, group }) => route === routeName && group === 'tabs');
}

/** Returns the destinations that the signed-in user may open. */
export function useDestinations(): Destination[] {
  const { permissions } = useSession();
  return DESTINATIONS.filter(({ permission }) => permissions.includes(permission));
}
