import type { RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { getToday } from '../../lib/dates.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import { listPermittedActions } from './animal-actions.ts';
import { toAnimalReference } from './animal-reference.ts';
import type { AnimalDetail } from './animal-views.schemas.ts';
import { animals, type Animal } from './animals.tables.ts';
import { deriveStayFacts } from './stay-facts.ts';
import { toStayView } from './stay-views.service.ts';
import { findLatestStay } from './stays.service.ts';

export function toAnimalDetail(context: RequestContext, animal: Animal): AnimalDetail {
  const latestStay = findLatestStay(context, animal.id);
  return {
    ...animal,
    ...toAnimalReference(animal),
    ...deriveStayFacts(animal, latestStay, getToday(context)),
    kennel: animal.kennelId ? getRecord(context, kennels, animal.kennelId) : null,
    latestStay: latestStay && toStayView(context, latestStay),
    staffNotes: hasPermission(context, 'animals:write') ? animal.staffNotes : undefined,
    actions: listPermittedActions(context, animal),
  };
}

export function getAnimalDetail(context: RequestContext, id: string): AnimalDetail {
  return toAnimalDetail(context, getRecord(context, animals, id));
}
