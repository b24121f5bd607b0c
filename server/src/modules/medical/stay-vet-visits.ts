import { and, eq, gt } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { updateRecord } from '../../db/records.ts';
import { getNow } from '../../lib/dates.ts';
import type { Stay } from '../animals/animals.tables.ts';
import { vetVisits } from './medical.tables.ts';

export function cancelStayVetVisits(context: OrgContext, stay: Pick<Stay, 'id' | 'animalId'>): void {
  const upcomingVisits = context.db
    .select({ id: vetVisits.id })
    .from(vetVisits)
    .where(
      and(
        eq(vetVisits.animalId, stay.animalId),
        eq(vetVisits.status, 'planned'),
        gt(vetVisits.startsAt, getNow(context)),
      ),
    )
    .all();
  for (const { id } of upcomingVisits) {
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
