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

function PermittedSections({ animal, sections }: { animal: Animal; sections: AnimalSection[] }) {
  const { hasPermission } = usePermissions();
  return sections
    .filter(
      ({ permission, isRelevant }) => hasPermission(permission) && (isRelevant?.(animal.status) ?? true),
    )
    .map((section) => <section.component key={section.name} animalId={animal.id} />);
}

/** On a wide window the badges and facts are in the layout's first column. */
export function AnimalProfileTab({ animal, onEdit }: { animal: Animal; onEdit?: () => void }) {
  const { isWide } = useLayout();
  return (
    <>
      <AnimalNotice animal={animal} onEdit={onEdit} />
      <AnimalStatTiles animal={animal} />
      {!isWide && <TraitBadges animal={animal} />}
      <PermittedSections animal={animal} sections={ANIMAL_PROGRESS_CARDS} />
      {!isWide && <AnimalFacts animal={animal} />}
      <PermittedSections animal={animal} sections={ANIMAL_PROFILE_SECTIONS} />
      {animal.litterId ? <LittermatesSection animalId={animal.id} litterId={animal.litterId} /> : null}
      <StaysSection animalId={animal.id} />
      <TimelineSection animalId={animal.id} />
    </>
  );
}
