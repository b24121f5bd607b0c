import { DateField } from '@/components/shared/fields/DateField';
import { PersonField } from '@/components/shared/fields/PersonField';
import { TextField } from '@/components/shared/fields/TextField';
import { Grid } from '@/components/shared/Grid';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { licenceFormSchema } from '../licence-form';

export function LicenceFields({ form: { control } }: { form: FormOf<typeof licenceFormSchema> }) {
  const { getToday } = useFormat();
  return (
    <>
      <PersonField control={control} name="ownerId" label={t('licences.owner')} isOptional />
      <TextField control={control} name="number" label={t('licences.number')} kind="code" maxLength={40} />
      <Grid columnCount={2}>
        <DateField control={control} name="issueDate" label={t('licences.issueDate')} maxDate={getToday()} />
        <DateField control={control} name="expiryDate" label={t('licences.expiryDate')} />
      </Grid>
      <TextField control={control} name="notes" label={t('common.notes')} />
    </>
  );
}
