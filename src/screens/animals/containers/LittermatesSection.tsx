import { AnimalRow } from '@/components/shared/animals/AnimalRow';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listAnimalsInfiniteOptions } from '@/services/api';

export function LittermatesSection({ animalId, litterId }: { animalId: string; litterId: string }) {
  const navigation = useAppNavigation();
  const query = usePagedQuery(listAnimalsInfiniteOptions({ query: { litterId } }));
  const littermates = query.data?.filter((animal) => animal.id !== animalId);
  if (littermates?.length === 0) return null;
  return (
    <Section title={t('animals.detail.littermates')}>
      <PagedGroup
        query={{ ...query, data: littermates }}
        renderItem={(animal) => (
          <AnimalRow animal={animal} onPress={() => navigation.push('Animal', { animalId: animal.id })} />
        )}
        emptyState={null}
      />
    </Section>
  );
}
