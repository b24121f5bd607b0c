import { View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { FilterChips } from '@/components/shared/FilterChips';
import type { TabsProps } from '@/components/shared/SegmentedControl';
import { useLayout } from '@/hooks/useLayout';
import type { PersonRecordKind } from '@/services/api';

/** One scrolling line on a phone. In a column of a wide window the chips wrap. */
export function HistoryFilter({ options, value, onChange }: TabsProps<PersonRecordKind | undefined>) {
  const { isWide } = useLayout();
  if (!isWide) return <FilterChips options={options} value={value} onChange={onChange} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
