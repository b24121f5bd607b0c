import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import type { InventoryCategory, InventoryItem } from '@/services/api';
import type { BadgeProps } from '../Badge';
import type { TonedIcon } from '../IconTile';

export const CATEGORY_TILES: Record<InventoryCategory, TonedIcon> = {
  medication: { icon: 'medical-outline', tone: 'tertiary' },
  medical: { icon: 'medkit-outline', tone: 'danger' },
  food: { icon: 'restaurant-outline', tone: 'warning' },
  cleaning: { icon: 'sparkles-outline', tone: 'success' },
  equipment: { icon: 'construct-outline', tone: 'info' },
  other: { icon: 'cube-outline', tone: 'neutral' },
};

/** `unit` is typed by the user, usually as a plural. A regular English plural is made singular for a quantity of 1. */
export function formatQuantity(quantity: number, unit: string): string {
  const singularUnit = unit.replace(/ies$/, 'y').replace(/(x|ch|sh|ss)es$|([^s])s$/, '$1$2');
  return `${formatNumber(quantity)} ${Math.abs(quantity) === 1 ? singularUnit : unit}`;
}

/** Returns null for an active item that is above its reorder level. */
export function getStockBadge({ isArchived, isLowStock, quantity }: InventoryItem): BadgeProps | null {
  if (isArchived) return { label: t('inventory.filters.archived') };
  if (quantity < 0) return { label: t('inventory.needsRecount'), tone: 'danger' };
  if (quantity === 0) return { label: t('inventory.outOfStock'), tone: 'danger' };
  return isLowStock ? { label: t('inventory.filters.low_stock'), tone: 'warning' } : null;
}

export function describeStock(
  { name, unit }: Pick<InventoryItem, 'name' | 'unit'>,
  quantity: number,
): string {
  return t('inventory.quantityLeft', { name, quantity: formatQuantity(quantity, unit) });
}
