import { and, isNull, lte } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { hasPermission } from '../users/permissions.ts';
import { listActiveUsers } from '../users/users.service.ts';
import type { User } from '../users/users.tables.ts';
import { canManageItem } from './inventory-access.ts';
import { inventoryItems, type InventoryItem } from './inventory.tables.ts';

export const lowStockCondition = and(
  isNull(inventoryItems.archivedAt),
  lte(inventoryItems.quantity, inventoryItems.reorderAt),
);

export function isLowStock(item: InventoryItem): boolean {
  return !item.archivedAt && item.quantity <= item.reorderAt;
}

function isAlertRecipient(context: OrgContext, user: User, item: InventoryItem): boolean {
  return (
    user.id === context.userId ||
    canManageItem({ user }, item) ||
    (item.category === 'medication' && hasPermission({ user }, 'veterinary:write'))
  );
}

export function alertLowStock(context: OrgContext, item: InventoryItem): void {
  const recipients = listActiveUsers(context).filter((user) => isAlertRecipient(context, user, item));
  notifyUsers(context, recipients, {
    kind: 'low_stock',
    title: item.quantity > 0 ? `Running low: ${item.name}` : `Out of stock: ${item.name}`,
    body: `${Math.max(item.quantity, 0)} left, reorder at ${item.reorderAt} ${item.unit}`,
    link: { type: 'inventory_item', id: item.id },
    readPermission: 'inventory:read',
    replacementKey: `low_stock:${item.id}`,
  });
}
