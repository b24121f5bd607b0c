import { FormProvider } from 'react-hook-form';
import {
  ArrivalFields,
  arrivalFormSchema,
  IntakeTypeField,
  type ArrivalFormValues,
} from '@/components/shared/animals/ArrivalFields';
import { FormSheet } from '@/components/shared/FormSheet';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateStayMutation, type Stay } from '@/services/api';

function toArrivalFormValues({
  intakeType,
  intakeDate,
  foundLocation,
  sourcePerson,
}: Stay): ArrivalFormValues {
  return { intakeType, intakeDate, foundLocation, sourcePersonId: sourcePerson ?? null };
}

export function EditStaySheet({ stay, onClose }: { stay: Stay; onClose: () => void }) {
  const form = useRecordForm(arrivalFormSchema, stay, toArrivalFormValues);
  const { save, isSaving } = useSave(updateStayMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('animals.detail.editStay')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path: { id: stay.id }, body: form.getChanges(values) }))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <IntakeTypeField />
        <ArrivalFields />
      </FormProvider>
    </FormSheet>
  );
}
