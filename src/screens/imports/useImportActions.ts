import { useQueryClient } from '@tanstack/react-query';
import type { IconAction } from '@/components/shared/IconButton';
import { useConfirmation } from '@/context/DialogContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  commitImportMutation,
  discardImportMutation,
  getImportQueryKey,
  previewImportMutation,
  type ImportDetail,
  type ImportMappingInput,
} from '@/services/api';
import { TRANSFER_TIMEOUT_MS } from '@/services/api/http-client';

export function useImportActions(id: string) {
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const path = { id };

  const cacheImport = (record: ImportDetail) => queryClient.setQueryData(getImportQueryKey({ path }), record);
  const preview = useSave(previewImportMutation({ timeout: TRANSFER_TIMEOUT_MS }), {
    onSuccess: cacheImport,
  });
  const commit = useSave(commitImportMutation(), { onSuccess: cacheImport });
  const discard = useSave(discardImportMutation(), { onSuccess: () => navigation.popTo('Import') });

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('imports.discardTitle'),
      message: t('imports.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discard.save({ path });
  }

  const discardAction: IconAction = {
    icon: 'trash-outline',
    label: t('imports.discard'),
    isBusy: discard.isSaving,
    onPress: confirmDiscard,
  };
  return {
    changeMapping: (mapping: ImportMappingInput) => preview.save({ path, body: { mapping } }),
    isChangingMapping: preview.isSaving,
    commitImport: () => commit.save({ path, body: {} }),
    isCommitting: commit.isSaving,
    discardAction,
  };
}
