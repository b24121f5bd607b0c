import { z } from 'zod';
import { DateField } from '@/components/shared/fields/DateField';
import { MoneyField } from '@/components/shared/fields/MoneyField';
import { RecordField } from '@/components/shared/fields/RecordField';
import { TextField } from '@/components/shared/fields/TextField';
import { Grid } from '@/components/shared/Grid';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import type { VetOffice } from '@/services/api';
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
      <Grid columnCount={2}>
        <DateField control={control} name="startsAt" label={t('common.date')} />
        <DateField control={control} name="time" mode="time" label={t('common.time')} />
      </Grid>
      <RecordField<z.input<typeof vetVisitFormSchema>, VetOffice>
        control={control}
        name="vetOffice"
        isOptional
        label={t('medical.visits.office')}
        placeholder={t('medical.visits.atShelter')}
        getText={(office) => office.name}
        renderPicker={(pickerProps) => <VetOfficePickerSheet {...pickerProps} />}
      />
      {hasResults && (
        <>
          <TextField
            control={control}
            name="findings"
            label={t('medical.visits.findings')}
            hint={t('medical.visits.findingsHint')}
            multiline
          />
          <MoneyField
            control={control}
            name="costCents"
            label={t('medical.visits.cost')}
            hint={t('medical.visits.costHint')}
          />
        </>
      )}
    </>
  );
}
