import { View } from 'react-native';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { ListGroup } from '@/components/shared/ListGroup';
import { Sheet } from '@/components/shared/Sheet';
import type { MovableAnimal } from '@/hooks/useKennelMove';
import { t } from '@/i18n';
import type { BoardKennel } from '@/services/api';
import { MARKER_SYMBOLS } from '../occupant-markers';

interface KennelSheetProps {
  kennel: BoardKennel;
  canMove: boolean;
  onOpenAnimal: (animalId: string) => void;
  onMoveIn: () => void;
  onMoveOut: (animal: MovableAnimal) => void;
  onClose: () => void;
}

export function KennelSheet({
  kennel,
  canMove,
  onOpenAnimal,
  onMoveIn,
  onMoveOut,
  onClose,
}: KennelSheetProps) {
  const freeSpaceCount = kennel.capacity - kennel.occupants.length;
  return (
    <Sheet
      title={t('kennels.kennelTitle', { code: kennel.code })}
      subtitle={freeSpaceCount > 0 ? t('kennels.spaceCount', { count: freeSpaceCount }) : t('kennels.full')}
      footer={
        canMove && (
          <Button label={t('kennels.moveIn')} icon="add" variant="secondary" isFlexible onPress={onMoveIn} />
        )
      }
      onClose={onClose}
    >
      <ListGroup>
        {kennel.occupants.map((occupant) => (
          <AnimalLinkRow
            key={occupant.id}
            animal={occupant}
            onPress={() => onOpenAnimal(occupant.id)}
            control={
              canMove && (
                <Button
                  label={t('kennels.move')}
                  icon="arrow-forward"
                  accessibilityLabel={t('kennels.moveAnimal', { name: occupant.displayName })}
                  variant="neutral"
                  size="small"
                  onPress={() => onMoveOut({ ...occupant, kennelId: kennel.id })}
                />
              )
            }
          >
            {occupant.marker && (
              <View className="mt-1 items-start">
                <Badge {...MARKER_SYMBOLS[occupant.marker]} label={t(`kennels.markers.${occupant.marker}`)} />
              </View>
            )}
          </AnimalLinkRow>
        ))}
      </ListGroup>
    </Sheet>
  );
}
