import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { EntryIndicator } from '@/components/shared/calendar/CalendarEntryRow';
import { ENTRY_TONES, formatEntryPeriod, formatEntryTitle } from '@/components/shared/calendar/entry-text';
import { Card } from '@/components/shared/Card';
import { useColors } from '@/context/ColorContext';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { formatClockTime, joinDetails } from '@/lib/format';
import type { CalendarEntry } from '@/services/api';
import { toClockTime } from '../calendar-dates';

/** These hours are always shown; others only when an entry starts in them. */
const FIRST_WORKING_HOUR = 8;
const LAST_WORKING_HOUR = 17;
/** The row for entries that started on an earlier date. */
const CARRIED_OVER_HOUR = -1;

interface EntryBlockProps {
  entry: CalendarEntry;
  date: string;
  onPress: () => void;
}

function EntryBlock({ entry, date, onPress }: EntryBlockProps) {
  const colors = useColors();
  const format = useFormat();
  const tone = entry.isCancelled ? 'neutral' : ENTRY_TONES[entry.kind];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-2.5 rounded-field px-3 py-2 active:opacity-70"
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      {entry.animal && <AnimalPhoto animal={entry.animal} size={36} />}
      <View className="flex-1">
        <AppText weight="semibold">{formatEntryTitle(entry)}</AppText>
        <AppText variant="caption" color={tone}>
          {joinDetails(formatEntryPeriod(format, entry, date), entry.location)}
        </AppText>
      </View>
      <EntryIndicator entry={entry} />
    </Pressable>
  );
}

interface DayTimelineProps {
  date: string;
  entries: CalendarEntry[];
  onOpen: (entry: CalendarEntry) => void;
}

export function DayTimeline({ date, entries, onOpen }: DayTimelineProps) {
  const format = useFormat();
  const { hasLargeText } = useLayout();
  const currentHour = date === format.getToday() ? parseInt(format.getCurrentTime(), 10) : null;
  const startHours = entries.map((entry) => {
    const start = format.toLocalDateTime(entry.startsAt);
    return start.date < date ? CARRIED_OVER_HOUR : parseInt(start.time, 10);
  });
  const hours = Array.from({ length: 25 }, (_, index) => CARRIED_OVER_HOUR + index).filter(
    (hour) => startHours.includes(hour) || (hour >= FIRST_WORKING_HOUR && hour <= LAST_WORKING_HOUR),
  );

  return (
    <Card isPadded={false} className="px-3 py-1">
      {hours.map((hour, rowIndex) => (
        <View
          key={hour}
          className={clsx(
            'min-h-9 gap-2 border-border py-1.5',
            !hasLargeText && 'flex-row',
            rowIndex > 0 && 'border-t',
          )}
        >
          <View className={hasLargeText ? 'flex-row items-center gap-2' : 'w-16 pt-0.5'}>
            <AppText
              maxFontSizeMultiplier={hasLargeText ? undefined : 1.1}
              variant="caption"
              color="textMuted"
            >
              {hour === CARRIED_OVER_HOUR ? t('calendar.earlier') : formatClockTime(toClockTime(hour))}
            </AppText>
            {hour === currentHour && (
              <AppText variant="badge" color="primary">
                {t('calendar.now')}
              </AppText>
            )}
          </View>
          <View className="flex-1 gap-1.5">
            {entries
              .filter((_, index) => startHours[index] === hour)
              .map((entry) => (
                <EntryBlock key={entry.id} entry={entry} date={date} onPress={() => onOpen(entry)} />
              ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
