import { useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { getPresetRange, isSameRange, type DateRange, type DateRangePreset } from '@/lib/date-ranges';
import { DateRangeSheet } from './DateRangeSheet';
import { FilterChips } from './FilterChips';

const PRESETS: DateRangePreset[] = ['thisMonth', 'sixMonths', 'twelveMonths'];

interface DateRangeChipsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Chooses a preset or a custom date range. `useDateRange` holds its value. */
export function DateRangeChips({ value, onChange }: DateRangeChipsProps) {
  const today = useFormat().getToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FilterChips<DateRangePreset | 'custom'>
        options={[
          ...PRESETS.map((preset) => ({ value: preset, label: t(`dateRange.presets.${preset}`) })),
          { value: 'custom', label: t('dateRange.custom') },
        ]}
        value={PRESETS.find((preset) => isSameRange(value, getPresetRange(preset, today))) ?? 'custom'}
        onChange={(preset) =>
          preset === 'custom' ? setIsSheetOpen(true) : onChange(getPresetRange(preset, today))
        }
      />
      {isSheetOpen && (
        <DateRangeSheet value={value} onSelect={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
