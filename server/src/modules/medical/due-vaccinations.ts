import { and, eq, isNull, lte, not, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { animals, hasCurrentStatus } from '../animals/animals.tables.ts';
import { vaccinations } from './medical.tables.ts';

export const DUE_SOON_DAYS = 7;

/** True for a row of `vaccinations` whose animal has had the same product since. */
export const isSuperseded = sql`exists (
  select 1 from vaccinations as later
  where later.animal_id = vaccinations.animal_id
    and later.product = vaccinations.product collate nocase
    and (later.date, later.rowid) > (vaccinations.date, vaccinations.rowid)
    and later.archived_at is null
)`.mapWith(Boolean);

/**
 * The condition for `from(animals).crossJoin(vaccinations)` that selects the repeats due by `date` for animals in
 * care. The cross join makes SQLite start from those animals, not from the whole vaccination history.
 */
export function isVaccinationDueBy(orgId: string | Placeholder, date: string | Placeholder): SQL | undefined {
  return and(
    eq(animals.orgId, orgId),
    hasCurrentStatus,
    lte(animals.earliestVaccinationDueDate, date),
    isNull(animals.archivedAt),
    eq(vaccinations.animalId, animals.id),
    lte(vaccinations.nextDueDate, date),
    isNull(vaccinations.archivedAt),
    not(isSuperseded),
  );
}
