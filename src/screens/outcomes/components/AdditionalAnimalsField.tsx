import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { AnimalPickerSheet, type AnimalPickerOptions } from '@/components/shared/animals/AnimalPickerSheet';
import { Button } from '@/components/shared/Button';
import { FieldFrame } from '@/components/shared/fields/FieldFrame';
import { useField, type FieldProps } from '@/components/shared/fields/useField';
import { IconButton } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { t } from '@/i18n';
import type { AnimalReference } from '@/services/api';

interface AdditionalAnimalsFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  mainAnimalId: string;
  littermates: AnimalReference[];
  filter: AnimalPickerOptions['filter'];
}

export function AdditionalAnimalsField<Values extends FieldValues>({
  mainAnimalId,
  littermates,
  filter,
  ...fieldProps
}: AdditionalAnimalsFieldProps<Values>) {
  const { value: animals, setValue, frameProps } = useField<Values, AnimalReference[]>(fieldProps);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isUnselected = ({ id }: AnimalReference) =>
    id !== mainAnimalId && animals.every((animal) => animal.id !== id);
  const remainingLittermates = littermates.filter(isUnselected);

  function addAnimals(additions: AnimalReference[]) {
    setValue([...animals, ...additions.filter(isUnselected)]);
    setIsPickerOpen(false);
  }

  return (
    <FieldFrame {...frameProps}>
      {animals.length > 0 && (
        <ListGroup>
          {animals.map((animal) => (
            <AnimalLinkRow
              key={animal.id}
              animal={animal}
              control={
                <IconButton
                  icon="close"
                  label={t('outcomes.form.removeAnimal', { name: animal.displayName })}
                  onPress={() => setValue(animals.filter(({ id }) => id !== animal.id))}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <View className="flex-row flex-wrap gap-2">
        {remainingLittermates.length > 0 && (
          <Button
            label={t('outcomes.form.addLittermates', { count: remainingLittermates.length })}
            variant="secondary"
            size="small"
            isFlexible
            onPress={() => addAnimals(remainingLittermates)}
          />
        )}
        <Button
          label={t('outcomes.form.addAnimal')}
          icon="add"
          variant="secondary"
          size="small"
          isFlexible
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <AnimalPickerSheet
          title={t('outcomes.form.addAnimal')}
          filter={filter}
          onSelect={(animal) => addAnimals([animal])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
