import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getToday } from '../../lib/dates.ts';
import { isActiveHold } from '../holds/hold-conditions.ts';
import { holds } from '../holds/holds.tables.ts';
import { animals } from './animals.tables.ts';

/** A condition for a query on many `animals`. It reads the organisation's few active holds once. */
export function isHeldAnimal(context: OrgContext): SQL {
  const condition = and(eq(holds.orgId, context.orgId), isActiveHold(getToday(context)));
  return inArray(animals.id, context.db.select({ id: holds.animalId }).from(holds).where(condition));
}
