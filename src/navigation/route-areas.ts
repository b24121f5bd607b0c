import { DESTINATIONS, type Destination } from './destinations';
import { screens } from './screens';

/** The first path segments that belong to a destination besides its own. */
const EXTRA_ROOT_SEGMENTS: Partial<Record<Destination['route'], string[]>> = {
  Animals: ['intake', 'medications'],
  Outcomes: ['unsent-signatures'],
  Medical: ['vet-visits'],
  Calendar: ['events'],
  Accounting: ['invoices', 'donations', 'donor-statements', 'expenses'],
  Admin: ['imports', 'export'],
};

const ROOT_SEGMENTS = new Map(Object.entries(screens).map(([name, { path }]) => [name, path.split('/')[0]]));

/** Returns the destination whose area contains the screen, judged by the first segment of its path. */
export function findRouteDestination(routeName: string): Destination | undefined {
  const segment = ROOT_SEGMENTS.get(routeName);
  if (segment === undefined) return undefined;
  return DESTINATIONS.find(
    ({ route }) => ROOT_SEGMENTS.get(route) === segment || EXTRA_ROOT_SEGMENTS[route]?.includes(segment),
  );
}
