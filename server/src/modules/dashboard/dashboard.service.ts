import { and, countDistinct, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { defineRecordCount } from '../../db/records.ts';
import { getAnimalCounts } from '../animals/animal-counts.service.ts';
import { animals } from '../animals/animals.tables.ts';
import { listAgendaEntries } from '../calendar/calendar.service.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { countUnreadNotifications, listNotifications } from '../notifications/notifications.service.ts';
import { NOTIFICATION_KINDS, type Notification } from '../notifications/notifications.tables.ts';
import { countOutcomes } from '../outcomes/outcome-list.service.ts';
import { getRoundsProgress } from '../rounds/round-summary.service.ts';
import { countDueTasks, listTasks } from '../tasks/task-views.service.ts';
import { hasPermission } from '../users/permissions.ts';
import type { Dashboard } from './dashboard.schemas.ts';
import { getModuleFigures } from './module-figures.ts';
import { listSetupItems } from './setup-checklist.ts';

const TASK_LIMIT = 4;
const ALERT_LIMIT = 4;

/** Tasks, doses and events have their own sections, so their notifications are not repeated as alerts. */
const SECTION_KINDS: Notification['kind'][] = [
  'task_assigned',
  'task_overdue',
  'medication_due',
  'event_reminder',
];
const ALERT_KINDS = NOTIFICATION_KINDS.filter((kind) => !SECTION_KINDS.includes(kind));

const countActiveKennels = defineRecordCount(kennels, isNull(kennels.archivedAt));

const getOccupiedCountQuery = definePreparedQuery((db) =>
  db
    .select({ occupiedCount: countDistinct(animals.kennelId) })
    .from(animals)
    .where(and(eq(animals.orgId, sql.placeholder('orgId')), isNotNull(animals.kennelId)))
    .prepare(),
);

function countKennels(context: OrgContext): NonNullable<Dashboard['kennels']> {
  const row = getOccupiedCountQuery(context.db).get({ orgId: context.orgId });
  return { kennelCount: countActiveKennels(context), occupiedCount: row?.occupiedCount ?? 0 };
}

/** An admin oversees every task; other roles see their own. */
function getDueTasks(context: RequestContext): Dashboard['tasks'] {
  const scope = context.user.role === 'admin' ? 'everyone' : 'mine';

  const { items } = listTasks(context, { scope, status: 'open', limit: TASK_LIMIT });
  return {
    scope,
    items: items.filter((task) => task.dueGroup !== 'later'),
    dueCount: countDueTasks(context, scope),
  };
}

export function getDashboard(context: RequestContext): Dashboard {
  const animalCounts = getAnimalCounts(context);
  const kennelCounts = countKennels(context);
  const hasKennels = kennelCounts.kennelCount > 0;
  const showsFosterHomes = !hasKennels && hasPermission(context, 'outcomes:read');

  return {
    animals: animalCounts,
    kennels: hasPermission(context, 'kennels:read') ? kennelCounts : undefined,
    fosterHomeCount: showsFosterHomes ? countOutcomes(context).fosterHomeCount : undefined,
    rounds: hasPermission(context, 'care:read') ? getRoundsProgress(context) : undefined,
    tasks: getDueTasks(context),
    agenda: listAgendaEntries(context),
    alerts: listNotifications(context, { isRead: false, kinds: ALERT_KINDS, limit: ALERT_LIMIT }).items,
    unreadCount: countUnreadNotifications(context),
    figures: getModuleFigures(context, ['pendingOutcomeCount', 'unpaidInvoiceCount', 'openCallCount']),
    setup: hasPermission(context, 'organisation:configure')
      ? listSetupItems(context, { hasKennels, hasAnimals: animalCounts.hasAnimals })
      : undefined,
  };
}
