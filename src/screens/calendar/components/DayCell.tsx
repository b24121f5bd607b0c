import clsx from 'clsx';
import { createContext } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ENTRY_TONES } from '@/components/shared/calendar/entry-text';
import { useColors } from '@/context/ColorContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import type { CalendarDay } from '@/services/api';
import type { ColorName } from '@/theme/colors';

export interface DaySelection {
  today: string;
  selectedDate: string;
  days: CalendarDay[];
  onSelect: (date: string) => void;
}

/** react-native-calendars memoises its cells and passes them no custom props, so their data comes from a context. */
export const DayCellContext = createContext<(DaySelection & { hasEntryLabels: boolean }) | null>(null);

function listMarkers(day: CalendarDay | undefined) {
  const { eventCount = 0, vetVisitCount = 0 } = day ?? {};
  return [
    {
      count: eventCount,
      tone: ENTRY_TONES.event,
      shapeClass: 'w-[5px]',
      label: t('calendar.eventCount', { count: eventCount }),
    },
    {
      count: vetVisitCount,
      tone: ENTRY_TONES.vet_visit,
      shapeClass: 'w-3',
      label: t('calendar.visitCount', { count: vetVisitCount }),
    },
  ].filter(({ count }) => count > 0);
}

/** Returns the titles of the first events, then the counts of the remaining events and of the vet visits. */
function listEntryLabels({ eventTitles, eventCount, vetVisitCount }: CalendarDay) {
  const remainingCount = eventCount - eventTitles.length;
  const eventLabels =
    remainingCount > 0 ? [...eventTitles, t('calendar.moreEvents', { count: remainingCount })] : eventTitles;
  const visitLabels = vetVisitCount > 0 ? [t('calendar.visitCount', { count: vetVisitCount })] : [];
  return [
    ...eventLabels.map((label) => ({ label, tone: ENTRY_TONES.event })),
    ...visitLabels.map((label) => ({ label, tone: ENTRY_TONES.vet_visit })),
  ];
}

function getNumberColor(isSelected: boolean, isToday: boolean, isMuted: boolean): ColorName {
  if (isSelected) return 'onPrimary';
  if (isToday) return 'success';
  return isMuted ? 'textMuted' : 'text';
}

export function DayCell({ date, isMuted = false }: { date: string; isMuted?: boolean }) {
  const colors = useColors();
  const { today, selectedDate, days, onSelect, hasEntryLabels } = useRequiredContext(
    DayCellContext,
    'DayCellContext',
  );
  const day = days.find((candidate) => candidate.date === date);
  const markers = listMarkers(day);
  const isSelected = date === selectedDate;
  const isToday = date === today;
  const unselectedClass = isToday ? 'bg-success-tint' : 'bg-surface';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDate(date, 'weekday'), ...markers.map(({ label }) => label)].join(', ')}
      onPress={() => onSelect(date)}
      className={clsx(
        'w-full items-center gap-0.5 p-0.5 active:opacity-60',
        hasEntryLabels && 'min-h-[84px] border-t border-border pt-1',
      )}
    >
      <View
        className={clsx(
          'items-center justify-center rounded-xl',
          hasEntryLabels ? 'h-8 w-8' : 'min-h-11 w-full max-w-11 pt-1',
          isSelected ? 'bg-primary' : unselectedClass,
        )}
      >
        <AppText
          weight={isMuted ? 'regular' : 'semibold'}
          color={getNumberColor(isSelected, isToday, isMuted)}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(8))}
        </AppText>
        {!hasEntryLabels && (
          <View className="h-2 flex-row items-center gap-0.5">
            {markers.map(({ tone, shapeClass }) => (
              <View
                key={tone}
                className={clsx('h-[5px] rounded-full', shapeClass)}
                style={{ backgroundColor: colors[isSelected ? 'onPrimary' : tone] }}
              />
            ))}
          </View>
        )}
      </View>
      {hasEntryLabels &&
        day &&
        listEntryLabels(day).map(({ tone, label }, index) => (
          <View
            key={index}
            className="self-stretch rounded-md px-1.5 py-px"
            style={{ backgroundColor: colors[`${tone}Tint`] }}
          >
            <AppText variant="badge" color={tone} numberOfLines={1}>
              {label}
            </AppText>
          </View>
        ))}
    </Pressable>
  );
}
