import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { AnimalReference, KennelReference } from '@/services/api';

/** The longest code that fits a third of a phone's width. */
const MAX_SHORT_CODE_LENGTH = 11;

export function hasLongCode({ code }: { code: string }): boolean {
  return code.length > MAX_SHORT_CODE_LENGTH;
}

export function formatKennel({ code, ward }: KennelReference): string {
  return joinDetails(code, ward);
}

export function formatWardName(name: string): string {
  return name || t('kennels.noWard');
}

export function formatOccupantNames(occupants: AnimalReference[]): string {
  return occupants.map((occupant) => occupant.displayName).join(', ');
}
