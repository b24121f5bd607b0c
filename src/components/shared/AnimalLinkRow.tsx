import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { AnimalReference } from '@/services/api';
import { AnimalPhoto } from './AnimalPhoto';
import { ListRow, type ListRowProps } from './ListRow';

/** A ListRow that shows an animal with its photo and opens it. */
export function AnimalLinkRow({ animal, ...rowProps }: { animal: AnimalReference } & Partial<ListRowProps>) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={animal.displayName}
      subtitle={joinDetails(
        animal.displayName !== animal.shortId && animal.shortId,
        t(`labels.species.${animal.species}`),
      )}
      leading={<AnimalPhoto animal={animal} />}
      onPress={() => navigation.push('Animal', { animalId: animal.id })}
      {...rowProps}
    />
  );
}
