import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { t } from '@/i18n';
import { addDays } from '@/lib/dates';
import { listWeekDates } from '../calendar-dates';
import { DayCell, DayCellContext, type DaySelection } from './DayCell';
import { PeriodHeader } from './PeriodHeader';

export function WeekStrip({ selection }: { selection: DaySelection }) {
  const { selectedDate } = selection;
  return (
    <Card isPadded={false} className="p-1.5">
      <PeriodHeader
        selection={selection}
        previous={{ label: t('calendar.previousWeek'), date: addDays(selectedDate, -7) }}
        next={{ label: t('calendar.nextWeek'), date: addDays(selectedDate, 7) }}
      />
      <DayCellContext value={{ ...selection, hasEntryLabels: false }}>
        <View className="flex-row">
          {listWeekDates(selectedDate).map((date) => (
            <View key={date} className="flex-1">
              <DayCell date={date} />
            </View>
          ))}
        </View>
      </DayCellContext>
    </Card>
  );
}
