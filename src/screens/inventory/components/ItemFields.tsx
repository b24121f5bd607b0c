import { useWatch } from 'react-hook-form';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { FieldGroup } from '@/components/shared/fields/FieldGroup';
import { SuggestionField } from '@/components/shared/fields/SuggestionField';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { TextField } from '@/components/shared/fields/TextField';
import { ListGroup } from '@/components/shared/ListGroup';
import type { FormOf } from '@/hooks/useAppForm';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { itemFormSchema } from '../item-form';

/** A longer unit beside a quantity would leave no room for the number at large text sizes. */
const MAX_INLINE_UNIT_LENGTH = 12;

export function ItemFields({
  form: { control },
  isNew = false,
}: {
  form: FormOf<typeof itemFormSchema>;
  isNew?: boolean;
}) {
  const { hasPermission } = usePermissions();
  const unitText = useWatch({ control, name: 'unit' });
  const unit = unitText.length <= MAX_INLINE_UNIT_LENGTH ? unitText : undefined;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('inventory.name')}
        placeholder={t('inventory.namePlaceholder')}
      />
      <ChipsField
        control={control}
        name="category"
        label={t('inventory.category')}
        options={toOptions(t('inventory.categories', { returnObjects: true }))}
      />
      <SuggestionField
        control={control}
        name="unit"
        label={t('inventory.unit')}
        placeholder={t('inventory.unitPlaceholder')}
        suggestions={Object.values(t('inventory.commonUnits', { returnObjects: true }))}
        autoCapitalize="none"
      />
      <FieldGroup title={t('inventory.stockLevels')}>
        {isNew && (
          <TextField
            control={control}
            name="quantity"
            label={t('inventory.inStock')}
            kind="decimal"
            unit={unit}
            placeholder="0"
          />
        )}
        <TextField
          control={control}
          name="reorderAt"
          label={t('inventory.reorderAt')}
          hint={t('inventory.reorderAtHint')}
          kind="decimal"
          unit={unit}
        />
        <TextField
          control={control}
          name="targetQuantity"
          label={t('inventory.targetQuantity')}
          hint={t('inventory.targetQuantityHint')}
          kind="decimal"
          unit={unit}
        />
      </FieldGroup>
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
