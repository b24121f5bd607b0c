import { useQueryClient } from '@tanstack/react-query';
import type { IconAction } from '@/components/shared/IconButton';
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
  const path = { id };

  const cacheImport = (record: ImportDetail) => queryClient.setQueryData(getImportQueryKey({ path }), record);
  const preview = useSave(previewImportMutation({ timeout: TRANSFER_TIMEOUT_MS }), {
    onSuccess: cacheImport,
  });
  const commit = useSave(commitImportMutation(), { onSuccess: cacheImport });
  const discard = useSave(discardImportMutation(), {
    confirmation: {
      title: t('imports.discardTitle'),
      message: t('imports.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    },
    onSuccess: () => navigation.popTo('Import'),
  });

  const discardAction: IconAction = {
    icon: 'trash-outline',
    label: t('imports.discard'),
    isBusy: discard.isSaving,
    onPress: () => discard.save({ path }),
  };
  return {
    changeMapping: (mapping: ImportMappingInput) => preview.save({ path, body: { mapping } }),
    isChangingMapping: preview.isSaving,
    commitImport: () => commit.save({ path, body: {} }),
    isCommitting: commit.isSaving,
    discardAction,
  };
}
