import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import type { Option } from '@/lib/options';
import { Chip, CHIP_HIT_SLOP } from './Chip';

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Further chips after the options. */
  children?: ReactNode;
}

/** One line of chips that scrolls to the edges of the screen. */
export function FilterChips<Value>({ options, value, onChange, children }: FilterChipsProps<Value>) {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter, marginVertical: -CHIP_HIT_SLOP, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: CHIP_HIT_SLOP, gap: 8 }}
    >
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
    </ScrollView>
  );
}
