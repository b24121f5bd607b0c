import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { getInventoryItemOptions, updateInventoryItemMutation, type InventoryItem } from '@/services/api';
import { ItemFields } from '../components/ItemFields';
import { itemFormSchema, toItemFormValues } from '../item-form';

function EditItemForm({ item }: { item: InventoryItem }) {
  const navigation = useAppNavigation();
  const form = useRecordForm(itemFormSchema, item, toItemFormValues);
  const { save, isSaving } = useSave(updateInventoryItemMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('inventory.editItem')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path: { id: item.id }, body: form.getChanges(values) }))}
    >
      <ItemFields form={form} />
    </FormScreen>
  );
}

export function EditInventoryItemScreen() {
  const { itemId } = useRouteParams<'EditInventoryItem'>();
  const query = useApiQuery(getInventoryItemOptions({ path: { id: itemId } }));
  return (
    <QueryScreen title={t('inventory.editItem')} query={query}>
      {(item) => <EditItemForm item={item} />}
    </QueryScreen>
  );
}
