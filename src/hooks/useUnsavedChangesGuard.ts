import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmation } from '@/context/DialogContext';
import { t } from '@/i18n';
import type { FormHandle } from './useAppForm';

/** Returns a function that resolves to true when `form` has no unsaved changes or the user discards them. */
export function useDiscardConfirmation(form: FormHandle): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return async () =>
    !form.hasUnsavedChanges() ||
    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before the screen is left, by button, gesture or Android's back button, while `form` has unsaved changes. */
export function useUnsavedChangesGuard(form: FormHandle): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(form);
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
