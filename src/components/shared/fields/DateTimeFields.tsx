import type { FieldValues, Path } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { t } from '@/i18n';
import { DateField, type DateFieldProps } from './DateField';

/** The widths that show a whole date and a whole time at the default text size. */
const DATE_WIDTH = 170;
const TIME_WIDTH = 145;

interface DateTimeFieldsProps<Values extends FieldValues> extends Pick<
  DateFieldProps<Values>,
  'control' | 'minDate' | 'maxDate'
> {
  dateName: Path<Values>;
  timeName: Path<Values>;
  dateLabel?: string;
  timeLabel?: string;
  isTimeOptional?: boolean;
}

/** A date and a time side by side, or one above the other when they do not fit. */
export function DateTimeFields<Values extends FieldValues>({
  control,
  dateName,
  timeName,
  dateLabel = t('common.date'),
  timeLabel = t('common.time'),
  isTimeOptional,
  ...dateLimits
}: DateTimeFieldsProps<Values>) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">
      <View className="max-w-full grow" style={{ width: DATE_WIDTH * fontScale }}>
        <DateField control={control} name={dateName} label={dateLabel} {...dateLimits} />
      </View>
      <View className="max-w-full grow" style={{ width: TIME_WIDTH * fontScale }}>
        <DateField
          control={control}
          name={timeName}
          label={timeLabel}
          mode="time"
          isOptional={isTimeOptional}
        />
      </View>
    </View>
  );
}
