import type { TonedIcon } from '@/components/shared/IconTile';
import type { FeedTarget } from '@/services/api';

export const SITE_TILES: Record<FeedTarget, TonedIcon> = {
  a: { icon: 'paw-outline', tone: 'tertiary' },
  b: { icon: 'heart-outline', tone: 'info' },
};
