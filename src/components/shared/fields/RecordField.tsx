import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { useField, type FieldProps } from './useField';

export interface RecordPickerProps<Choice> {
  title: string;
  onSelect: (choice: Choice) => void;
  onClose: () => void;
}

export interface RecordFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  placeholder?: string;
  /** Lets the user clear the choice. */
  isOptional?: boolean;
}

interface RecordFieldConfig<Choice> {
  getText: (choice: Choice) => string;
  renderLeading?: (choice: Choice) => ReactNode;
  renderPicker: (props: RecordPickerProps<Choice>) => ReactNode;
}

/** The base of fields that hold a record chosen in a PickerSheet, or null. */
export function RecordField<Values extends FieldValues, Choice>({
  placeholder,
  isOptional = false,
  getText,
  renderLeading,
  renderPicker,
  ...fieldProps
}: RecordFieldProps<Values> & RecordFieldConfig<Choice>) {
  const { value, setValue, isInvalid, frameProps } = useField<Values, Choice | null>(fieldProps);
  const [isOpen, setIsOpen] = useState(false);

  function selectChoice(choice: Choice) {
    setValue(choice);
    setIsOpen(false);
  }

  return (
    <FieldFrame {...frameProps}>
      <PickerButton
        label={fieldProps.label}
        text={value ? getText(value) : undefined}
        leading={value ? renderLeading?.(value) : undefined}
        placeholder={placeholder}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => setValue(null) : undefined}
      />
      {isOpen &&
        renderPicker({ title: fieldProps.label, onSelect: selectChoice, onClose: () => setIsOpen(false) })}
    </FieldFrame>
  );
}
