import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { getInvoiceOptions, updateInvoiceMutation, type Invoice } from '@/services/api';
import { invoiceFormSchema, toInvoiceFormValues } from '../invoice-form';
import { InvoiceFields } from './InvoiceFields';

function EditInvoiceForm({ invoice }: { invoice: Invoice }) {
  const navigation = useAppNavigation();
  const form = useRecordForm(invoiceFormSchema, invoice, toInvoiceFormValues);
  const { save, isSaving } = useSave(updateInvoiceMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });
  const submitChanges = form.handleSubmit((values) => {
    const { person, ...changes } = form.getChanges(values);
    return save({ path: { id: invoice.id }, body: { ...changes, personId: person?.id } });
  });

  return (
    <FormScreen
      title={t('invoices.editInvoice')}
      subtitle={invoice.number}
      form={form}
      isSaving={isSaving}
      onSubmit={submitChanges}
    >
      <InvoiceFields form={form} />
    </FormScreen>
  );
}

export function EditInvoiceScreen() {
  const { invoiceId } = useRouteParams<'EditInvoice'>();
  const query = useApiQuery(getInvoiceOptions({ path: { id: invoiceId } }));
  return (
    <QueryScreen title={t('invoices.editInvoice')} query={query}>
      {(invoice) => <EditInvoiceForm invoice={invoice} />}
    </QueryScreen>
  );
}
