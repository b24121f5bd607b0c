import { describeEmailDestination } from '@/components/shared/accounting/addressee';
import { useInvoiceDocument } from '@/components/shared/accounting/useInvoiceDocument';
import { useInvoicePermissions } from '@/components/shared/accounting/useInvoicePermissions';
import type { SheetAction } from '@/components/shared/ActionSheet';
import type { ButtonProps } from '@/components/shared/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { issueInvoiceMutation, type Invoice, type PaymentKind } from '@/services/api';

export type InvoiceSheet = 'menu' | 'send' | 'void' | PaymentKind;

/** Distributes the invoice's permitted actions over the footer, the Send sheet and the menu. */
export function useInvoiceActions(invoice: Invoice, openSheet: (sheet: InvoiceSheet) => void) {
  const navigation = useAppNavigation();
  const { isPermitted } = useInvoicePermissions(invoice);
  const { sharePdf, isDownloading, sendEmail, isEmailing } = useInvoiceDocument(invoice);
  const issue = useSave(issueInvoiceMutation(), {
    successMessage: t('invoices.markedSent', { number: invoice.number }),
  });

  const shareAction = { label: t('accounting.sharePdf'), onPress: sharePdf };
  const emailAction = {
    label: t(invoice.status === 'paid' ? 'accounting.emailReceipt' : 'invoices.emailInvoice'),
    onPress: sendEmail,
  };
  const paymentAction = { label: t('invoices.payment.record'), onPress: () => openSheet('payment') };
  const emailSheetAction: SheetAction = {
    ...emailAction,
    icon: 'mail-outline',
    tone: 'info',
    description: describeEmailDestination(invoice.person),
  };

  function getFooterButtons(): ButtonProps[] {
    if (isPermitted('edit')) {
      return [
        {
          label: t('common.edit'),
          variant: 'secondary',
          onPress: () => navigation.navigate('EditInvoice', { invoiceId: invoice.id }),
        },
        { label: t('invoices.send'), isBusy: isEmailing || issue.isSaving, onPress: () => openSheet('send') },
      ];
    }
    const shareButton: ButtonProps = { ...shareAction, variant: 'secondary', isBusy: isDownloading };
    if (isPermitted('payment')) return [shareButton, paymentAction];
    return isPermitted('email') ? [shareButton, { ...emailAction, isBusy: isEmailing }] : [shareButton];
  }

  const sendActions: SheetAction[] = [
    emailSheetAction,
    {
      label: t('invoices.markSent'),
      description: t('invoices.markSentDescription'),
      icon: 'checkmark-done-outline',
      onPress: () => issue.save({ path: { id: invoice.id } }),
    },
  ];
  const menuActions: (SheetAction | false)[] = [
    isPermitted('payment') && { ...paymentAction, icon: 'card-outline' },
    isPermitted('refund') && {
      label: t('invoices.refund.record'),
      icon: 'arrow-undo-outline',
      tone: 'tertiary',
      onPress: () => openSheet('refund'),
    },
    isPermitted('email') && emailSheetAction,
    { ...shareAction, icon: 'share-outline', tone: 'info' },
    isPermitted('void') && {
      label: t('invoices.voidInvoice'),
      icon: 'close-circle-outline',
      tone: 'danger',
      onPress: () => openSheet('void'),
    },
  ];

  return { footerButtons: getFooterButtons(), sendActions, menuActions };
}
