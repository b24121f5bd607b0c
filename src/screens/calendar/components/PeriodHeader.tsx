import { View } from 'react-native';
import { AppText, MaxFontScaleContext } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { listWeekDates } from '../calendar-dates';
import type { DaySelection } from './DayCell';

const MAX_FONT_SCALE = 1.4;

interface PeriodStep {
  label: string;
  date: string;
}

interface PeriodHeaderProps {
  selection: DaySelection;
  previous: PeriodStep;
  next: PeriodStep;
}

/** The month's name, the controls that move the selection, and the weekday names. */
export function PeriodHeader({
  selection: { today, selectedDate, onSelect },
  previous,
  next,
}: PeriodHeaderProps) {
  return (
    <View className="gap-1 pb-1.5">
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <View className="flex-row items-center pl-2.5">
          <AppText role="heading" variant="heading" className="flex-1">
            {formatDate(selectedDate, 'monthYear')}
          </AppText>
          {selectedDate !== today && (
            <Button
              label={t('common.today')}
              accessibilityLabel={t('calendar.goToToday')}
              variant="text"
              size="small"
              onPress={() => onSelect(today)}
            />
          )}
          <IconButton icon="chevron-back" label={previous.label} onPress={() => onSelect(previous.date)} />
          <IconButton icon="chevron-forward" label={next.label} onPress={() => onSelect(next.date)} />
        </View>
      </MaxFontScaleContext>
      <View aria-hidden className="flex-row">
        {listWeekDates(selectedDate).map((date) => (
          <AppText
            key={date}
            variant="badge"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
    </View>
  );
}
