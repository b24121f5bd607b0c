import type { PersonChoice } from '@/components/shared/fields/PersonField';
import { FormScreen } from '@/components/shared/FormScreen';
import { OptionalRecordScreen } from '@/components/shared/OptionalRecordScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createInvoiceMutation, getPersonOptions } from '@/services/api';
import { createInvoiceFormValues, invoiceFormSchema } from '../invoice-form';
import { InvoiceFields } from './InvoiceFields';

function NewInvoiceForm({ initialPerson }: { initialPerson: PersonChoice | null }) {
  const navigation = useAppNavigation();
  const form = useAppForm(invoiceFormSchema, createInvoiceFormValues(useFormat().getToday(), initialPerson));
  const { save, isSaving } = useSave(createInvoiceMutation(), {
    form,
    successMessage: ({ number }) => t('invoices.invoiceSaved', { number }),
    onSuccess: ({ id }) => navigation.replace('Invoice', { invoiceId: id }),
  });

  return (
    <FormScreen
      title={t('invoices.newInvoice')}
      form={form}
      submitLabel={t('invoices.saveInvoice')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(({ person, ...values }) =>
        save({ body: { ...values, personId: person.id } }),
      )}
    >
      <InvoiceFields form={form} />
    </FormScreen>
  );
}

export function NewInvoiceScreen() {
  const params = useRouteParams<'NewInvoice'>();
  return (
    <OptionalRecordScreen
      title={t('invoices.newInvoice')}
      recordId={params?.personId}
      getQueryOptions={getPersonOptions}
    >
      {(person) => <NewInvoiceForm initialPerson={person} />}
    </OptionalRecordScreen>
  );
}
