import { and, eq, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getRecord } from '../../db/records.ts';
import { getToday } from '../../lib/dates.ts';
import { selectActiveHoldKind } from '../holds/hold-conditions.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { getLatestWeight } from '../medical/latest-weight.ts';
import { isOnMedication } from '../medications/medication-state.ts';
import { isOpenTask } from '../tasks/task-conditions.ts';
import { tasks } from '../tasks/tasks.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import { listPermittedActions } from './animal-actions.ts';
import { listAnimals } from './animal-list.service.ts';
import { toAnimalReference } from './animal-reference.ts';
import type { AnimalDetail, AnimalSummary } from './animal-views.schemas.ts';
import { MAX_LITTER_SIZE } from './animals.schemas.ts';
import { animals, type Animal, type Stay } from './animals.tables.ts';
import { deriveHoldFields, deriveStayFields } from './derived-fields.ts';
import { toStayView } from './stay-views.service.ts';
import { findLatestStay } from './stays.service.ts';

const getFlagsQuery = definePreparedQuery((db) =>
  db
    .select({ holdKind: selectActiveHoldKind(sql.placeholder('today')), isOnMedication })
    .from(animals)
    .where(eq(animals.id, sql.placeholder('id')))
    .prepare(),
);

const getOpenTasksQuery = definePreparedQuery((db) =>
  db
    .select({ title: tasks.title })
    .from(tasks)
    .where(
      and(
        eq(tasks.animalId, sql.placeholder('animalId')),
        eq(tasks.stayId, sql.placeholder('stayId')),
        isOpenTask,
      ),
    )
    .orderBy(tasks.dueAt, tasks.sequenceNumber)
    .prepare(),
);

function listOpenTaskTitles(context: RequestContext, stay: Stay | undefined): string[] {
  if (!stay || stay.outcomeDate) return [];
  const rows = getOpenTasksQuery(context.db).all({ animalId: stay.animalId, stayId: stay.id });
  return rows.map((row) => row.title);
}

function listLittermates(context: RequestContext, { id, litterId }: Animal): AnimalSummary[] {
  if (!litterId) return [];
  const { items } = listAnimals(context, { litterId, sort: 'name', limit: MAX_LITTER_SIZE });
  return items.filter((littermate) => littermate.id !== id);
}

export function toAnimalDetail(context: RequestContext, animal: Animal): AnimalDetail {
  const latestStay = findLatestStay(context, animal.id);
  const today = getToday(context);
  const flags = getFlagsQuery(context.db).get({ id: animal.id, today });
  return {
    ...animal,
    ...toAnimalReference(animal),
    ...deriveStayFields(animal, latestStay, today),
    ...deriveHoldFields(context, flags?.holdKind),
    isOnMedication: hasPermission(context, 'care:read') ? flags?.isOnMedication : undefined,
    weightGrams: getLatestWeight(context, animal.id)?.grams ?? null,
    openTaskTitles: hasPermission(context, 'tasks:read')
      ? listOpenTaskTitles(context, latestStay)
      : undefined,
    kennel: animal.kennelId ? getRecord(context, kennels, animal.kennelId) : null,
    littermates: listLittermates(context, animal),
    latestStay: latestStay && toStayView(context, latestStay),
    staffNotes: hasPermission(context, 'animals:write') ? animal.staffNotes : undefined,
    actions: listPermittedActions(context, animal),
  };
}

export function getAnimalDetail(context: RequestContext, id: string): AnimalDetail {
  return toAnimalDetail(context, getRecord(context, animals, id));
}
