import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { AnimalReference } from '@/services/api';
import { AnimalPhoto } from './AnimalPhoto';
import { getSecondaryId } from './animals/animal-text';
import { ListRow, type ListRowProps } from './ListRow';

/** A ListRow that shows an animal with its photo and opens it. */
export function AnimalLinkRow({ animal, ...rowProps }: { animal: AnimalReference } & Partial<ListRowProps>) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={animal.displayName}
      subtitle={joinDetails(getSecondaryId(animal), t(`labels.species.${animal.species}`))}
      leading={<AnimalPhoto animal={animal} />}
      onPress={() => navigation.push('Animal', { animalId: animal.id })}
      {...rowProps}
    />
  );
}
