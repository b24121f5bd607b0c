import { ChipsField } from '@/components/shared/fields/ChipsField';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { TextField } from '@/components/shared/fields/TextField';
import { ListGroup } from '@/components/shared/ListGroup';
import type { FormOf } from '@/hooks/useAppForm';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { itemFormSchema } from '../item-form';

export function ItemFields({
  form: { control },
  isNew = false,
}: {
  form: FormOf<typeof itemFormSchema>;
  isNew?: boolean;
}) {
  const { hasPermission } = usePermissions();
  return (
    <>
      <TextField control={control} name="name" label={t('inventory.name')} />
      <ChipsField
        control={control}
        name="category"
        label={t('inventory.category')}
        options={toOptions(t('inventory.categories', { returnObjects: true }))}
      />
      <TextField
        control={control}
        name="unit"
        label={t('inventory.unit')}
        placeholder={t('inventory.unitPlaceholder')}
        autoCapitalize="none"
      />
      {isNew && (
        <TextField
          control={control}
          name="quantity"
          label={t('inventory.inStock')}
          kind="decimal"
          placeholder="0"
        />
      )}
      <TextField
        control={control}
        name="reorderAt"
        label={t('inventory.reorderAt')}
        hint={t('inventory.reorderAtHint')}
        kind="decimal"
      />
      <TextField
        control={control}
        name="targetQuantity"
        label={t('inventory.targetQuantity')}
        hint={t('inventory.targetQuantityHint')}
        kind="decimal"
      />
      {hasPermission('inventory:write') && (
        <ListGroup>
          <SwitchField
            control={control}
            name="isOfficerKit"
            label={t('inventory.filters.officer_kit')}
            hint={t('inventory.officerKitHint')}
          />
        </ListGroup>
      )}
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </>
  );
}
