import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AnimalStatusBadge } from '@/components/shared/animals/AnimalStatusBadge';
import { Avatar } from '@/components/shared/Avatar';
import { ListRow } from '@/components/shared/ListRow';
import { joinDetails } from '@/lib/format';
import type { SearchResult } from '@/services/api';

export function SearchResultRow({ result, onPress }: { result: SearchResult; onPress: () => void }) {
  return (
    <ListRow
      title={result.title}
      subtitle={joinDetails(...result.details)}
      leading={result.animal ? <AnimalPhoto animal={result.animal} /> : <Avatar name={result.title} />}
      trailing={result.animalStatus && <AnimalStatusBadge status={result.animalStatus} />}
      onPress={onPress}
    />
  );
}
