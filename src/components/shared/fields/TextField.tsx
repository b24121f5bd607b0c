import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/context/ColorContext';
import { focusNextField } from '@/services/device/keyboard';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { AppText } from '../AppText';
import { FieldFrame, InputBox } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const KEYBOARD_PRESETS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur'> {
  /** Selects the keyboard and its capitalisation. */
  kind?: keyof typeof KEYBOARD_PRESETS;
  /** A unit shown at the end of the box. */
  unit?: string;
  /** A control at the end of the box. */
  accessory?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  unit,
  accessory,
  onFocus,
  ...inputProps
}: TextFieldProps<Values>) {
  const colors = useColors();
  const { value, setValue, onBlur, inputRef, isInvalid, frameProps } = useField<Values, string>({
    control,
    name,
    label,
    hint,
  });
  const [isFocused, setIsFocused] = useState(false);
  const singleLineProps: TextInputProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  };

  return (
    <FieldFrame {...frameProps}>
      <InputBox isInvalid={isInvalid} isFocused={isFocused}>
        <TextInput
          {...(inputProps.multiline ? { textAlignVertical: 'top' } : singleLineProps)}
          {...KEYBOARD_PRESETS[kind]}
          aria-label={label}
          aria-invalid={isInvalid}
          {...inputProps}
          ref={inputRef}
          value={value}
          onChangeText={setValue}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          className={clsx(
            'min-w-0 flex-1 self-stretch px-3.5 py-3 font-regular text-[16px] text-text web:outline-none',
            inputProps.multiline && 'min-h-24',
          )}
        />
        {unit ? (
          <AppText color="textMuted" className="pr-3.5">
            {unit}
          </AppText>
        ) : null}
        {accessory}
      </InputBox>
    </FieldFrame>
  );
}
