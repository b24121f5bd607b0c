import { useState } from 'react';
import { useTheme } from '@/context/ThemeContext';
import type { DateTimeInputProps } from './date-time-input-props';
import { InputBox } from './FieldFrame';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  isInvalid,
  minDate,
  maxDate,
}: DateTimeInputProps) {
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isInvalid={isInvalid} isFocused={isFocused}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minDate}
        // Without a maximum the browser accepts a six-digit year.
        max={mode === 'date' ? (maxDate ?? '2199-12-31') : undefined}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-w-0 flex-1 self-stretch bg-transparent px-3.5 font-regular text-[16px] text-text outline-none"
        style={{ colorScheme }}
      />
    </InputBox>
  );
}
