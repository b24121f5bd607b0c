import { FormScreen } from '@/components/shared/FormScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createInventoryItemMutation } from '@/services/api';
import { ItemFields } from '../components/ItemFields';
import { itemFormSchema, toItemFormValues } from '../item-form';

export function NewInventoryItemScreen() {
  const params = useRouteParams<'NewInventoryItem'>();
  const navigation = useAppNavigation();
  const { hasPermission } = usePermissions();
  const isOfficerKit = params?.filter === 'officer_kit' || !hasPermission('inventory:write');
  const form = useAppForm(itemFormSchema, {
    ...toItemFormValues(),
    isOfficerKit,
    category: isOfficerKit ? 'equipment' : 'other',
  });
  const { save, isSaving } = useSave(createInventoryItemMutation(), {
    form,
    successMessage: ({ name }) => t('inventory.itemAdded', { name }),
    onSuccess: (item) => navigation.replace('InventoryItem', { itemId: item.id }),
  });

  return (
    <FormScreen
      title={t('inventory.newItem')}
      form={form}
      submitLabel={t('inventory.saveItem')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
    >
      <ItemFields form={form} isNew />
    </FormScreen>
  );
}
