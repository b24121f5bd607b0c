import { useConfirmation } from '@/context/DialogContext';
import { t } from '@/i18n';
import type { Addressee, ErrorBody } from '@/services/api';

/** Returns the address that an email would go to, or the reason why none can be sent. */
export function describeEmailDestination({ name, email, emailAvailability }: Addressee): string {
  return emailAvailability === 'available'
    ? (email ?? '')
    : t(`accounting.emailUnavailable.${emailAvailability}`, { name });
}

/** Returns the `onRefusal` handlers for a document that cannot be emailed. They give the reason and offer `sharePdf`. */
export function useEmailRefusalHandlers(sharePdf: () => void) {
  const requestConfirmation = useConfirmation();

  async function offerPdf({ message }: ErrorBody) {
    const options = { title: t('accounting.notEmailed'), message, confirmLabel: t('accounting.sharePdf') };
    if (await requestConfirmation(options)) sharePdf();
  }

  return { email_not_configured: offerPdf, no_email_address: offerPdf };
}
