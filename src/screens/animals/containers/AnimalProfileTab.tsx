import { ListingGapsBanner } from '@/components/shared/feeds/ListingGapsBanner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePermissions } from '@/hooks/usePermissions';
import { ANIMAL_PROFILE_SECTIONS, ANIMAL_PROGRESS_CARDS, type AnimalSection } from '@/navigation/animal-tabs';
import type { Animal } from '@/services/api';
import { TraitBadges } from '../components/AnimalBadges';
import { AnimalFacts } from '../components/AnimalFacts';
import { AnimalNotice } from '../components/AnimalNotice';
import { AnimalStatTiles } from '../components/AnimalStatTiles';
import { LittermatesSection } from './LittermatesSection';
import { StaysSection } from './StaysSection';
import { TimelineSection } from './TimelineSection';

export interface AnimalTabProps {
  animalId: string;
  /** Undefined while it loads. */
  animal: Animal | undefined;
}

/** On a wide window the badges and facts are in the layout's first column. */
export function AnimalProfileTab({ animalId, animal }: AnimalTabProps) {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const { hasPermission, canWrite } = usePermissions();

  function renderSection({ name, permission, isRelevant, component: SectionComponent }: AnimalSection) {
    const isExcludedByStatus = animal && isRelevant && !isRelevant(animal.status);
    return (
      hasPermission(permission) && !isExcludedByStatus && <SectionComponent key={name} animalId={animalId} />
    );
  }

  return (
    <>
      {animal && <AnimalNotice animal={animal} />}
      {canWrite('animals:write') && (
        <ListingGapsBanner
          animalId={animalId}
          onEdit={() => navigation.navigate('EditAnimal', { animalId })}
        />
      )}
      {animal && <AnimalStatTiles animal={animal} />}
      {animal && !isWide && <TraitBadges animal={animal} />}
      {ANIMAL_PROGRESS_CARDS.map(renderSection)}
      {animal && !isWide && <AnimalFacts animal={animal} />}
      {ANIMAL_PROFILE_SECTIONS.map(renderSection)}
      <LittermatesSection littermates={animal?.littermates ?? []} />
      <StaysSection animalId={animalId} />
      <TimelineSection animalId={animalId} />
    </>
  );
}
