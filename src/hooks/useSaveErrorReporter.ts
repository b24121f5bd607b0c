import { useQueryClient } from '@tanstack/react-query';
import { useConfirmation } from '@/context/DialogContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import { getErrorBody, getErrorMessage, isConnectionError } from '@/services/api/errors';
import type { FormHandle } from './useAppForm';

/** Returns the function that tells the user why a write failed. */
export function useSaveErrorReporter() {
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();

  return async function reportSaveError(error: unknown, form?: FormHandle): Promise<void> {
    if (isConnectionError(error)) return showSnackbar(t('common.noConnectionNotSaved'));

    const body = getErrorBody(error);
    // SessionProvider asks the user to sign in again.
    if (body?.code === 'unauthenticated') return;
    if (body?.code === 'stale_update') {
      const isConfirmed = await requestConfirmation({
        title: t('common.staleTitle'),
        message: t('common.staleMessage'),
        confirmLabel: t('common.reload'),
      });
      if (!isConfirmed) return;
      await queryClient.invalidateQueries();
      return form?.reloadRecord?.();
    }

    const messages = body?.fieldErrors
      ? (form?.showFieldErrors(body.fieldErrors) ?? Object.values(body.fieldErrors))
      : [getErrorMessage(error)];
    if (messages.length === 0) return;
    await requestConfirmation({
      title: t('common.notSaved'),
      message: messages.join('\n'),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  };
}
