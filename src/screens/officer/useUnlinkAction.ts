import type { IconAction } from '@/components/shared/IconButton';
import { useConfirmation } from '@/context/DialogContext';
import { t } from '@/i18n';

/** Returns a factory of actions that remove the record `name` from a case once the user has confirmed `message`. */
export function useUnlinkAction(message: string) {
  const requestConfirmation = useConfirmation();
  return (name: string, unlinkRecord: () => unknown): IconAction => ({
    icon: 'close',
    label: t('cases.removeFromCase', { name }),
    async onPress() {
      const title = t('cases.removeTitle', { name });
      if (
        await requestConfirmation({ title, message, confirmLabel: t('common.remove'), isDestructive: true })
      )
        unlinkRecord();
    },
  });
}
