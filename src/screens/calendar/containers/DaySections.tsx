import { CalendarEntryRow } from '@/components/shared/calendar/CalendarEntryRow';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { ShowMoreButton } from '@/components/shared/ShowMoreButton';
import { useFormat } from '@/hooks/useFormat';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { addDays } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import { listCalendarEntriesInfiniteOptions } from '@/services/api';
import { DayTimeline } from '../components/DayTimeline';

function useCalendarEntries(startDate: string, endDate = startDate) {
  return usePagedQuery(listCalendarEntriesInfiniteOptions({ query: { startDate, endDate } }));
}

function EmptyDay({ isCompact }: { isCompact: boolean }) {
  return (
    <EmptyState
      isCompact={isCompact}
      icon={isCompact ? 'calendar-outline' : 'calendar'}
      tone="tertiary"
      animals={['husky', 'calicoCat']}
      title={t('calendar.emptyTitle')}
      message={t('calendar.emptyMessage')}
    />
  );
}

export function DayListSection({ date }: { date: string }) {
  const openRecord = useOpenRecord();
  const query = useCalendarEntries(date);
  return (
    <Section title={formatDate(date, 'weekday')}>
      <PagedGroup
        query={query}
        renderItem={(entry) => (
          <CalendarEntryRow entry={entry} impliedDate={date} onPress={() => openRecord(entry.link)} />
        )}
        emptyState={<EmptyDay isCompact />}
      />
    </Section>
  );
}

export function DayTimelineSection({ date }: { date: string }) {
  const openRecord = useOpenRecord();
  const query = useCalendarEntries(date);
  return (
    <Section title={formatDate(date, 'weekday')}>
      <QueryBoundary query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyDay isCompact={false} />
          ) : (
            <DayTimeline date={date} entries={entries} onOpen={(entry) => openRecord(entry.link)} />
          )
        }
      </QueryBoundary>
      <ShowMoreButton query={query} />
    </Section>
  );
}

/** Lists the entries that start in the seven days after `date`. */
export function FollowingWeekSection({ date }: { date: string }) {
  const openRecord = useOpenRecord();
  const { toLocalDateTime } = useFormat();
  const query = useCalendarEntries(addDays(date, 1), addDays(date, 7));
  const entries = query.data?.filter(({ startsAt }) => toLocalDateTime(startsAt).date > date) ?? [];
  if (entries.length === 0) return null;
  return (
    <Section title={t('calendar.followingWeek')}>
      <ListGroup>
        {entries.map((entry) => (
          <CalendarEntryRow
            key={entry.id}
            entry={entry}
            impliedDate={date}
            onPress={() => openRecord(entry.link)}
          />
        ))}
      </ListGroup>
      <ShowMoreButton query={query} />
    </Section>
  );
}
