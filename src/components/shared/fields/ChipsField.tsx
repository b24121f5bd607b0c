import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { toggleValue, type Option } from '@/lib/options';
import { Chip } from '../Chip';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const MAX_STRETCHED_OPTION_COUNT = 3;

interface ChipsFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: Option<Value>[];
}

/** One choice among up to six options. */
export function ChipsField<Values extends FieldValues, Value>({
  options,
  ...fieldProps
}: ChipsFieldProps<Values, Value>) {
  const { value, setValue, frameProps } = useField<Values, Value>(fieldProps);
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            isSelected={option.value === value}
            isFlexible={options.length <= MAX_STRETCHED_OPTION_COUNT}
            onPress={() => setValue(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** Any number of choices. The field holds an array. */
export function MultiChipsField<Values extends FieldValues, Value>({
  options,
  ...fieldProps
}: ChipsFieldProps<Values, Value>) {
  const { value: values, setValue, frameProps } = useField<Values, Value[]>(fieldProps);
  return (
    <FieldFrame {...frameProps}>
      <View role="group" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            role="checkbox"
            isSelected={values.includes(option.value)}
            onPress={() => setValue(toggleValue(values, option.value))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
