import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { MoneyField } from '@/components/shared/fields/MoneyField';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { TextField } from '@/components/shared/fields/TextField';
import { Grid } from '@/components/shared/Grid';
import { IconButton } from '@/components/shared/IconButton';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import type { invoiceFormSchema } from '../invoice-form';

interface InvoiceLineFieldsProps {
  control: FormOf<typeof invoiceFormSchema>['control'];
  index: number;
  onRemove?: () => void;
}

export function InvoiceLineFields({ control, index, onRemove }: InvoiceLineFieldsProps) {
  const number = index + 1;
  const getLabelProps = (label: string) => ({
    label,
    'aria-label': t('invoices.lineField', { label, number }),
  });
  return (
    <Card isPadded={false} className="px-3.5 pt-3.5">
      <TextField
        control={control}
        name={`lines.${index}.description`}
        {...getLabelProps(t('invoices.description'))}
      />
      <View className="mt-3">
        <Grid columnCount={2}>
          <TextField
            control={control}
            name={`lines.${index}.quantity`}
            {...getLabelProps(t('invoices.quantity'))}
            kind="decimal"
            selectTextOnFocus
          />
          <MoneyField
            control={control}
            name={`lines.${index}.unitPriceCents`}
            {...getLabelProps(t('invoices.unitPrice'))}
          />
        </Grid>
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <SwitchField control={control} name={`lines.${index}.isTaxable`} label={t('invoices.taxable')} />
        </View>
        {onRemove && (
          <IconButton icon="trash-outline" label={t('invoices.removeLine', { number })} onPress={onRemove} />
        )}
      </View>
    </Card>
  );
}
