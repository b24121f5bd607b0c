import type { IconName } from '@/components/shared/Icon';
import type { FeedTarget } from '@/services/api';
import type { Tone } from '@/theme/colors';

export const SITE_TILES: Record<FeedTarget, { icon: IconName; tone: Tone }> = {
  a: { icon: 'paw-outline', tone: 'tertiary' },
  b: { icon: 'heart-outline', tone: 'info' },
};
