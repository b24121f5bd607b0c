import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CareNoteSheet } from '@/components/shared/care/CareNoteSheet';
import { ROUND_POLLING } from '@/components/shared/care/round-cache';
import { RoundCare } from '@/components/shared/care/RoundCare';
import { EmptySection } from '@/components/shared/EmptySection';
import { createAddAction } from '@/components/shared/icon-actions';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import {
  getAnimalOptions,
  listMedicationsInfiniteOptions,
  listRoundAnimalsInfiniteOptions,
} from '@/services/api';
import { MedicationRow } from '../components/MedicationRow';
import { CareLogSection } from './CareLogSection';

const MEDICATION_PAGE_SIZE = 6;

export function AnimalCareTab({ animalId }: { animalId: string }) {
  const navigation = useAppNavigation();
  const isEditable = usePermissions().canWrite('care:write');
  const [isAddingNote, setIsAddingNote] = useState(false);
  const { data: animal } = useApiQuery(getAnimalOptions({ path: { id: animalId } }));
  const roundQuery = usePagedQuery(listRoundAnimalsInfiniteOptions({ query: { animalId } }), ROUND_POLLING);
  const medicationsQuery = usePagedQuery(
    listMedicationsInfiniteOptions({ path: { id: animalId }, query: { limit: MEDICATION_PAGE_SIZE } }),
  );

  // Only an animal with an open stay is in a round.
  const roundAnimal = roundQuery.data?.[0];
  const addMedicationAction = createAddAction(t('medications.add'), () =>
    navigation.navigate('NewMedication', { animalId }),
  );

  return (
    <>
      {roundAnimal && roundAnimal.checks.length + roundAnimal.doses.length > 0 && (
        <Section title={t(`rounds.period.${roundAnimal.period}`)}>
          <Card className="gap-2.5">
            {roundAnimal.diet ? (
              <View>
                <AppText variant="caption" color="textMuted">
                  {t('care.diet')}
                </AppText>
                <AppText weight="semibold">{roundAnimal.diet}</AppText>
              </View>
            ) : null}
            <RoundCare animal={roundAnimal} isEditable={isEditable} />
          </Card>
        </Section>
      )}
      <Section
        title={t('medications.title')}
        action={isEditable && roundAnimal ? addMedicationAction : undefined}
      >
        <PagedGroup
          query={medicationsQuery}
          renderItem={(medication) => (
            <MedicationRow
              medication={medication}
              onPress={() => navigation.push('Medication', { medicationId: medication.id })}
            />
          )}
          emptyState={
            <EmptySection
              icon="medical-outline"
              tone="tertiary"
              title={t('medications.emptyTitle')}
              message={t('medications.emptyMessage')}
            />
          }
        />
      </Section>
      <CareLogSection animalId={animalId} onAddNote={() => setIsAddingNote(true)} />
      {isAddingNote && animal && <CareNoteSheet animal={animal} onClose={() => setIsAddingNote(false)} />}
    </>
  );
}
