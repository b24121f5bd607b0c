import { t } from '@/i18n';
import { toOptions, type Option } from '@/lib/options';
import type { Species } from '@/services/api';

/** Every species, after a null option that stands for any of them. */
export const ANY_SPECIES_OPTIONS: Option<Species | null>[] = [
  { value: null, label: t('animals.filters.anySpecies') },
  ...toOptions(t('labels.species', { returnObjects: true })),
];
