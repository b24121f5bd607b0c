import type { FieldValues } from 'react-hook-form';
import type { DateTimeInputProps } from './date-time-input-props';
import { DateTimeInput } from './DateTimeInput';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export type DateFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Partial<Pick<DateTimeInputProps, 'mode' | 'isOptional' | 'minDate' | 'maxDate'>>;

/** Holds YYYY-MM-DD, or HH:mm with `mode="time"`, or '' when empty. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode = 'date',
  ...inputProps
}: DateFieldProps<Values>) {
  const { value, setValue, isInvalid, frameProps } = useField<Values, string>({ control, name, label, hint });
  return (
    <FieldFrame {...frameProps}>
      <DateTimeInput
        {...inputProps}
        mode={mode}
        label={label}
        value={value}
        onChange={setValue}
        isInvalid={isInvalid}
      />
    </FieldFrame>
  );
}
