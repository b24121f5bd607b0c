import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '@/lib/options';
import { OptionSheet } from '../OptionSheet';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { useField, type FieldProps } from './useField';

interface SelectFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: Option<Value>[];
  placeholder?: string;
}

/** One choice among more than six options. To make it optional, include an option whose value is null. */
export function SelectField<Values extends FieldValues, Value>({
  options,
  placeholder,
  ...fieldProps
}: SelectFieldProps<Values, Value>) {
  const { value, setValue, isInvalid, frameProps } = useField<Values, Value>(fieldProps);
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame {...frameProps}>
      <PickerButton
        label={fieldProps.label}
        text={text}
        placeholder={placeholder}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
