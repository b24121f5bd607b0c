import { t } from '@/i18n';
import { formatAge } from '@/lib/age';
import { joinDetails } from '@/lib/format';
import type { AnimalReference, AnimalStatus, AnimalSummary } from '@/services/api';

export function hasOpenStay(status: AnimalStatus): boolean {
  return status === 'in_care' || status === 'adoptable' || status === 'fostered';
}

/** Returns the short ID, or '' when it already serves as the animal's name. */
export function getSecondaryId({ displayName, shortId }: AnimalReference): string {
  return displayName === shortId ? '' : shortId;
}

export function formatNameWithId(animal: AnimalReference): string {
  return joinDetails(animal.displayName, getSecondaryId(animal));
}

export function formatBreed(animal: AnimalSummary): string {
  return animal.breed || t(`labels.species.${animal.species}`);
}

/** "Beagle mix · Male · 2 yr" */
export function formatTraits(animal: AnimalSummary, ageStyle: 'short' | 'long' = 'short'): string {
  return joinDetails(
    formatBreed(animal),
    animal.sex !== 'unknown' && t(`labels.sex.${animal.sex}`),
    formatAge(animal.ageDays, ageStyle),
  );
}

/** "A-1042 · Beagle mix · Male · about 2 years" */
export function formatIdAndTraits(animal: AnimalSummary): string {
  return joinDetails(getSecondaryId(animal), formatTraits(animal, 'long'));
}

export function formatLocation(animal: AnimalSummary): string {
  return animal.status === 'fostered' ? t('animals.fosterHome') : (animal.kennel?.code ?? '');
}

/** Returns the length of the open stay, or '' without one. */
export function formatTimeInCare({ status, daysInCare }: AnimalSummary): string {
  if (daysInCare === null || !hasOpenStay(status)) return '';
  return daysInCare === 0 ? t('common.today') : t('common.dayCount', { count: daysInCare });
}

/** "A-1042 · D3 · 9 days" */
export function formatStayLine(animal: AnimalSummary): string {
  return joinDetails(getSecondaryId(animal), formatLocation(animal), formatTimeInCare(animal));
}
