import { AnimalPickerSheet } from '@/components/shared/animals/AnimalPickerSheet';
import { KennelFullSheet } from '@/components/shared/kennels/KennelFullSheet';
import { MoveAnimalSheet } from '@/components/shared/kennels/MoveAnimalSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useKennelMove, type MovableAnimal } from '@/hooks/useKennelMove';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import type { BoardKennel } from '@/services/api';
import { KennelSheet } from '../components/KennelSheet';

export type BoardSheet =
  | { name: 'occupants' | 'moveIn'; kennel: BoardKennel }
  | { name: 'moveOut'; animal: MovableAnimal }
  | { name: 'unassigned' };

interface BoardSheetsProps {
  sheet: BoardSheet | null;
  onChange: (sheet: BoardSheet | null) => void;
}

/** The steps of moving an animal from the board. It stays mounted, so that a refusal can follow a closed sheet. */
export function BoardSheets({ sheet, onChange }: BoardSheetsProps) {
  const navigation = useAppNavigation();
  const canMove = usePermissions().canWrite('animals:write');
  const { moveToKennel, refusalProps } = useKennelMove();
  const closeSheet = () => onChange(null);

  switch (sheet?.name) {
    case 'occupants':
      return (
        <KennelSheet
          kennel={sheet.kennel}
          canMove={canMove}
          onOpenAnimal={(animalId) => {
            closeSheet();
            navigation.navigate('Animal', { animalId });
          }}
          onMoveIn={() => onChange({ name: 'moveIn', kennel: sheet.kennel })}
          onMoveOut={(animal) => onChange({ name: 'moveOut', animal })}
          onClose={closeSheet}
        />
      );
    case 'moveIn':
      return (
        <AnimalPickerSheet
          title={t('kennels.moveInto', { code: sheet.kennel.code })}
          filter={{ scope: 'on_site' }}
          footerAction={{
            icon: 'add',
            label: t('animals.addIntake'),
            onPress: () => {
              closeSheet();
              navigation.navigate('Intake', { kennelId: sheet.kennel.id });
            },
          }}
          onSelect={(animal) => {
            closeSheet();
            moveToKennel(animal, sheet.kennel.id);
          }}
          onClose={closeSheet}
        />
      );
    case 'moveOut':
      return <MoveAnimalSheet animal={sheet.animal} onMove={moveToKennel} onClose={closeSheet} />;
    case 'unassigned':
      return (
        <AnimalPickerSheet
          title={t('kennels.unassignedTitle')}
          filter={{ scope: 'on_site', hasKennel: false }}
          onSelect={(animal) => onChange({ name: 'moveOut', animal })}
          onClose={closeSheet}
        />
      );
    default:
      return refusalProps && <KennelFullSheet {...refusalProps} />;
  }
}
