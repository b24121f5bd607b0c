import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DetailRow } from '@/components/shared/DetailRow';
import { TextField } from '@/components/shared/fields/TextField';
import { FormScreen } from '@/components/shared/FormScreen';
import { ListGroup } from '@/components/shared/ListGroup';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useSession } from '@/context/SessionContext';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { createNumberSchema, textSchema } from '@/lib/form-schemas';
import { formatNumber } from '@/lib/format';
import { toNumberInput } from '@/lib/numbers';
import { updateOrganisationMutation, type Organisation } from '@/services/api';
import { ReceiptPreview } from '../components/ReceiptPreview';

const taxFormSchema = z.object({
  taxId: textSchema,
  taxRatePercent: createNumberSchema(3),
  taxStatusStatement: textSchema,
});

function toTaxFormValues({ taxId, taxRatePercent, taxStatusStatement }: Organisation) {
  return { taxId, taxRatePercent: toNumberInput(taxRatePercent), taxStatusStatement };
}

function TaxDetails({ organisation }: { organisation: Organisation }) {
  const rate = formatNumber(organisation.taxRatePercent / 100, {
    style: 'percent',
    maximumFractionDigits: 3,
  });
  return (
    <ScreenScaffold title={t('admin.links.TaxSettings.title')} isNarrow>
      <ListGroup>
        <DetailRow label={t('admin.tax.taxId')} value={organisation.taxId} />
        <DetailRow label={t('admin.tax.rate')} value={rate} />
        <DetailRow label={t('admin.tax.statement')} value={organisation.taxStatusStatement} />
      </ListGroup>
    </ScreenScaffold>
  );
}

function TaxForm({ organisation }: { organisation: Organisation }) {
  const form = useRecordForm(taxFormSchema, organisation, toTaxFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateOrganisationMutation(), { form });
  const [taxId, taxStatusStatement] = useWatch({
    control: form.control,
    name: ['taxId', 'taxStatusStatement'],
  });

  return (
    <FormScreen
      title={t('admin.links.TaxSettings.title')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ body: form.getChanges(values) }))}
    >
      <TextField
        control={form.control}
        name="taxId"
        label={t('admin.tax.taxId')}
        hint={t('admin.tax.taxIdHint')}
        kind="code"
      />
      <TextField
        control={form.control}
        name="taxRatePercent"
        label={t('admin.tax.rate')}
        hint={t('admin.tax.rateHint')}
        kind="decimal"
        unit="%"
      />
      <TextField
        control={form.control}
        name="taxStatusStatement"
        label={t('admin.tax.statement')}
        hint={t('admin.tax.statementHint')}
        placeholder={t('admin.tax.statementPlaceholder', { name: organisation.name })}
        multiline
      />
      <ReceiptPreview organisation={{ ...organisation, taxId, taxStatusStatement }} />
    </FormScreen>
  );
}

export function TaxSettingsScreen() {
  const { organisation, subscription } = useSession();
  return subscription.isReadOnly ? (
    <TaxDetails organisation={organisation} />
  ) : (
    <TaxForm organisation={organisation} />
  );
}
