import { z } from 'zod';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { describeStock } from '@/components/shared/inventory/stock-display';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { textSchema } from '@/lib/form-schemas';
import {
  adjustStockMutation,
  recountStockMutation,
  type InventoryItem,
  type StockMovement,
} from '@/services/api';
import { quantitySchema } from '../item-form';

export type StockAction = 'use' | 'receive' | 'recount';

const recountFormSchema = z.object({ quantity: quantitySchema, reason: textSchema });
const adjustmentFormSchema = recountFormSchema.extend({
  quantity: quantitySchema.pipe(z.number().positive(t('inventory.quantityNotPositive'))),
});

interface StockActionSheetProps {
  item: InventoryItem;
  action: StockAction;
  onClose: () => void;
}

export function StockActionSheet({ item, action, onClose }: StockActionSheetProps) {
  const form = useAppForm(action === 'recount' ? recountFormSchema : adjustmentFormSchema, {
    quantity: '',
    reason: '',
  });
  const saveOptions = {
    form,
    successMessage: ({ quantityAfter }: StockMovement) => describeStock(item, quantityAfter),
    onSuccess: onClose,
  };
  const recount = useSave(recountStockMutation(), saveOptions);
  const adjustment = useSave(adjustStockMutation(), {
    ...saveOptions,
    onRefusal: { insufficient_stock: ({ message }) => form.showFieldErrors({ quantity: message }) },
  });

  function saveMovement({ quantity, reason }: z.output<typeof recountFormSchema>) {
    const path = { id: item.id };
    if (action === 'recount') return recount.save({ path, body: { quantity, reason } });
    return adjustment.save({
      path,
      body: { quantityChange: action === 'use' ? -quantity : quantity, reason },
    });
  }

  return (
    <FormSheet
      title={t(`inventory.actions.${action}.title`)}
      subtitle={describeStock(item, item.quantity)}
      form={form}
      isSaving={recount.isSaving || adjustment.isSaving}
      onSubmit={form.handleSubmit(saveMovement)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="quantity"
        label={t(`inventory.actions.${action}.quantity`)}
        kind="decimal"
        unit={item.unit}
        autoFocus
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('inventory.note')}
        placeholder={t(`inventory.actions.${action}.notePlaceholder`)}
      />
    </FormSheet>
  );
}
