import { useState } from 'react';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Banner } from '@/components/shared/Banner';
import { DateField } from '@/components/shared/fields/DateField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormScreen } from '@/components/shared/FormScreen';
import { HoldRefusalSheet } from '@/components/shared/holds/HoldRefusalSheet';
import { ListGroup } from '@/components/shared/ListGroup';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  createOutcomeMutation,
  type ErrorBody,
  type OutcomeDefaults,
  type SignedOutcomeType,
  type StartableOutcomeType,
} from '@/services/api';
import { unsignedOutcomeFormSchema } from '../outcome-forms';

interface UnsignedOutcomeFormProps {
  type: Exclude<StartableOutcomeType, SignedOutcomeType>;
  defaults: OutcomeDefaults;
}

export function UnsignedOutcomeForm({ type, defaults: { animal, intakeDate } }: UnsignedOutcomeFormProps) {
  const navigation = useAppNavigation();
  const { getToday } = useFormat();
  const [holdRefusal, setHoldRefusal] = useState<ErrorBody | null>(null);
  const form = useAppForm(unsignedOutcomeFormSchema, { date: getToday(), notes: '' });
  const { save, isSaving } = useSave(createOutcomeMutation(), {
    form,
    confirmation: {
      title: t(`outcomes.unsigned.${type}.confirmTitle`, { name: animal.displayName }),
      message: t('outcomes.unsigned.confirmMessage'),
      confirmLabel: t('outcomes.unsigned.confirm'),
    },
    successMessage: t('outcomes.unsigned.recorded'),
    onRefusal: { active_hold: setHoldRefusal },
    onSuccess: () => navigation.goBack(),
  });

  const submitForm = form.handleSubmit((values) => save({ body: { ...values, type, animalId: animal.id } }));

  return (
    <FormScreen
      title={t(`labels.outcomeType.${type}`)}
      form={form}
      submitLabel={t(`outcomes.unsigned.${type}.submit`)}
      submitVariant={type === 'died_in_care' ? 'neutral' : 'primary'}
      isSaving={isSaving}
      onSubmit={submitForm}
    >
      <ListGroup>
        <AnimalLinkRow animal={animal} />
      </ListGroup>
      <DateField
        control={form.control}
        name="date"
        label={t('common.date')}
        minDate={intakeDate ?? undefined}
        maxDate={getToday()}
      />
      <TextField control={form.control} name="notes" label={t(`outcomes.unsigned.${type}.notes`)} multiline />
      <Banner tone="neutral" icon="information-circle-outline" title={t('outcomes.unsigned.consequence')} />
      <HoldRefusalSheet
        error={holdRefusal}
        onClose={() => setHoldRefusal(null)}
        onReleased={() => submitForm()}
      />
    </FormScreen>
  );
}
