import { useState } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';
import { formatLeadTime } from './reminder-form';

const COMMON_LEAD_MINUTES = [null, 15, 30, 60, 1440];
const OTHER_LEAD_MINUTES = [0, 5, 120, 240, 2880, 10_080];

interface LeadTimeChipsProps {
  /** Minutes before the start, or null for no reminder. */
  value: number | null;
  onChange: (value: number | null) => void;
}

function formatOption(minuteCount: number | null): string {
  return minuteCount === null ? t('common.none') : formatLeadTime(minuteCount);
}

export function LeadTimeChips({ value, onChange }: LeadTimeChipsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOtherValue = !COMMON_LEAD_MINUTES.includes(value);

  return (
    <View role="radiogroup" aria-label={t('reminders.leadTime')} className="flex-row flex-wrap gap-2">
      {COMMON_LEAD_MINUTES.map((minuteCount) => (
        <Chip
          key={String(minuteCount)}
          label={formatOption(minuteCount)}
          isSelected={minuteCount === value}
          onPress={() => onChange(minuteCount)}
        />
      ))}
      <Chip
        role="button"
        label={isOtherValue ? formatOption(value) : t('reminders.otherLeadTime')}
        isSelected={isOtherValue}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('reminders.leadTime')}
          options={OTHER_LEAD_MINUTES.map((minuteCount) => ({
            value: minuteCount,
            label: formatOption(minuteCount),
          }))}
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
