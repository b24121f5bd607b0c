import type { ReactNode } from 'react';
import { useLayout } from '@/hooks/useLayout';
import type { Option } from '@/lib/options';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Further chips after the options. */
  children?: ReactNode;
}

export function FilterChips<Value>({ options, value, onChange, children }: FilterChipsProps<Value>) {
  const { gutter } = useLayout();
  return (
    <ChipRow parentPadding={gutter}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
