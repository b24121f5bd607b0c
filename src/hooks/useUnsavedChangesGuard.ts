import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useConfirmation } from '@/context/DialogContext';
import { t } from '@/i18n';
import { registerForm } from '@/services/unsaved-forms';
import type { FormHandle } from './useAppForm';

export function useDiscardDialog(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Returns a function that resolves to true when `form` has no unsaved changes or the user discards them.
 * It also registers `form`, so that an expired session or a page reload does not discard them unasked.
 */
export function useDiscardConfirmation(form: FormHandle): () => Promise<boolean> {
  const showDiscardDialog = useDiscardDialog();
  const hasUnsavedChanges = useEffectEvent(form.hasUnsavedChanges);
  useEffect(() => registerForm(() => hasUnsavedChanges()), []);
  return async () => !form.hasUnsavedChanges() || showDiscardDialog();
}

/** Asks before the screen is left, by button, gesture or Android's back button, while `form` has unsaved changes. */
export function useUnsavedChangesGuard(form: FormHandle): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(form);
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
