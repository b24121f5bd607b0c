import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { getPresetRange, isSameRange, type DateRange, type DateRangePreset } from '@/lib/date-ranges';
import { requiredTextSchema } from '@/lib/form-schemas';
import { Button } from './Button';
import { Chip } from './Chip';
import { DateField } from './fields/DateField';
import { Sheet } from './Sheet';

const PRESETS: DateRangePreset[] = ['lastMonth', 'thisYear', 'lastYear'];

const rangeSchema = z
  .object({ startDate: requiredTextSchema, endDate: requiredTextSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: t('dateRange.endBeforeStart'),
  });

interface DateRangeSheetProps {
  value: DateRange;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ value, onSelect, onClose }: DateRangeSheetProps) {
  const today = useFormat().getToday();
  const form = useAppForm(rangeSchema, value);
  const enteredRange = useWatch({ control: form.control });

  function selectRange(range: DateRange) {
    onClose();
    onSelect(range);
  }

  return (
    <Sheet
      title={t('dateRange.customTitle')}
      onClose={onClose}
      footer={<Button label={t('dateRange.apply')} isFlexible onPress={form.handleSubmit(selectRange)} />}
    >
      <View className="flex-row flex-wrap gap-2">
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`dateRange.presets.${preset}`)}
            isSelected={isSameRange(enteredRange, getPresetRange(preset, today))}
            onPress={() => selectRange(getPresetRange(preset, today))}
          />
        ))}
      </View>
      <DateField control={form.control} name="startDate" label={t('dateRange.startDate')} />
      <DateField control={form.control} name="endDate" label={t('dateRange.endDate')} />
    </Sheet>
  );
}
