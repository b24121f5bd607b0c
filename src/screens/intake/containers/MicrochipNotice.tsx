import { useWatch } from 'react-hook-form';
import { formatNameWithId, hasOpenStay } from '@/components/shared/animals/animal-text';
import { Banner } from '@/components/shared/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMicrochipMatches } from '@/hooks/useMicrochipMatches';
import { t } from '@/i18n';
import { ReturningAnimalCard } from '../components/ReturningAnimalCard';
import { useIntakeForm } from '../intake-form';

/** Offers a re-intake for each animal with the typed microchip, or warns when that animal cannot have a new stay. */
export function MicrochipNotice({ onUseRecord }: { onUseRecord: (animalId: string) => void }) {
  const navigation = useAppNavigation();
  const microchip = useWatch({ control: useIntakeForm().control, name: 'microchip' });

  return useMicrochipMatches(microchip).map((animal) =>
    hasOpenStay(animal.status) || animal.status === 'deceased' ? (
      <Banner
        key={animal.id}
        tone="warning"
        icon="copy-outline"
        title={t('animals.fields.microchipDuplicate', { name: formatNameWithId(animal) })}
        message={t('intake.duplicateHint')}
        action={{
          label: t('common.open'),
          onPress: () => navigation.push('Animal', { animalId: animal.id }),
        }}
      />
    ) : (
      <ReturningAnimalCard
        key={animal.id}
        animal={animal}
        action={{ label: t('intake.useRecord'), onPress: () => onUseRecord(animal.id) }}
      />
    ),
  );
}
