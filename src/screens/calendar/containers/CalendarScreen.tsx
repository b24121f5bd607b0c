import { Fragment, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { IconAction } from '@/components/shared/IconButton';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { ScreenScrollView } from '@/components/shared/ScreenScrollView';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { listCalendarDaysOptions } from '@/services/api';
import { getGridRange } from '../calendar-dates';
import { MonthGrid } from '../components/MonthGrid';
import { WeekStrip } from '../components/WeekStrip';
import { DayListSection, DayTimelineSection, FollowingWeekSection } from './DaySections';

/** The window width from which a day's cell has room for event titles. */
const ENTRY_LABELS_MIN_WIDTH = 1280;

export function CalendarScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const { isWide } = useLayout();
  const { width } = useWindowDimensions();
  const today = useFormat().getToday();
  const [view, setView] = useState<'month' | 'day'>('month');
  const [selectedDate, setSelectedDate] = useState(today);
  const daysQuery = useApiQuery(listCalendarDaysOptions({ query: getGridRange(selectedDate) }));

  const isMonthView = view === 'month';
  const hasEntryLabels = isMonthView && width >= ENTRY_LABELS_MIN_WIDTH;
  const selection = { today, selectedDate, days: daysQuery.data?.items ?? [], onSelect: setSelectedDate };
  const addEventAction: IconAction = {
    icon: 'add',
    label: t('calendar.addEvent'),
    onPress: () => navigation.navigate('NewEvent', { date: selectedDate }),
  };
  const bookVisitAction: IconAction = {
    icon: 'medkit-outline',
    label: t('calendar.bookVetVisit'),
    onPress: () => navigation.navigate('NewVetVisit', { date: selectedDate }),
  };

  return (
    <ScreenScaffold
      title={t('calendar.title')}
      isScrollable={false}
      actions={canWrite('veterinary:write') ? [bookVisitAction] : []}
      primaryAction={canWrite('calendar:write') ? addEventAction : undefined}
      headerContent={
        <SegmentedControl
          options={toOptions(t('calendar.views', { returnObjects: true }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {/* The key resets the scroll offset when the view changes. */}
      <ScreenScrollView key={view} isRefreshable>
        <SplitColumns
          isFirstWider={hasEntryLabels}
          first={
            isMonthView || isWide ? (
              <MonthGrid selection={selection} hasEntryLabels={hasEntryLabels} />
            ) : (
              <WeekStrip selection={selection} />
            )
          }
          second={
            // The key discards the previous date's entries, which a paged query would keep while it loads.
            <Fragment key={selectedDate}>
              {isMonthView ? (
                <DayListSection date={selectedDate} />
              ) : (
                <DayTimelineSection date={selectedDate} />
              )}
              {isMonthView && <FollowingWeekSection date={selectedDate} />}
            </Fragment>
          }
        />
      </ScreenScrollView>
    </ScreenScaffold>
  );
}
