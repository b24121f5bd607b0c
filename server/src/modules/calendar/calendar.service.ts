import { and, between, count, eq, gt, gte, inArray, lt, lte, ne, or } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { createKeyset } from '../../http/pagination.ts';
import { addDays, addMinutes, getNow, getToday, toInstantRange, toLocalDate } from '../../lib/dates.ts';
import { vetVisits } from '../medical/medical.tables.ts';
import { hasRecipient, selectDueAt, type EntryTable } from '../reminders/reminder-conditions.ts';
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
/** A vet visit has no end time; it stays in the agenda this long after its start. */
const VET_VISIT_MINUTES = 120;

function isEventInRange(context: OrgContext, { startsAt, endsAt }: { startsAt: string; endsAt: string }) {
  return and(
    eq(events.orgId, context.orgId),
    gte(events.startsAt, addMinutes(startsAt, -MAX_EVENT_DAYS * 24 * 60)),
    lt(events.startsAt, endsAt),
    or(gt(events.endsAt, startsAt), eq(events.startsAt, startsAt)),
  );
}

function isVetVisitInRange(context: OrgContext, { startsAt, endsAt }: { startsAt: string; endsAt: string }) {
  return and(
    eq(vetVisits.orgId, context.orgId),
    gte(vetVisits.startsAt, startsAt),
    lt(vetVisits.startsAt, endsAt),
  );
}

export function listCalendarEntries(context: RequestContext, query: ListCalendarEntriesQuery) {
  const range = toInstantRange(query.startDate, query.endDate, context.organisation.timezone);
  const eventKeyset = createKeyset(query, 'asc', [events.startsAt, events.id]);
  const vetVisitKeyset = createKeyset(query, 'asc', [vetVisits.startsAt, vetVisits.id]);
  const rows = mergeEntryRows(
    selectEventRows(context)
      .where(and(isEventInRange(context, range), eventKeyset.condition))
      .orderBy(...eventKeyset.orderBy)
      .limit(eventKeyset.limit)
      .all(),
    selectVetVisitRows(context)
      .where(
        and(isVetVisitInRange(context, range), ne(vetVisits.status, 'cancelled'), vetVisitKeyset.condition),
      )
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
  const eventSpans = context.db
    .select({ startsAt: events.startsAt, endsAt: events.endsAt })
    .from(events)
    .where(
      and(
        isEventInRange(context, toInstantRange(startDate, endDate, timezone)),
        eq(events.status, 'planned'),
      ),
    )
    .all()
    .map(({ startsAt, endsAt }) => ({
      firstDate: toLocalDate(startsAt, timezone),
      // `endsAt` is exclusive: an event that ends at midnight does not cover the next date.
      lastDate: toLocalDate(addMinutes(endsAt, -1), timezone),
    }));
  const vetVisitCounts = context.db
    .select({ date: vetVisits.date, vetVisitCount: count() })
    .from(vetVisits)
    .where(
      and(
        eq(vetVisits.orgId, context.orgId),
        inArray(vetVisits.status, ['planned', 'completed']),
        between(vetVisits.date, startDate, endDate),
      ),
    )
    .groupBy(vetVisits.date)
    .all();

  const days: CalendarDay[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const eventCount = eventSpans.filter(
      ({ firstDate, lastDate }) => date === firstDate || (date > firstDate && date <= lastDate),
    ).length;
    const vetVisitCount = vetVisitCounts.find((row) => row.date === date)?.vetVisitCount ?? 0;
    if (eventCount + vetVisitCount > 0) days.push({ date, eventCount, vetVisitCount });
  }
  return days;
}

/** Returns the rest of today's entries, and later ones whose reminder to this user is due by the end of today. */
export function listAgendaEntries(context: RequestContext): CalendarEntry[] {
  const now = getNow(context);
  const today = getToday(context);
  const endOfToday = toInstantRange(today, today, context.organisation.timezone).endsAt;
  const endsAt = addMinutes(endOfToday, MAX_REMIND_MINUTES);
  const isOnAgenda = (entry: EntryTable) =>
    and(
      ne(entry.status, 'cancelled'),
      or(
        lt(entry.startsAt, endOfToday),
        and(lte(selectDueAt(entry), endOfToday), hasRecipient(context.userId)),
      ),
    );
  const vetVisitRange = { startsAt: addMinutes(now, -VET_VISIT_MINUTES), endsAt };

  return mergeEntryRows(
    selectEventRows(context)
      .where(and(isEventInRange(context, { startsAt: now, endsAt }), isOnAgenda(events)))
      .orderBy(events.startsAt)
      .limit(AGENDA_ENTRY_LIMIT)
      .all(),
    selectVetVisitRows(context)
      .where(
        and(
          isVetVisitInRange(context, vetVisitRange),
          isOnAgenda(vetVisits),
          ne(vetVisits.status, 'completed'),
        ),
      )
      .orderBy(vetVisits.startsAt)
      .limit(AGENDA_ENTRY_LIMIT)
      .all(),
  )
    .slice(0, AGENDA_ENTRY_LIMIT)
    .map((row) => toCalendarEntry(row, context.user));
}
