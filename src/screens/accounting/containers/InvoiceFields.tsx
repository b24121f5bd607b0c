import { useFieldArray } from 'react-hook-form';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { DateField } from '@/components/shared/fields/DateField';
import { PersonField } from '@/components/shared/fields/PersonField';
import { TextField } from '@/components/shared/fields/TextField';
import { Section } from '@/components/shared/Section';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { InvoiceLineFields } from '../components/InvoiceLineFields';
import { EMPTY_LINE, type invoiceFormSchema } from '../invoice-form';
import { InvoiceTotalsPreview } from './InvoiceTotalsPreview';

export function InvoiceFields({ form: { control, formState } }: { form: FormOf<typeof invoiceFormSchema> }) {
  const { getToday } = useFormat();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const linesError = formState.errors.lines?.message;

  return (
    <>
      <PersonField control={control} name="person" label={t('invoices.billTo')} />
      <Section title={t('invoices.lines')}>
        {fields.map(({ id }, index) => (
          <InvoiceLineFields
            key={id}
            control={control}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {linesError ? (
          <AppText role="alert" variant="caption" color="danger">
            {linesError}
          </AppText>
        ) : null}
        <Button
          label={t('invoices.addLine')}
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => append(EMPTY_LINE)}
        />
        <InvoiceTotalsPreview control={control} />
      </Section>
      <DateField control={control} name="date" label={t('invoices.invoiceDate')} maxDate={getToday()} />
      <DateField control={control} name="dueDate" label={t('invoices.dueDate')} isOptional />
      <TextField
        control={control}
        name="notes"
        label={t('invoices.note')}
        placeholder={t('invoices.notePlaceholder')}
        multiline
      />
    </>
  );
}
