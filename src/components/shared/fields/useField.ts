import { use, useEffect, useImperativeHandle, useRef } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { announceMessage } from '@/services/device/screen-reader';
import { ScrollToViewContext } from '../ScreenScrollView';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  label: string;
  /** Help below the field. An error replaces it. */
  hint?: string;
}

/** Connects a field to its form. When the form focuses an invalid field, the field scrolls into view. */
export function useField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerHandle, value, onChange, onBlur } = field;
  const scrollToView = use(ScrollToViewContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(registerHandle, () => ({
    focus() {
      if (frameRef.current) scrollToView?.(frameRef.current);
      inputRef.current?.focus();
    },
  }));

  const error = fieldState.error?.message;
  useEffect(() => {
    if (error) announceMessage(`${label}: ${error}`);
  }, [label, error]);

  const setValue: (value: Value) => void = onChange;
  return {
    value: value as Value,
    setValue,
    onBlur,
    inputRef,
    isInvalid: Boolean(error),
    frameProps: { ref: frameRef, label, hint, error },
  };
}
