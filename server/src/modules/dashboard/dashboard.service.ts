import { count, sql } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { getAnimalCounts } from '../animals/animal-counts.service.ts';
import { listAgendaEntries } from '../calendar/calendar.service.ts';
import { isActiveKennel, isEmptyKennel } from '../kennels/kennels.service.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { countUnreadNotifications, listNotifications } from '../notifications/notifications.service.ts';
import { NOTIFICATION_KINDS } from '../notifications/notifications.tables.ts';
import { countOutcomes } from '../outcomes/outcome-list.service.ts';
import { getRoundsProgress } from '../rounds/rounds-progress.ts';
import { countDueTasks, listTasks } from '../tasks/task-views.service.ts';
import { hasPermission } from '../users/permissions.ts';
import type { Dashboard } from './dashboard.schemas.ts';
import { getModuleFigures } from './module-figures.ts';
import { listSetupItems } from './setup-checklist.ts';

const TASK_LIMIT = 4;
const ALERT_LIMIT = 4;

/** Tasks have their own section, so their notifications are not repeated as alerts. */
const ALERT_KINDS = NOTIFICATION_KINDS.filter((kind) => kind !== 'task_assigned' && kind !== 'task_overdue');

function countKennels(context: OrgContext): NonNullable<Dashboard['kennels']> {
  const row = context.db
    .select({
      kennelCount: count(),
      occupiedCount: sql<number>`count(*) filter (where not ${isEmptyKennel})`,
    })
    .from(kennels)
    .where(isActiveKennel(context))
    .get();
  return row ?? { kennelCount: 0, occupiedCount: 0 };
}

/** An admin oversees every task; other roles see their own. */
function getDueTasks(context: RequestContext): Dashboard['tasks'] {
  const scope = context.user.role === 'admin' ? 'everyone' : 'mine';

  const { items } = listTasks(context, { scope, status: 'open', limit: TASK_LIMIT });
  return {
    scope,
    items: items.filter((task) => task.dueGroup !== 'later'),
    dueCount: countDueTasks(context, { scope }),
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
