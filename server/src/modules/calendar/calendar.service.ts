import { and, count, eq, gt, gte, lt, lte, ne, notInArray, or, sql, type Placeholder } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { createKeyset } from '../../http/pagination.ts';
import {
  addDays,
  addMinutes,
  getNow,
  getStartOfTomorrow,
  toInstantRange,
  toLocalDate,
} from '../../lib/dates.ts';
import { vetVisits } from '../medical/medical.tables.ts';
import {
  hasRecipient,
  selectDueAt,
  shiftInstant,
  type EntryTable,
} from '../reminders/reminder-conditions.ts';
import { MAX_REMIND_MINUTES } from '../reminders/reminders.schemas.ts';
import {
  MAX_EVENT_DAYS,
  type CalendarDay,
  type CalendarEntry,
  type CalendarRange,
  type ListCalendarEntriesQuery,
} from './calendar.schemas.ts';
import { events } from './calendar.tables.ts';
import { mergeEntryRows, selectEventRows, selectVetVisitRows, toCalendarEntry } from './entry-queries.ts';

const AGENDA_ENTRY_LIMIT = 6;
const DAY_TITLE_LIMIT = 2;
/** A vet visit has no end time; it stays in the agenda this long after its start. */
const VET_VISIT_MINUTES = 120;

/** The half-open instant range [startsAt, endsAt) within one organisation. */
type EntryRange = Record<'orgId' | 'startsAt' | 'endsAt', string | Placeholder>;

function toEntryRange({ orgId, organisation }: OrgContext, { startDate, endDate }: CalendarRange) {
  return { orgId, ...toInstantRange(startDate, endDate, organisation.timezone) };
}

function isEventInRange({ orgId, startsAt, endsAt }: EntryRange) {
  return and(
    eq(events.orgId, orgId),
    gte(events.startsAt, shiftInstant(startsAt, -MAX_EVENT_DAYS * 24 * 60)),
    lt(events.startsAt, endsAt),
    or(gt(events.endsAt, startsAt), eq(events.startsAt, startsAt)),
  );
}

function isVetVisitInRange({ orgId, startsAt, endsAt }: EntryRange) {
  return and(eq(vetVisits.orgId, orgId), gte(vetVisits.startsAt, startsAt), lt(vetVisits.startsAt, endsAt));
}

export function listCalendarEntries(context: RequestContext, query: ListCalendarEntriesQuery) {
  const range = toEntryRange(context, query);
  const eventKeyset = createKeyset(query, 'asc', [events.startsAt, events.id]);
  const vetVisitKeyset = createKeyset(query, 'asc', [vetVisits.startsAt, vetVisits.id]);
  const rows = mergeEntryRows(
    selectEventRows(context)
      .where(and(isEventInRange(range), eventKeyset.condition))
      .orderBy(...eventKeyset.orderBy)
      .limit(eventKeyset.limit)
      .all(),
    selectVetVisitRows(context)
      .where(and(isVetVisitInRange(range), ne(vetVisits.status, 'cancelled'), vetVisitKeyset.condition))
      .orderBy(...vetVisitKeyset.orderBy)
      .limit(vetVisitKeyset.limit)
      .all(),
  );
  return eventKeyset.toPage(
    rows.map((row) => ({ row, cursor: JSON.stringify([row.startsAt, row.id]) })),
    ({ row }) => toCalendarEntry(row, context.user),
  );
}

/** Returns the dates of the range that have entries. An event counts on every date that it covers. */
export function listCalendarDays(context: OrgContext, { startDate, endDate }: CalendarRange): CalendarDay[] {
  const { timezone } = context.organisation;
  const range = toEntryRange(context, { startDate, endDate });
  const eventSpans = context.db
    .select({ title: events.title, startsAt: events.startsAt, endsAt: events.endsAt })
    .from(events)
    .where(and(isEventInRange(range), eq(events.status, 'planned')))
    .orderBy(events.startsAt)
    .all()
    .map(({ title, startsAt, endsAt }) => ({
      title,
      firstDate: toLocalDate(startsAt, timezone),
      // `endsAt` is exclusive: an event that ends at midnight does not cover the next date.
      lastDate: toLocalDate(addMinutes(endsAt, -1), timezone),
    }));
  const vetVisitCounts = context.db
    .select({ date: vetVisits.date, vetVisitCount: count() })
    .from(vetVisits)
    .where(and(isVetVisitInRange(range), ne(vetVisits.status, 'cancelled')))
    .groupBy(vetVisits.date)
    .all();

  const days: CalendarDay[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const dayEvents = eventSpans.filter(
      ({ firstDate, lastDate }) => date === firstDate || (date > firstDate && date <= lastDate),
    );
    const eventCount = dayEvents.length;
    const eventTitles = dayEvents.slice(0, DAY_TITLE_LIMIT).map(({ title }) => title);
    const vetVisitCount = vetVisitCounts.find((row) => row.date === date)?.vetVisitCount ?? 0;
    if (eventCount + vetVisitCount > 0) days.push({ date, eventCount, eventTitles, vetVisitCount });
  }
  return days;
}

const getAgendaQueries = definePreparedQuery((db) => {
  const range = {
    orgId: sql.placeholder('orgId'),
    startsAt: sql.placeholder('now'),
    endsAt: sql.placeholder('endsAt'),
  };
  const vetVisitRange = { ...range, startsAt: sql.placeholder('earliestVisitStart') };
  const endOfToday = sql.placeholder('endOfToday');
  const isOnAgenda = (entry: EntryTable) =>
    and(
      notInArray(entry.status, ['cancelled', 'completed']),
      or(
        lt(entry.startsAt, endOfToday),
        and(lte(selectDueAt(entry), endOfToday), hasRecipient(sql.placeholder('userId'))),
      ),
    );
  return {
    eventQuery: selectEventRows({ db })
      .where(and(isEventInRange(range), isOnAgenda(events)))
      .orderBy(events.startsAt)
      .limit(AGENDA_ENTRY_LIMIT)
      .prepare(),
    vetVisitQuery: selectVetVisitRows({ db })
      .where(and(isVetVisitInRange(vetVisitRange), isOnAgenda(vetVisits)))
      .orderBy(vetVisits.startsAt)
      .limit(AGENDA_ENTRY_LIMIT)
      .prepare(),
  };
});

/** Returns the rest of today's entries, and later ones whose reminder to this user is due by the end of today. */
export function listAgendaEntries(context: RequestContext): CalendarEntry[] {
  const now = getNow(context);
  const endOfToday = getStartOfTomorrow(context);
  const parameters = {
    orgId: context.orgId,
    userId: context.userId,
    now,
    endOfToday,
    endsAt: addMinutes(endOfToday, MAX_REMIND_MINUTES),
    earliestVisitStart: addMinutes(now, -VET_VISIT_MINUTES),
  };
  const { eventQuery, vetVisitQuery } = getAgendaQueries(context.db);
  return mergeEntryRows(eventQuery.all(parameters), vetVisitQuery.all(parameters))
    .slice(0, AGENDA_ENTRY_LIMIT)
    .map((row) => toCalendarEntry(row, context.user));
}
