import { millisecondsInDay } from 'date-fns/constants';
import { and, count, eq, gt, gte, inArray, lt, ne, notInArray, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { createKeyset } from '../../http/pagination.ts';
import { addDays, addMinutes, getNow, getStartOfTomorrow, toInstantRange } from '../../lib/dates.ts';
import { toTimestamp } from '../../lib/wall-clock.ts';
import { vetVisits } from '../medical/medical.tables.ts';
import {
  hasRecipient,
  selectDueAt,
  selectLatestStart,
  shiftInstant,
  type EntryTable,
} from '../reminders/reminder-conditions.ts';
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
type EntryRange = Record<'orgId' | 'startsAt' | 'endsAt', string | SQLWrapper>;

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

const getDayQueries = definePreparedQuery((db) => {
  const range = {
    orgId: sql.placeholder('orgId'),
    startsAt: sql.placeholder('startsAt'),
    endsAt: sql.placeholder('endsAt'),
  };
  return {
    eventQuery: db
      .select({ title: events.title, startsAt: events.startsAt, endsAt: events.endsAt })
      .from(events)
      .where(and(isEventInRange(range), eq(events.status, 'planned')))
      .orderBy(events.startsAt)
      .prepare(),
    vetVisitCountQuery: db
      .select({ vetVisitCount: count() })
      .from(vetVisits)
      .where(and(isVetVisitInRange(range), inArray(vetVisits.status, ['planned', 'completed'])))
      .prepare(),
  };
});

/** Returns the dates of the range that have entries. An event counts on every date that it covers. */
export function listCalendarDays(context: OrgContext, { startDate, endDate }: CalendarRange): CalendarDay[] {
  const { timezone } = context.organisation;
  const { eventQuery, vetVisitCountQuery } = getDayQueries(context.db);
  const range = toEntryRange(context, { startDate, endDate });
  const rangeEvents = eventQuery.all(range);

  const days: CalendarDay[] = [];
  let { startsAt } = range;
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const endsAt = new Date(toTimestamp(Date.parse(date) + millisecondsInDay, timezone)).toISOString();
    const dayEvents = rangeEvents.filter(
      (event) => event.startsAt < endsAt && (event.endsAt > startsAt || event.startsAt === startsAt),
    );
    days.push({
      date,
      eventCount: dayEvents.length,
      eventTitles: dayEvents.slice(0, DAY_TITLE_LIMIT).map(({ title }) => title),
      vetVisitCount: vetVisitCountQuery.get({ ...range, startsAt, endsAt })?.vetVisitCount ?? 0,
    });
    startsAt = endsAt;
  }
  return days.filter(({ eventCount, vetVisitCount }) => eventCount + vetVisitCount > 0);
}

const getAgendaQueries = definePreparedQuery((db) => {
  const orgId = sql.placeholder('orgId');
  const endOfToday = sql.placeholder('endOfToday');
  const range = { orgId, startsAt: sql.placeholder('now'), endsAt: selectLatestStart(orgId, endOfToday) };
  const vetVisitRange = { ...range, startsAt: sql.placeholder('earliestVisitStart') };
  const isOnAgenda = (entry: EntryTable) =>
    and(
      notInArray(entry.status, ['cancelled', 'completed']),
      or(
        lt(entry.startsAt, endOfToday),
        and(lt(selectDueAt(entry), endOfToday), hasRecipient(sql.placeholder('userId'))),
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
    earliestVisitStart: addMinutes(now, -VET_VISIT_MINUTES),
  };
  const { eventQuery, vetVisitQuery } = getAgendaQueries(context.db);
  return mergeEntryRows(eventQuery.all(parameters), vetVisitQuery.all(parameters))
    .slice(0, AGENDA_ENTRY_LIMIT)
    .map((row) => toCalendarEntry(row, context.user));
}
