import type { TonedIcon } from '@/components/shared/IconTile';

export const MEDICAL_ICONS = {
  vaccination: { icon: 'shield-checkmark-outline', tone: 'success' },
  weight: { icon: 'scale-outline', tone: 'warning' },
  vet_visit: { icon: 'medkit-outline', tone: 'info' },
  procedure: { icon: 'bandage-outline', tone: 'danger' },
  dose: { icon: 'medical', tone: 'tertiary' },
  office: { icon: 'business-outline', tone: 'info' },
} satisfies Record<string, TonedIcon>;
