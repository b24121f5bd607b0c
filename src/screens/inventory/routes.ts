import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';
import type { InventoryFilter } from '@/services/api';

export type InventoryRoutes = {
  Inventory: undefined;
  /** `filter` is the list from which the form was opened; the officer kit's presets the kit switch. */
  NewInventoryItem: { filter?: InventoryFilter } | undefined;
  InventoryItem: { itemId: string };
  EditInventoryItem: { itemId: string };
};

export const inventoryScreens: ScreenDefinitions<InventoryRoutes> = {
  Inventory: {
    path: 'inventory',
    component: createLazyScreen(() => import('./containers/InventoryScreen'), 'InventoryScreen'),
    access: 'inventory:read',
  },
  NewInventoryItem: {
    path: 'inventory/new',
    component: createLazyScreen(
      () => import('./containers/NewInventoryItemScreen'),
      'NewInventoryItemScreen',
    ),
    access: ['inventory:write', 'officerKit:write'],
    isEditor: true,
  },
  InventoryItem: {
    path: 'inventory/:itemId',
    component: createLazyScreen(() => import('./containers/InventoryItemScreen'), 'InventoryItemScreen'),
    access: 'inventory:read',
  },
  EditInventoryItem: {
    path: 'inventory/:itemId/edit',
    component: createLazyScreen(
      () => import('./containers/EditInventoryItemScreen'),
      'EditInventoryItemScreen',
    ),
    access: ['inventory:write', 'officerKit:write'],
    isEditor: true,
  },
};
