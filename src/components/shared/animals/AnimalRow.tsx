import { joinDetails } from '@/lib/format';
import type { AnimalSummary } from '@/services/api';
import { AnimalPhoto } from '../AnimalPhoto';
import { ListRow, type ListRowProps } from '../ListRow';
import { formatBreed, formatLocation, getSecondaryId } from './animal-text';
import { AnimalStatusBadge } from './AnimalStatusBadge';

export function AnimalRow({ animal, ...rowProps }: { animal: AnimalSummary } & Partial<ListRowProps>) {
  return (
    <ListRow
      title={animal.displayName}
      subtitle={joinDetails(getSecondaryId(animal), formatBreed(animal), formatLocation(animal))}
      leading={<AnimalPhoto animal={animal} />}
      trailing={<AnimalStatusBadge status={animal.status} />}
      {...rowProps}
    />
  );
}
