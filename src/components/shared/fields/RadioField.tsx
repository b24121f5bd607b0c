import type { FieldValues } from 'react-hook-form';
import type { Option } from '@/lib/options';
import { ListGroup } from '../ListGroup';
import { RadioRow } from '../RadioRow';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

/** One choice among options that each need a description. */
export function RadioField<Values extends FieldValues, Value>({
  options,
  ...fieldProps
}: FieldProps<Values> & { options: Option<Value>[] }) {
  const { value, setValue, frameProps } = useField<Values, Value>(fieldProps);
  return (
    <FieldFrame {...frameProps}>
      <ListGroup>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => setValue(option.value)}
          />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}
