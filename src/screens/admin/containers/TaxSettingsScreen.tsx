import { z } from 'zod';
import { TextField } from '@/components/shared/fields/TextField';
import { FormScreen } from '@/components/shared/FormScreen';
import { useSession } from '@/context/SessionContext';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { createNumberSchema, textSchema } from '@/lib/form-schemas';
import { toNumberInput } from '@/lib/numbers';
import { updateOrganisationMutation, type Organisation } from '@/services/api';

const taxFormSchema = z.object({
  taxId: textSchema,
  taxRatePercent: createNumberSchema(3),
  taxStatusStatement: textSchema,
});

function toTaxFormValues({ taxId, taxRatePercent, taxStatusStatement }: Organisation) {
  return { taxId, taxRatePercent: toNumberInput(taxRatePercent), taxStatusStatement };
}

export function TaxSettingsScreen() {
  const { organisation } = useSession();
  const form = useRecordForm(taxFormSchema, organisation, toTaxFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateOrganisationMutation(), { form });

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
    </FormScreen>
  );
}
