import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { t } from '@/i18n';
import { getMonthStart } from '@/lib/date-ranges';
import { FIRST_WEEKDAY } from '../calendar-dates';
import { DayCell, DayCellContext, type DaySelection } from './DayCell';
import { PeriodHeader } from './PeriodHeader';

// The library reads its theme once, so every colour comes from the card, the header and the cells.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function MonthHeader() {
  const selection = useRequiredContext(DayCellContext, 'DayCellContext');
  return (
    <PeriodHeader
      selection={selection}
      previous={{ label: t('calendar.previousMonth'), date: getMonthStart(selection.selectedDate, -1) }}
      next={{ label: t('calendar.nextMonth'), date: getMonthStart(selection.selectedDate, 1) }}
    />
  );
}

function MonthDayCell({ date, state }: { date?: DateData; state?: string }) {
  return date ? <DayCell date={date.dateString} isMuted={state === 'disabled'} /> : null;
}

function Legend() {
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-1.5 py-1.5">
      <View className="h-1.5 w-1.5 rounded-full bg-tertiary" />
      <AppText variant="caption" color="textMuted" className="mr-3">
        {t('calendar.events')}
      </AppText>
      <View className="h-1.5 w-3.5 rounded-full bg-info" />
      <AppText variant="caption" color="textMuted">
        {t('calendar.vetVisits')}
      </AppText>
    </View>
  );
}

export function MonthGrid({
  selection,
  hasEntryLabels,
}: {
  selection: DaySelection;
  hasEntryLabels: boolean;
}) {
  return (
    <Card isPadded={false} className="p-1.5">
      <DayCellContext value={{ ...selection, hasEntryLabels }}>
        <Calendar
          initialDate={getMonthStart(selection.selectedDate)}
          firstDay={FIRST_WEEKDAY}
          customHeader={MonthHeader}
          dayComponent={MonthDayCell}
          theme={CALENDAR_THEME}
          style={{ paddingLeft: 0, paddingRight: 0 }}
        />
      </DayCellContext>
      {!hasEntryLabels && <Legend />}
    </Card>
  );
}
