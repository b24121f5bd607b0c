import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { AnimalReference, KennelReference } from '@/services/api';

export function formatKennel({ code, ward }: KennelReference): string {
  return joinDetails(code, ward);
}

export function formatWardName(name: string): string {
  return name || t('kennels.noWard');
}

export function formatOccupantNames(occupants: AnimalReference[]): string {
  return occupants.map((occupant) => occupant.displayName).join(', ');
}
