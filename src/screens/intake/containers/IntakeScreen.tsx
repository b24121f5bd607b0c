import { useEffect, useState } from 'react';
import { FormProvider, useFieldArray } from 'react-hook-form';
import { Banner } from '@/components/shared/Banner';
import { FormScreen } from '@/components/shared/FormScreen';
import { KennelFullSheet } from '@/components/shared/kennels/KennelFullSheet';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { DetailSkeleton } from '@/components/shared/Skeleton';
import { useConfirmation } from '@/context/DialogContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { getAnimalOptions, type Animal, type KennelReference } from '@/services/api';
import { LitterFields, NewAnimalFields, ReintakeFields } from '../components/IntakeFields';
import { ReturningAnimalCard } from '../components/ReturningAnimalCard';
import {
  createIntakeFormValues,
  createLitterMember,
  intakeFormSchema,
  isBlankMember,
  type IntakeFormOutput,
} from '../intake-form';
import { useIntakeKennel } from '../useIntakeKennel';
import { useSaveIntake } from '../useSaveIntake';
import { MicrochipNotice } from './MicrochipNotice';
import { SeizureFields } from './SeizureFields';

export function IntakeScreen() {
  const params = useRouteParams<'Intake'>();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const [mode, setMode] = useState<'single' | 'litter'>('single');
  const [returningAnimalId, setReturningAnimalId] = useState(params?.animalId ?? '');
  const returningQuery = useApiQuery({
    ...getAnimalOptions({ path: { id: returningAnimalId } }),
    enabled: returningAnimalId !== '',
  });
  const returningAnimal = returningQuery.data;

  const form = useAppForm(intakeFormSchema, createIntakeFormValues(useFormat().getToday(), params));
  const { control, setValue } = form;
  const members = useFieldArray({ control, name: 'members' });
  const isLitter = mode === 'litter';
  const animalCount = isLitter ? members.fields.length : 1;
  const intakeKennel = useIntakeKennel(form, animalCount, params?.kennelId);
  const { save, isSaving, fullKennelId, dismissRefusal } = useSaveIntake(form);

  useEffect(() => {
    if (!returningAnimal) return;
    // A re-intake hides these fields, so they must not fail validation.
    setValue('species', returningAnimal.species);
    setValue('age', '');
    setValue('adoptionFeeCents', '');
  }, [returningAnimal, setValue]);

  /** What was entered for one animal becomes the first member of the litter. */
  function changeMode(nextMode: typeof mode) {
    if (nextMode === 'litter' && isBlankMember(form.getValues('members.0'))) {
      const { photos, name, sex, microchip } = form.getValues();
      members.update(0, { ...createLitterMember(), photos, name, sex, microchip });
    }
    setMode(nextMode);
  }

  async function saveIntake(values: IntakeFormOutput) {
    const isConfirmed =
      !values.isDeadOnArrival ||
      (await requestConfirmation({
        title: t('intake.deadOnArrivalConfirmTitle'),
        message: t('intake.deadOnArrivalHint'),
        confirmLabel: t('intake.deadOnArrivalConfirm'),
      }));
    const kennel = values.kennel === 'proposed' ? intakeKennel.kennel : values.kennel;
    if (isConfirmed) await save({ values, kennelId: kennel?.id ?? null, isLitter, returningAnimalId });
  }

  function saveWithKennel(kennel: KennelReference) {
    const memberIndex = isLitter
      ? form.getValues('members').findLastIndex((member) => member.kennel?.id === fullKennelId)
      : -1;
    setValue(memberIndex === -1 ? 'kennel' : `members.${memberIndex}.kennel`, kennel, { shouldDirty: true });
    dismissRefusal();
    void form.handleSubmit(saveIntake)();
  }

  function renderReintake(animal: Animal) {
    return (
      <>
        <ReturningAnimalCard
          animal={animal}
          action={{
            label: t('intake.notThisAnimal'),
            variant: 'neutral',
            onPress: () => setReturningAnimalId(''),
          }}
        />
        {animal.actions.includes('adoption_return') && (
          <Banner
            tone="info"
            icon="arrow-undo-outline"
            title={t('intake.adoptionReturnTitle')}
            message={t('intake.adoptionReturnMessage')}
            action={{
              label: t('common.open'),
              onPress: () => navigation.replace('AdoptionReturn', { animalId: animal.id }),
            }}
          />
        )}
        <ReintakeFields kennel={intakeKennel} />
      </>
    );
  }

  const newRecordFields = isLitter ? (
    <LitterFields kennel={intakeKennel} members={members} />
  ) : (
    <NewAnimalFields
      kennel={intakeKennel}
      microchipNotice={<MicrochipNotice onUseRecord={setReturningAnimalId} />}
    />
  );
  return (
    <FormScreen
      title={t('intake.title')}
      headerContent={
        !returningAnimalId && (
          <SegmentedControl
            options={toOptions(t('intake.modes', { returnObjects: true }))}
            value={mode}
            onChange={changeMode}
          />
        )
      }
      form={form}
      submitLabel={isLitter ? t('intake.saveLitter', { count: animalCount }) : t('intake.save')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(saveIntake)}
    >
      <FormProvider {...form}>
        {params?.caseId ? <SeizureFields caseId={params.caseId} /> : null}
        {returningAnimalId ? (
          <QueryBoundary query={returningQuery} skeleton={<DetailSkeleton />}>
            {renderReintake}
          </QueryBoundary>
        ) : (
          newRecordFields
        )}
      </FormProvider>
      {fullKennelId ? (
        <KennelFullSheet
          kennelId={fullKennelId}
          actionLabel={t('intake.useKennel')}
          onSelect={saveWithKennel}
          onClose={dismissRefusal}
        />
      ) : null}
    </FormScreen>
  );
}
