import { z } from 'zod';
import { DateTimeFields } from '@/components/shared/fields/DateTimeFields';
import { RecordField } from '@/components/shared/fields/RecordField';
import { TextField } from '@/components/shared/fields/TextField';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import type { VetOffice } from '@/services/api';
import { VisitResultFields } from '../components/VisitResultFields';
import { vetVisitFormSchema } from '../vet-visit-form';
import { VetOfficePickerSheet } from './VetOfficePickerSheet';

interface VetVisitFieldsProps {
  form: FormOf<typeof vetVisitFormSchema>;
  hasResults: boolean;
}

export function VetVisitFields({ form: { control }, hasResults }: VetVisitFieldsProps) {
  return (
    <>
      <TextField
        control={control}
        name="reason"
        label={t('common.reason')}
        placeholder={t('medical.visits.reasonPlaceholder')}
      />
      <DateTimeFields control={control} dateName="startsAt" timeName="time" />
      <RecordField<z.input<typeof vetVisitFormSchema>, VetOffice>
        control={control}
        name="vetOffice"
        isOptional
        label={t('medical.visits.office')}
        placeholder={t('medical.visits.atShelter')}
        getText={(office) => office.name}
        renderPicker={(pickerProps) => <VetOfficePickerSheet {...pickerProps} />}
      />
      {hasResults && <VisitResultFields control={control} findingsName="findings" costName="costCents" />}
    </>
  );
}
