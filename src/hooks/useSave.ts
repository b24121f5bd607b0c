import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { useState } from 'react';
import { useConfirmation, type DialogOptions } from '@/context/DialogContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import type { ErrorBody } from '@/services/api';
import { getErrorBody } from '@/services/api/errors';
import { createSubmissionTracker } from '@/services/api/submissions';
import { playErrorHaptic, playSuccessHaptic } from '@/services/device/haptics';
import type { FormHandle } from './useAppForm';
import { useScreenClosedCheck } from './useScreenClosedCheck';
import { useSaveErrorReporter } from './useSaveErrorReporter';

/** A generated mutation whose request has the `id` of one record in its path, and `Fields` beside it. */
export type RecordMutation<Fields = unknown> = Pick<
  UseMutationOptions<unknown, unknown, { path: { id: string }; headers?: Record<string, string> } & Fields>,
  'mutationFn'
>;

export interface SaveOptions<Data, Variables> {
  /** The form being saved. It receives the server's field errors and is marked saved on success. */
  form?: FormHandle;
  /** A dialog that the user must confirm before the request is sent. */
  confirmation?: DialogOptions;
  successMessage?: string | ((data: Data, variables: Variables) => string);
  /** Adds Undo to the success message. */
  onUndo?: (data: Data, variables: Variables) => unknown;
  onSuccess?: (data: Data, variables: Variables) => unknown;
  /** Handlers by error code, for refusals that have a way forward. Other errors are shown in a dialog. */
  onRefusal?: Record<string, (error: ErrorBody, variables: Variables) => unknown>;
}

/**
 * Runs a generated mutation with the behaviour that every write shares: an idempotency key, protection
 * against a double tap, haptics, error reporting and a refresh of cached data.
 * `save` never rejects: it resolves to the response, or to undefined when nothing was saved.
 */
export function useSave<Data, MutationError, Variables extends { headers?: unknown }>(
  mutationOptions: UseMutationOptions<Data, MutationError, Variables>,
  { form, confirmation, successMessage, onUndo, onSuccess, onRefusal }: SaveOptions<Data, Variables> = {},
) {
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const reportSaveError = useSaveErrorReporter();
  const mutation = useMutation(mutationOptions);
  const isScreenClosed = useScreenClosedCheck();
  const [submissions] = useState(createSubmissionTracker);

  function completeSave(data: Data, variables: Variables, message: string | undefined): Data {
    playSuccessHaptic();
    form?.markSaved();
    if (message)
      showSnackbar(message, onUndo && { label: t('common.undo'), onPress: () => onUndo(data, variables) });
    void queryClient.invalidateQueries();
    // After a slow response, navigation in `onSuccess` would act on the screen that the user has moved to.
    if (!isScreenClosed()) onSuccess?.(data, variables);
    return data;
  }

  async function save(variables: Variables): Promise<Data | undefined> {
    if (confirmation && !(await requestConfirmation(confirmation))) return undefined;

    const submission = form
      ? submissions.startFormSubmission()
      : submissions.startActionSubmission(variables);
    if (!submission) return undefined;

    try {
      const headers = Object.assign({ 'Idempotency-Key': submission.idempotencyKey }, variables.headers);
      const data = await mutation.mutateAsync({ ...variables, headers });
      submission.markSaved();
      return completeSave(
        data,
        variables,
        typeof successMessage === 'function' ? successMessage(data, variables) : successMessage,
      );
    } catch (error) {
      const body = getErrorBody(error);
      if (body?.code === 'idempotency_key_reused') {
        // An earlier attempt reached the server, but its response was lost.
        submission.markSaved();
        return completeSave(body.details?.savedResponse as Data, variables, body.message);
      }

      submission.markFailed();
      playErrorHaptic();
      // A refusal often means that the screen shows outdated data.
      if (body && !body.fieldErrors) void queryClient.invalidateQueries();
      // Without a response the write may have been saved, so the data is refreshed on reconnection.
      if (!body) void queryClient.invalidateQueries({ refetchType: 'none' });
      const handleRefusal = body && onRefusal?.[body.code];
      if (handleRefusal) handleRefusal(body, variables);
      else void reportSaveError(error, form);
      return undefined;
    }
  }

  return {
    save,
    isSaving: mutation.isPending,
    pendingVariables: mutation.isPending ? mutation.variables : undefined,
  };
}
