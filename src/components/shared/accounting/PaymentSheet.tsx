import { z } from 'zod';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createRequiredChoiceSchema, moneySchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import { joinDetails } from '@/lib/format';
import { toMoneyInput } from '@/lib/numbers';
import { toOptions } from '@/lib/options';
import { recordPaymentMutation, type Invoice, type PaymentKind, type PaymentMethod } from '@/services/api';
import { AppText } from '../AppText';
import { ChipsField } from '../fields/ChipsField';
import { DateField } from '../fields/DateField';
import { MoneyField } from '../fields/MoneyField';
import { SwitchField } from '../fields/SwitchField';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../FormSheet';
import { ListGroup } from '../ListGroup';
import { describeEmailDestination } from './addressee';

const paymentFormSchema = z.object({
  amountCents: moneySchema,
  method: createRequiredChoiceSchema<PaymentMethod>(),
  date: requiredTextSchema,
  reference: textSchema,
  shouldEmailReceipt: z.boolean(),
});

interface PaymentSheetProps {
  invoice: Invoice;
  kind: PaymentKind;
  onClose: () => void;
}

export function PaymentSheet({ invoice, kind, onClose }: PaymentSheetProps) {
  const { getToday, formatMoney } = useFormat();
  const limitCents = kind === 'payment' ? invoice.balanceCents : invoice.refundableCents;
  const canEmail = invoice.person.emailAvailability === 'available';
  const form = useAppForm(paymentFormSchema, {
    amountCents: toMoneyInput(limitCents),
    method: invoice.payments[0]?.method ?? 'card',
    date: getToday(),
    reference: '',
    shouldEmailReceipt: canEmail,
  });
  const { save, isSaving } = useSave(recordPaymentMutation(), {
    form,
    successMessage: (_invoice, { body }) =>
      t(`invoices.${kind}.recorded`, { amount: formatMoney(body.amountCents) }),
    onSuccess: onClose,
  });
  const { control } = form;

  return (
    <FormSheet
      title={t(`invoices.${kind}.record`)}
      subtitle={joinDetails(invoice.number, invoice.person.name)}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path: { id: invoice.id }, body: { ...values, kind } }))}
      onClose={onClose}
    >
      <MoneyField
        control={control}
        name="amountCents"
        label={t('accounting.amount')}
        hint={t(`invoices.${kind}.limit`, { amount: formatMoney(limitCents) })}
        selectTextOnFocus
      />
      <ChipsField
        control={control}
        name="method"
        label={t('accounting.method')}
        options={toOptions(t('accounting.methods', { returnObjects: true }))}
      />
      <DateField control={control} name="date" label={t('common.date')} maxDate={getToday()} />
      <TextField
        control={control}
        name="reference"
        label={t('invoices.reference')}
        placeholder={t('invoices.referencePlaceholder')}
      />
      {canEmail ? (
        <ListGroup>
          <SwitchField
            control={control}
            name="shouldEmailReceipt"
            label={t('invoices.emailReceiptTo')}
            hint={describeEmailDestination(invoice.person)}
          />
        </ListGroup>
      ) : (
        <AppText variant="caption" color="textMuted">
          {t('invoices.receiptNotEmailed', { reason: describeEmailDestination(invoice.person) })}
        </AppText>
      )}
    </FormSheet>
  );
}
