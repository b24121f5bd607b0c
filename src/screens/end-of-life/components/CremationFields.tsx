import { DateField } from '@/components/shared/fields/DateField';
import { SuggestionField } from '@/components/shared/fields/SuggestionField';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { TextField } from '@/components/shared/fields/TextField';
import { ListGroup } from '@/components/shared/ListGroup';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { cremationFormSchema } from '../cremation-form';

interface CremationFieldsProps {
  form: FormOf<typeof cremationFormSchema>;
  recentProviders?: string[];
}

export function CremationFields({ form: { control }, recentProviders = [] }: CremationFieldsProps) {
  const { getToday } = useFormat();
  return (
    <>
      <DateField control={control} name="date" label={t('common.date')} maxDate={getToday()} />
      <SuggestionField
        control={control}
        name="provider"
        label={t('endOfLife.cremation.provider')}
        kind="name"
        suggestions={recentProviders}
      />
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
