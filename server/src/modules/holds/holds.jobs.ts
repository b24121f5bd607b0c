import { and, eq, lt, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { getToday, toInstantRange } from '../../lib/dates.ts';
import { formatDate } from '../../lib/format.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { listRolesWithPermission } from '../users/permissions.ts';
import { listActiveUsers } from '../users/users.service.ts';
import { refreshAnimalStep } from '../workflow/step-periods.service.ts';
import { HOLD_LABELS, listActiveHolds } from './active-holds.ts';
import { addHoldTimelineEntry } from './holds.service.ts';
import { holds, type Hold } from './holds.tables.ts';

const getExpiredHoldsQuery = definePreparedQuery((db) =>
  db
    .select({ id: holds.id, endDate: sql<string>`${holds.endDate}` })
    .from(holds)
    .where(
      and(
        eq(holds.orgId, sql.placeholder('orgId')),
        sql`${holds.status} = 'active'`,
        lt(holds.endDate, sql.placeholder('today')),
      ),
    )
    .prepare(),
);

function notifyHoldEnded(context: OrgContext, hold: Hold, endDate: string): void {
  const name = getDisplayName(getRecord(context, animals, hold.animalId));
  const isStillHeld = listActiveHolds(context, hold.animalId).length > 0;
  const consequence = isStillHeld ? `${name} is still under another hold.` : `${name} has no other hold.`;
  notifyUsers(context, listActiveUsers(context, listRolesWithPermission('holds:write')), {
    kind: 'hold_ended',
    title: `${HOLD_LABELS[hold.kind]} ended for ${name}`,
    body: `It ran through ${formatDate(context.organisation, endDate)}. ${consequence}`,
    link: { type: 'animal', id: hold.animalId },
    readPermission: 'holds:read',
  });
}

/** Marks each hold whose `endDate` has passed as expired, advances the animal's step and notifies staff. */
export function expireHolds(context: OrgContext): void {
  const expiredHolds = getExpiredHoldsQuery(context.db).all({
    orgId: context.orgId,
    today: getToday(context),
  });
  for (const { id, endDate } of expiredHolds) {
    const hold = updateRecord(context, holds, id, { status: 'expired' });
    const { endsAt } = toInstantRange(endDate, endDate, context.organisation.timezone);
    addHoldTimelineEntry(context, hold, { event: 'ended', date: endDate });
    refreshAnimalStep(context, hold.animalId, endsAt);
    notifyHoldEnded(context, hold, endDate);
  }
}
