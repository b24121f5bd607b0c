import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getInvoiceOptions, updateInvoiceMutation, type Invoice } from '@/services/api';
import { invoiceFormSchema, toInvoiceFormValues } from '../invoice-form';
import { InvoiceFields } from './InvoiceFields';

function EditInvoiceForm({ invoice }: { invoice: Invoice }) {
  const form = useRecordForm(invoiceFormSchema, invoice, toInvoiceFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateInvoiceMutation(), { form });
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
