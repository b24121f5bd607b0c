import { eq, isNotNull } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecordCount, getStatusCount } from '../../db/record-counts.ts';
import { defineRecordCount } from '../../db/records.ts';
import { FEED_TARGETS } from '../../integrations/listing-feeds/listing-feed.ts';
import { addDays, getToday } from '../../lib/dates.ts';
import { listCalendarDays } from '../calendar/calendar.service.ts';
import { calls } from '../calls/calls.tables.ts';
import { cases } from '../cases/cases.tables.ts';
import { listFeedRuns } from '../feeds/feed-runs.service.ts';
import { countSharedFiles } from '../files/folders.service.ts';
import { inventoryItems } from '../inventory/inventory.tables.ts';
import { lowStockCondition } from '../inventory/low-stock.ts';
import { countExpiringLicences } from '../licences/licence-views.ts';
import { lostReports } from '../lost-reports/lost-reports.tables.ts';
import { isPending } from '../outcomes/outcome-conditions.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';
import { people } from '../people/people.tables.ts';
import { getLiveReleaseRate } from '../reports/summary.service.ts';
import { countRoundAnimals } from '../rounds/round-care.ts';
import { getRound } from '../rounds/round.ts';
import { hasPermission, type Permission } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { moduleFiguresSchema, type ModuleFigures } from './dashboard.schemas.ts';

const LIVE_RELEASE_DAYS = 30;

interface FigureSource {
  permission: Permission;
  getValue(context: RequestContext): number | undefined;
}

const countArchivedPeople = defineRecordCount(people, isNotNull(people.archivedAt));

function countPeople(context: OrgContext): number {
  return getRecordCount(context, 'people') - countArchivedPeople(context);
}

/** Returns the largest count among the sites' last successful uploads. */
function countListedAnimals(context: OrgContext): number {
  const runs = FEED_TARGETS.flatMap(
    (target) => listFeedRuns(context, { target, status: 'ok', limit: 1 }).items,
  );
  return Math.max(0, ...runs.map((run) => run.animalCount));
}

function countRemainingRounds(context: OrgContext): number {
  const { animalCount, doneCount } = countRoundAnimals(context, getRound(context));
  return animalCount - doneCount;
}

function getTodayEntryCounts(context: OrgContext) {
  const today = getToday(context);
  return (
    listCalendarDays(context, { startDate: today, endDate: today })[0] ?? { eventCount: 0, vetVisitCount: 0 }
  );
}

function getLiveReleasePercent(context: OrgContext): number | undefined {
  const endDate = getToday(context);
  const liveReleaseRate = getLiveReleaseRate(context, {
    startDate: addDays(endDate, 1 - LIVE_RELEASE_DAYS),
    endDate,
  });
  return liveReleaseRate === null ? undefined : Math.round(liveReleaseRate * 100);
}

const FIGURE_SOURCES: Record<keyof ModuleFigures, FigureSource> = {
  pendingOutcomeCount: {
    permission: 'outcomes:read',
    getValue: defineRecordCount(outcomes, isPending),
  },
  personCount: { permission: 'people:read', getValue: countPeople },
  openLostReportCount: {
    permission: 'lostReports:read',
    getValue: defineRecordCount(lostReports, eq(lostReports.status, 'open')),
  },
  listedAnimalCount: { permission: 'feeds:run', getValue: countListedAnimals },
  remainingRoundsCount: { permission: 'care:read', getValue: countRemainingRounds },
  todayVetVisitCount: {
    permission: 'medical:read',
    getValue: (context) => getTodayEntryCounts(context).vetVisitCount,
  },
  todayEventCount: {
    permission: 'calendar:read',
    getValue: (context) => getTodayEntryCounts(context).eventCount,
  },
  expiringLicenceCount: {
    permission: 'licences:read',
    getValue: countExpiringLicences,
  },
  openCallCount: {
    permission: 'cases:read',
    getValue: defineRecordCount(calls, eq(calls.status, 'open')),
  },
  openCaseCount: {
    permission: 'cases:read',
    getValue: defineRecordCount(cases, eq(cases.status, 'open')),
  },
  unpaidInvoiceCount: {
    permission: 'accounting:read',
    getValue: (context) => getStatusCount(context, 'invoices', ['sent']),
  },
  lowStockCount: {
    permission: 'inventory:read',
    getValue: defineRecordCount(inventoryItems, lowStockCondition),
  },
  liveReleasePercent: { permission: 'reports:animals', getValue: getLiveReleasePercent },
  sharedFileCount: { permission: 'files:read', getValue: countSharedFiles },
  activeUserCount: {
    permission: 'users:manage',
    getValue: defineRecordCount(users, eq(users.isActive, true)),
  },
};

/** Returns those of the figures in `names` that the user may see. */
export function getModuleFigures(
  context: RequestContext,
  names = moduleFiguresSchema.keyof().options,
): ModuleFigures {
  return Object.fromEntries(
    names
      .filter((name) => hasPermission(context, FIGURE_SOURCES[name].permission))
      .map((name) => [name, FIGURE_SOURCES[name].getValue(context)]),
  );
}
