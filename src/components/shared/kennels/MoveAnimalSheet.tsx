import type { MovableAnimal } from '@/hooks/useKennelMove';
import { t } from '@/i18n';
import { KennelPickerSheet } from './KennelPickerSheet';

interface MoveAnimalSheetProps {
  animal: MovableAnimal;
  onMove: (animal: MovableAnimal, kennelId: string | null) => void;
  onClose: () => void;
}

/** Chooses the kennel that `animal` moves to. It calls `onClose` before `onMove`. */
export function MoveAnimalSheet({ animal, onMove, onClose }: MoveAnimalSheetProps) {
  function moveTo(kennelId: string | null) {
    onClose();
    onMove(animal, kennelId);
  }

  return (
    <KennelPickerSheet
      title={t('kennels.moveAnimal', { name: animal.displayName })}
      footerAction={
        animal.kennelId ? { label: t('kennels.moveOut'), onPress: () => moveTo(null) } : undefined
      }
      onSelect={(kennel) => moveTo(kennel.id)}
      onClose={onClose}
    />
  );
}
