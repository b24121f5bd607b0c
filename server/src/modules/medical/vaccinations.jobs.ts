import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getToday } from '../../lib/dates.ts';
import { formatCount } from '../../lib/format.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { listActiveUsers } from '../users/users.service.ts';
import { isVaccinationDueBy } from './due-vaccinations.ts';
import { vaccinations } from './medical.tables.ts';

const MAX_NAMED_COUNT = 3;

const getNewlyDueQuery = definePreparedQuery((db) =>
  db
    .select({ vaccination: vaccinations, animalName: animalReferenceColumns.displayName })
    .from(animals)
    .crossJoin(vaccinations)
    .where(
      and(
        isVaccinationDueBy(sql.placeholder('orgId'), sql.placeholder('today')),
        sql`${vaccinations.notifiedDueDate} is not ${vaccinations.nextDueDate}`,
      ),
    )
    .prepare(),
);

/** Sends one inbox entry for all the vaccinations that have become due since the previous run. */
export function notifyDueVaccinations(context: OrgContext): void {
  const rows = getNewlyDueQuery(context.db).all({ orgId: context.orgId, today: getToday(context) });
  if (rows.length === 0) return;

  const labels = rows
    .slice(0, MAX_NAMED_COUNT)
    .map((row) => `${row.vaccination.product} for ${row.animalName}`);
  const unnamedCount = rows.length - labels.length;
  notifyUsers(context, listActiveUsers(context, ['admin', 'vet', 'staff']), {
    kind: 'vaccination_due',
    title: `${formatCount(rows.length, 'vaccination')} due`,
    body: labels.join(', ') + (unnamedCount > 0 ? ` and ${unnamedCount} more` : ''),
    link: { type: 'medical_due', id: null },
    readPermission: 'medical:read',
  });
  for (const { vaccination } of rows) {
    context.db
      .update(vaccinations)
      .set({ notifiedDueDate: vaccination.nextDueDate })
      .where(eq(vaccinations.id, vaccination.id))
      .run();
  }
}
