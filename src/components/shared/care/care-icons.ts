import type { CareKind } from '@/services/api';
import type { IconName } from '../Icon';

export const CARE_ICONS: Record<CareKind, IconName> = {
  fed: 'restaurant-outline',
  cleaned: 'sparkles-outline',
  walked: 'walk-outline',
  note: 'chatbox-ellipses-outline',
  concern: 'alert-circle-outline',
};
