import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getInventoryItemOptions, updateInventoryItemMutation, type InventoryItem } from '@/services/api';
import { ItemFields } from '../components/ItemFields';
import { itemFormSchema, toItemFormValues } from '../item-form';

function EditItemForm({ item }: { item: InventoryItem }) {
  const form = useRecordForm(itemFormSchema, item, toItemFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateInventoryItemMutation(), { form });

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
