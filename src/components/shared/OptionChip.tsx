import { useState } from 'react';
import { ALL_OPTION, type Option } from '@/lib/options';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

interface OptionChipProps<Value> {
  label: string;
  /** Replaces `label` on the chip, and "All" in the sheet, while the filter is off. */
  allLabel?: string;
  options: Option<Value>[];
  /** Undefined when the filter is off. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip that opens its options in a sheet, and shows the chosen one in place of `label`. */
export function OptionChip<Value>({ label, allLabel, options, value, onChange }: OptionChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.label ?? allLabel ?? label}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={label}
          options={[{ value: undefined, label: allLabel ?? ALL_OPTION.label }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
