import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useColors } from '@/context/ColorContext';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/i18n';
import { formatClockTime, formatDate } from '@/lib/format';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { DateTimeInputProps } from './date-time-input-props';
import { PickerButton } from './PickerButton';

// The system pickers work on a Date in the device's timezone. Only its calendar or clock fields are used.
const MODES = {
  date: { pattern: 'yyyy-MM-dd', icon: 'calendar-outline', formatValue: formatDate, parseValue: parseISO },
  time: {
    pattern: 'HH:mm',
    icon: 'time-outline',
    formatValue: formatClockTime,
    parseValue: (time: string) => parseISO(`2000-01-01T${time}`),
  },
} as const;

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  isInvalid,
  isOptional,
  minDate,
  maxDate,
}: DateTimeInputProps) {
  const { primary } = useColors();
  const { colorScheme } = useTheme();
  // The iOS picker is a view, so it is shown in a sheet with this value until the user confirms.
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const { pattern, icon, formatValue, parseValue } = MODES[mode];
  const limits = {
    // The picker throws when `minimumDate` is after `maximumDate`.
    minimumDate: minDate && (!maxDate || minDate <= maxDate) ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
  };

  function confirmDate(date: Date) {
    setDraftDate(null);
    onChange(lightFormat(date, pattern));
  }

  function openPicker() {
    const date = value ? parseValue(value) : new Date();
    // The iOS picker shows the nearest permitted date without reporting it.
    const initialDate = clamp(date, {
      start: limits.minimumDate ?? minTime,
      end: limits.maximumDate ?? maxTime,
    });
    if (Platform.OS !== 'android') return setDraftDate(initialDate);
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: initialDate,
      onValueChange: (_event, pickedDate) => confirmDate(pickedDate),
    });
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value && formatValue(value)}
        icon={icon}
        isInvalid={isInvalid}
        onPress={openPicker}
        onClear={isOptional ? () => onChange('') : undefined}
      />
      {draftDate && (
        <Sheet
          title={label}
          onClose={() => setDraftDate(null)}
          footer={<Button label={t('common.done')} isFlexible onPress={() => confirmDate(draftDate)} />}
        >
          <DateTimePicker
            {...limits}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draftDate}
            onValueChange={(_event, date) => setDraftDate(date)}
            accentColor={primary}
            themeVariant={colorScheme}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
