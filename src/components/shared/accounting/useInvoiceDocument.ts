import { useDownload } from '@/hooks/useDownload';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { downloadInvoicePdf, emailInvoiceMutation, type Invoice } from '@/services/api';
import { useEmailRefusalHandlers } from './addressee';

export function useInvoiceDocument({ id, number }: Invoice) {
  const { startDownload, isDownloading } = useDownload();
  const sharePdf = () =>
    startDownload({
      fileName: `${number}.pdf`,
      request: (options) => downloadInvoicePdf({ ...options, path: { id } }),
    });
  const { save, isSaving: isEmailing } = useSave(emailInvoiceMutation(), {
    successMessage: ({ person }) => t('accounting.emailQueued', { email: person.email }),
    onRefusal: useEmailRefusalHandlers(sharePdf),
  });
  return { sharePdf, isDownloading, sendEmail: () => save({ path: { id } }), isEmailing };
}
