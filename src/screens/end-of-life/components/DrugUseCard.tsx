import { useWatch } from 'react-hook-form';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { SelectField } from '@/components/shared/fields/SelectField';
import { TextField } from '@/components/shared/fields/TextField';
import { Grid } from '@/components/shared/Grid';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Option } from '@/lib/options';
import type { DrugBottle } from '@/services/api';
import { formatQuantity } from '../drug-quantities';
import type { euthanasiaFormSchema } from '../euthanasia-form';

interface DrugUseCardProps {
  form: FormOf<typeof euthanasiaFormSchema>;
  index: number;
  bottles: DrugBottle[];
  onRemove: () => void;
}

function toBottleOption({
  id,
  drug,
  number,
  lotNumber,
  balance,
  unit,
  isExpired,
}: DrugBottle): Option<string> {
  return {
    value: id,
    label: joinDetails(drug, t('endOfLife.drugLog.bottleNumber', { number })),
    description: joinDetails(
      isExpired && t('endOfLife.drugLog.expired'),
      t('endOfLife.drugLog.lot', { lotNumber }),
      t('endOfLife.drugLog.balance', { quantity: formatQuantity(balance, unit) }),
    ),
  };
}

export function DrugUseCard({ form: { control }, index, bottles, onRemove }: DrugUseCardProps) {
  const bottleId = useWatch({ control, name: `drugs.${index}.bottleId` });
  const unit = bottles.find(({ id }) => id === bottleId)?.unit;
  return (
    <Card className="gap-3">
      <SelectField
        control={control}
        name={`drugs.${index}.bottleId`}
        label={t('endOfLife.drugLog.bottle')}
        options={bottles.map(toBottleOption)}
      />
      <Grid columnCount={2}>
        <TextField
          control={control}
          name={`drugs.${index}.quantity`}
          label={t('endOfLife.drugLog.quantities.administered')}
          kind="decimal"
          unit={unit}
        />
        <TextField
          control={control}
          name={`drugs.${index}.wastedQuantity`}
          label={t('endOfLife.drugLog.quantities.wasted')}
          kind="decimal"
          unit={unit}
        />
      </Grid>
      <TextField
        control={control}
        name={`drugs.${index}.witness`}
        label={t('endOfLife.drugLog.witness')}
        hint={t('endOfLife.drugLog.witnessHint')}
        kind="name"
      />
      <Button
        label={t('endOfLife.euthanasia.removeDrug')}
        variant="neutral"
        size="small"
        onPress={onRemove}
      />
    </Card>
  );
}
