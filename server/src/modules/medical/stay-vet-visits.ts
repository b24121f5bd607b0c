import { and, eq, gt, or } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { getNow } from '../../lib/dates.ts';
import { stays, type Stay } from '../animals/animals.tables.ts';
import { vetVisits } from './medical.tables.ts';

/** Keeps a planned visit whose time passed during the stay, because its results may still be entered. */
export function cancelStayVetVisits(context: OrgContext, stay: Pick<Stay, 'id' | 'animalId'>): void {
  const { outcomeDate } = getRecord(context, stays, stay.id);
  const isAfterOutcome = outcomeDate
    ? or(gt(vetVisits.startsAt, getNow(context)), gt(vetVisits.date, outcomeDate))
    : undefined;
  const plannedVisits = context.db
    .select({ id: vetVisits.id })
    .from(vetVisits)
    .where(and(eq(vetVisits.animalId, stay.animalId), eq(vetVisits.status, 'planned'), isAfterOutcome))
    .all();
  for (const { id } of plannedVisits) {
    updateRecord(context, vetVisits, id, { status: 'cancelled', cancelledByStayId: stay.id });
  }
}

export function restoreStayVetVisits(context: OrgContext, stay: Pick<Stay, 'id' | 'animalId'>): void {
  const cancelledVisits = context.db
    .select({ id: vetVisits.id })
    .from(vetVisits)
    .where(and(eq(vetVisits.animalId, stay.animalId), eq(vetVisits.cancelledByStayId, stay.id)))
    .all();
  for (const { id } of cancelledVisits) {
    updateRecord(context, vetVisits, id, { status: 'planned', cancelledByStayId: null });
  }
}
