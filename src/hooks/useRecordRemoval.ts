import type { UseMutationOptions } from '@tanstack/react-query';
import { useConfirmation } from '@/context/DialogContext';
import { t } from '@/i18n';
import { useSave } from './useSave';

interface RemovalOptions {
  /** What the removal will do. */
  message?: string;
  successMessage: string;
  onSuccess: () => void;
}

/** Runs a mutation that archives a record, after the user has confirmed it. */
export function useRecordRemoval<Data, MutationError, Variables extends { headers?: unknown }>(
  mutationOptions: UseMutationOptions<Data, MutationError, Variables>,
  { message = t('care.removeMessage'), ...saveOptions }: RemovalOptions,
) {
  const requestConfirmation = useConfirmation();
  const { save, isSaving } = useSave(mutationOptions, saveOptions);

  async function removeRecord(variables: Variables) {
    const dialog = {
      title: t('care.removeTitle'),
      message,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await requestConfirmation(dialog)) await save(variables);
  }

  return { removeRecord, isRemoving: isSaving };
}
