import type { FieldValues } from 'react-hook-form';
import { useSession } from '@/context/SessionContext';
import { toMoneyInput } from '@/lib/numbers';
import { TextField, type TextFieldProps } from './TextField';

/** An amount in the organisation's currency. Pair it with `moneySchema` and `toMoneyInput`. */
export function MoneyField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return (
    <TextField
      kind="decimal"
      placeholder={toMoneyInput(0)}
      unit={useSession().organisation.currency}
      {...props}
    />
  );
}
