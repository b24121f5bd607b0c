import { DateField } from '@/components/shared/fields/DateField';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { TextField } from '@/components/shared/fields/TextField';
import { ListGroup } from '@/components/shared/ListGroup';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { cremationFormSchema } from '../cremation-form';

export function CremationFields({ form: { control } }: { form: FormOf<typeof cremationFormSchema> }) {
  const { getToday } = useFormat();
  return (
    <>
      <DateField control={control} name="date" label={t('common.date')} maxDate={getToday()} />
      <TextField control={control} name="provider" label={t('endOfLife.cremation.provider')} kind="name" />
      <ListGroup>
        <SwitchField
          control={control}
          name="areRemainsReturned"
          label={t('endOfLife.cremation.remainsReturned')}
        />
      </ListGroup>
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </>
  );
}
