import { and, eq, lt, sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery, type Database } from '../../db/connection.ts';
import { countWhere } from '../../db/expressions.ts';
import { definePageQuery, mapPage, type Page } from '../../http/pagination.ts';
import { addDays, getToday, toInstant, toInstantRange, toLocalDate } from '../../lib/dates.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { isDoseOverdue } from '../medications/dose-views.ts';
import { medications } from '../medications/medications.tables.ts';
import { DUE_SOON_DAYS, isVaccinationDueBy } from './due-vaccinations.ts';
import type { ListMedicalDueQuery, MedicalDueItem } from './medical-due.schemas.ts';
import { vaccinations, vetOffices, vetVisits } from './medical.tables.ts';

const GROUPS = ['overdue', 'today', 'upcoming'] as const;

/** `due` is a date or an instant; `todayRange` holds the start of today and of tomorrow in the same form. */
function createDueColumns(
  kind: MedicalDueItem['kind'],
  source: Record<'id' | 'animalId' | 'title' | 'detail' | 'due', SQLWrapper>,
  todayRange: { startsAt: Placeholder; endsAt: Placeholder },
) {
  return {
    kind: sql<MedicalDueItem['kind']>`${kind}`.as('item_kind'),
    id: sql<string>`${source.id}`.as('item_id'),
    animalId: sql<string>`${source.animalId}`.as('item_animal_id'),
    title: sql<string>`${source.title}`.as('item_title'),
    detail: sql<string>`coalesce(${source.detail}, '')`.as('item_detail'),
    due: sql<string>`${source.due}`.as('item_due'),
    groupIndex: sql<0 | 1 | 2>`case
      when ${source.due} < ${todayRange.startsAt} then 0
      when ${source.due} < ${todayRange.endsAt} then 1
      else 2
    end`.as('item_group_index'),
  };
}

const orgId = sql.placeholder('orgId');
const todayDates = { startsAt: sql.placeholder('today'), endsAt: sql.placeholder('tomorrow') };
const todayInstants = { startsAt: sql.placeholder('startsAt'), endsAt: sql.placeholder('endsAt') };

/** Returns the values of the placeholders in `selectDueItems`. */
function getDueItemValues(context: OrgContext) {
  const { timezone } = context.organisation;
  const today = getToday(context);
  const lastDate = addDays(today, DUE_SOON_DAYS);
  return {
    orgId: context.orgId,
    today,
    tomorrow: addDays(today, 1),
    ...toInstantRange(today, today, timezone),
    lastDate,
    lastDateEndsAt: toInstant(addDays(lastDate, 1), '00:00', timezone),
  };
}

/** A subquery of the vaccinations and visits due within DUE_SOON_DAYS, and of each course's next dose up to today. */
function selectDueItems(db: Database) {
  const vaccinationColumns = createDueColumns(
    'vaccination',
    {
      id: vaccinations.id,
      animalId: vaccinations.animalId,
      title: vaccinations.product,
      detail: sql`null`,
      due: vaccinations.nextDueDate,
    },
    todayDates,
  );
  const doseColumns = createDueColumns(
    'dose',
    {
      id: medications.id,
      animalId: medications.animalId,
      title: medications.drug,
      detail: medications.dose,
      due: medications.nextDueAt,
    },
    todayInstants,
  );
  const visitColumns = createDueColumns(
    'vet_visit',
    {
      id: vetVisits.id,
      animalId: vetVisits.animalId,
      title: vetVisits.reason,
      detail: vetOffices.name,
      due: vetVisits.startsAt,
    },
    todayInstants,
  );
  return unionAll(
    db
      .select(vaccinationColumns)
      .from(animals)
      .crossJoin(vaccinations)
      .where(isVaccinationDueBy(orgId, sql.placeholder('lastDate'))),
    db
      .select(doseColumns)
      .from(medications)
      .where(and(eq(medications.orgId, orgId), lt(medications.nextDueAt, todayInstants.endsAt))),
    db
      .select(visitColumns)
      .from(vetVisits)
      .leftJoin(vetOffices, eq(vetOffices.id, vetVisits.vetOfficeId))
      .where(
        and(
          eq(vetVisits.orgId, orgId),
          eq(vetVisits.status, 'planned'),
          lt(vetVisits.startsAt, sql.placeholder('lastDateEndsAt')),
        ),
      ),
  ).as('due_items');
}

const readDuePage = definePageQuery((db, getKeyset, requestedKind: ListMedicalDueQuery['kind']) => {
  const items = selectDueItems(db);
  const { id, kind, title, detail, due, groupIndex, animalId } = items;
  const keyset = getKeyset('asc', [groupIndex, due, animalId, id]);
  const page = db
    .select({ id, kind, title, detail, due, groupIndex, animalId })
    .from(items)
    .where(and(requestedKind && eq(kind, requestedKind), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .as('page');
  return db
    .select({
      id,
      kind,
      title,
      detail,
      due,
      groupIndex,
      cursor: keyset.cursor,
      animal: animalReferenceColumns,
    })
    .from(page)
    .innerJoin(animals, eq(animals.id, page.animalId))
    .orderBy(...keyset.orderBy)
    .prepare();
});

export function listMedicalDue(context: OrgContext, query: ListMedicalDueQuery): Page<MedicalDueItem> {
  return mapPage(readDuePage(context.db, query, getDueItemValues(context), query.kind), (row) => {
    const dueAt = row.kind === 'vaccination' ? null : row.due;
    const group = GROUPS[row.groupIndex];
    return {
      ...row,
      dueAt,
      dueDate: dueAt ? toLocalDate(dueAt, context.organisation.timezone) : row.due,
      group,
      isOverdue: row.kind === 'dose' ? isDoseOverdue(context, row.due) : group === 'overdue',
    };
  });
}

const getDueCountsQuery = definePreparedQuery((db) => {
  const items = selectDueItems(db);
  const countGroup = (group: MedicalDueItem['group']) =>
    countWhere(eq(items.groupIndex, GROUPS.indexOf(group)));
  return db
    .select({ overdue: countGroup('overdue'), today: countGroup('today'), upcoming: countGroup('upcoming') })
    .from(items)
    .prepare();
});

export function countMedicalDue(context: OrgContext): Record<MedicalDueItem['group'], number> {
  const counts = getDueCountsQuery(context.db).get(getDueItemValues(context));
  return counts ?? { overdue: 0, today: 0, upcoming: 0 };
}
