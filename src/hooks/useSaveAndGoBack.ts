import type { UseMutationOptions } from '@tanstack/react-query';
import { t } from '@/i18n';
import { useAppNavigation } from './useAppNavigation';
import { useSave, type SaveOptions } from './useSave';

/** `useSave` for a screen that closes on success. `successMessage` defaults to "Saved". */
export function useSaveAndGoBack<Data, MutationError, Variables extends { headers?: unknown }>(
  mutationOptions: UseMutationOptions<Data, MutationError, Variables>,
  saveOptions: Omit<SaveOptions<Data, Variables>, 'onSuccess'>,
) {
  const navigation = useAppNavigation();
  return useSave(mutationOptions, {
    successMessage: t('common.saved'),
    ...saveOptions,
    onSuccess: () => navigation.goBack(),
  });
}
