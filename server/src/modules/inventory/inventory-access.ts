import type { RequestContext } from '../../context.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { hasPermission } from '../users/permissions.ts';
import type { InventoryItem, StockMovement } from './inventory.tables.ts';

type UserContext = Pick<RequestContext, 'user'>;

/** Managing covers creating, editing, archiving, receiving and recounting. */
export function canManageItem(context: UserContext, item: { isOfficerKit?: boolean }): boolean {
  if (hasPermission(context, 'inventory:write')) return true;
  return item.isOfficerKit === true && hasPermission(context, 'officerKit:write');
}

export function assertCanManageItem(context: UserContext, item: { isOfficerKit?: boolean }): void {
  if (!canManageItem(context, item)) throw new ForbiddenError();
}

export function canCorrectMovement(
  context: UserContext,
  item: InventoryItem,
  movement: StockMovement,
): boolean {
  return (
    canManageItem(context, item) || (movement.kind === 'use' && movement.recordedById === context.user.id)
  );
}
