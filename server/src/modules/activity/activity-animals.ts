import { and, eq, getTableName, inArray } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { animalReferenceColumns, type AnimalReference } from '../animals/animal-reference.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import type { AuditEntry } from '../audit/audit.tables.ts';
import { careEntries } from '../care/care.tables.ts';
import { caseAnimals } from '../cases/cases.tables.ts';
import { drugLogEntries } from '../euthanasia/drug-log.tables.ts';
import { cremations, euthanasiaRecords } from '../euthanasia/euthanasia.tables.ts';
import { expenses } from '../expenses/expenses.tables.ts';
import { holds } from '../holds/holds.tables.ts';
import { licences } from '../licences/licences.tables.ts';
import { procedures, vaccinations, vetVisits, weights } from '../medical/medical.tables.ts';
import { medications } from '../medications/medications.tables.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';
import { tasks } from '../tasks/tasks.tables.ts';

const TABLES_WITH_ANIMAL_ID = [
  careEntries,
  caseAnimals,
  cremations,
  drugLogEntries,
  euthanasiaRecords,
  expenses,
  holds,
  licences,
  medications,
  outcomes,
  procedures,
  stays,
  tasks,
  vaccinations,
  vetVisits,
  weights,
];

/** Returns the animal that each audited record belongs to, keyed by `entityId`. */
export function findAuditedAnimals(context: OrgContext, entries: AuditEntry[]): Map<string, AnimalReference> {
  const rows = TABLES_WITH_ANIMAL_ID.flatMap((table) => {
    const entityIds = entries
      .filter(({ entity }) => entity === getTableName(table))
      .map(({ entityId }) => entityId);
    if (entityIds.length === 0) return [];
    return context.db
      .select({ entityId: table.id, animal: animalReferenceColumns })
      .from(table)
      .innerJoin(animals, eq(animals.id, table.animalId))
      .where(and(eq(animals.orgId, context.orgId), inArray(table.id, entityIds)))
      .all();
  });
  return new Map(rows.map(({ entityId, animal }) => [entityId, animal]));
}
