import { AnimalRow } from '@/components/shared/animals/AnimalRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import type { AnimalSummary } from '@/services/api';

export function LittermatesSection({ littermates }: { littermates: AnimalSummary[] }) {
  const navigation = useAppNavigation();
  if (littermates.length === 0) return null;
  return (
    <Section title={t('animals.detail.littermates')}>
      <ListGroup>
        {littermates.map((animal) => (
          <AnimalRow
            key={animal.id}
            animal={animal}
            onPress={() => navigation.push('Animal', { animalId: animal.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
