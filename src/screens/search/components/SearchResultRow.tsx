import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AnimalStatusBadge } from '@/components/shared/animals/AnimalStatusBadge';
import { Avatar } from '@/components/shared/Avatar';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { joinDetails } from '@/lib/format';
import type { SearchResult } from '@/services/api';

function ResultImage({ result }: { result: SearchResult }) {
  if (result.type === 'case') return <IconTile icon="shield-outline" tone="info" size={44} />;
  return result.animal ? <AnimalPhoto animal={result.animal} /> : <Avatar name={result.title} />;
}

export function SearchResultRow({ result, onPress }: { result: SearchResult; onPress: () => void }) {
  return (
    <ListRow
      title={result.title}
      subtitle={joinDetails(...result.details)}
      leading={<ResultImage result={result} />}
      trailing={result.animalStatus && <AnimalStatusBadge status={result.animalStatus} />}
      onPress={onPress}
    />
  );
}
