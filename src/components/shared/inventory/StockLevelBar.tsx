import type { InventoryItem } from '@/services/api';
import { ProgressBar } from '../ProgressBar';

/** Without a `targetQuantity`, the bar is full at this multiple of the reorder level. */
const DEFAULT_TARGET_RATIO = 3;

export function StockLevelBar({ item }: { item: InventoryItem }) {
  const total = item.targetQuantity ?? Math.max(item.quantity, item.reorderAt * DEFAULT_TARGET_RATIO);
  return <ProgressBar value={item.quantity} total={total} color={item.isLowStock ? 'accent' : 'primary'} />;
}
