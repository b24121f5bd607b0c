import { useState } from 'react';
import { View } from 'react-native';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { AnimalPickerSheet } from '@/components/shared/animals/AnimalPickerSheet';
import { getSecondaryId } from '@/components/shared/animals/animal-text';
import { AnimalStatusBadge } from '@/components/shared/animals/AnimalStatusBadge';
import { HoldBadge } from '@/components/shared/holds/HoldBadge';
import { IconButton } from '@/components/shared/IconButton';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import { addCaseAnimalMutation, removeCaseAnimalMutation, type Case } from '@/services/api';
import { useUnlinkAction } from '../useUnlinkAction';

function describeAnimal(animal: Case['animals'][number]): string {
  const { species, intakeDate } = animal;
  return joinDetails(
    getSecondaryId(animal),
    intakeDate ? t('cases.takenIn', { date: formatDate(intakeDate) }) : t(`labels.species.${species}`),
  );
}

export function CaseAnimalsSection({
  officerCase: { id, animals },
  canEdit,
}: {
  officerCase: Case;
  canEdit: boolean;
}) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addition = useSave(addCaseAnimalMutation(), { successMessage: t('cases.animalAdded') });
  const removal = useSave(removeCaseAnimalMutation(), { successMessage: t('cases.removedFromCase') });
  const createUnlinkAction = useUnlinkAction(t('cases.removeAnimalMessage'));

  function addAnimal(animal: { id: string }) {
    setIsPickerOpen(false);
    void addition.save({ path: { id, animalId: animal.id } });
  }

  return (
    <Section
      title={t('cases.animals')}
      action={
        canEdit
          ? { icon: 'add', label: t('cases.addAnimal'), onPress: () => setIsPickerOpen(true) }
          : undefined
      }
    >
      <ListGroup>
        {animals.map((animal) => (
          <AnimalLinkRow
            key={animal.id}
            animal={animal}
            subtitle={describeAnimal(animal)}
            control={
              canEdit && (
                <IconButton
                  {...createUnlinkAction(animal.displayName, () =>
                    removal.save({ path: { id, animalId: animal.id } }),
                  )}
                />
              )
            }
          >
            <View className="mt-1 flex-row flex-wrap gap-1.5">
              <AnimalStatusBadge status={animal.status} />
              {animal.holdKind && <HoldBadge kind={animal.holdKind} />}
            </View>
          </AnimalLinkRow>
        ))}
        {animals.length === 0 && (
          <ListRow
            title={t('cases.noAnimals')}
            subtitle={t('cases.noAnimalsMessage')}
            leading={<IconTile icon="paw-outline" tone="neutral" />}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <AnimalPickerSheet
          title={t('cases.addAnimal')}
          canCreate
          onSelect={addAnimal}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
