import { lazy, type ComponentType } from 'react';
import type { Permission } from '@/services/api';

export interface ScreenDefinition {
  /** The deep link and browser path. Parameters that it does not name become query parameters. */
  path: string;
  /** Reads its parameters with `useRouteParams`. */
  component: ComponentType;
  /** A permission, a list of which any one suffices, 'signedOut', or 'public' for a screen that opens either way. */
  access: Permission | Permission[] | 'signedOut' | 'public';
  /** Set for a screen that only changes data: it does not open while the subscription is read-only. */
  isEditor?: boolean;
  /** Hides the sidebar and the top bar, and disables the back gesture. */
  isFullScreen?: boolean;
}

export type ScreenDefinitions<Routes> = Record<keyof Routes, ScreenDefinition>;

/** Returns a component that calls `importModule` on its first render and shows the export `exportName`. */
export function createLazyScreen<Name extends string>(
  importModule: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  exportName: Name,
): ComponentType {
  return lazy<ComponentType>(async () => ({ default: (await importModule())[exportName] }));
}

export function canAccessScreen({ access }: ScreenDefinition, permissions: Permission[]): boolean {
  if (access === 'signedOut' || access === 'public') return true;
  return [access].flat().some((permission) => permissions.includes(permission));
}
