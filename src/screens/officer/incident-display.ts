import type { IconName } from '@/components/shared/Icon';
import { t } from '@/i18n';
import type { Call, CallPriority, IncidentType, Position } from '@/services/api';
import type { IncidentLocation } from '@/services/device/location';
import type { Tone } from '@/theme/colors';

export const INCIDENT_ICONS: Record<IncidentType, IconName> = {
  stray: 'paw-outline',
  injured: 'bandage-outline',
  cruelty: 'hand-left-outline',
  bite: 'warning-outline',
  nuisance: 'volume-high-outline',
  wildlife: 'leaf-outline',
  deceased: 'flower-outline',
  other: 'chatbubble-ellipses-outline',
};

export const PRIORITY_TONES: Record<CallPriority, Tone> = {
  routine: 'info',
  urgent: 'warning',
  emergency: 'danger',
};

export function getCallTone({ status, priority }: Call): Tone {
  return status === 'open' ? PRIORITY_TONES[priority] : 'neutral';
}

/** Uses a decimal point in every locale, as maps apps expect. */
export function formatPosition({ latitude, longitude }: Position): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

export function getLocationLabel({ location, position }: IncidentLocation): string {
  return location || (position ? t('officer.pinnedLocation') : '');
}
