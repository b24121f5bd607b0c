import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getRecord } from '../../db/records.ts';
import { findLatestStay } from '../animals/stays.service.ts';
import { addTimelineEntry, type TimelineEntryInput } from '../animals/timeline.service.ts';
import { people } from '../people/people.tables.ts';
import { outcomes, type Outcome } from './outcomes.tables.ts';

function defineOutcomesQuery(column: typeof outcomes.stayId | typeof outcomes.contractId) {
  return definePreparedQuery((db) =>
    db
      .select()
      .from(outcomes)
      .where(and(eq(column, sql.placeholder('id')), eq(outcomes.orgId, sql.placeholder('orgId'))))
      .orderBy(sql`rowid`)
      .prepare(),
  );
}

const getStayOutcomesQuery = defineOutcomesQuery(outcomes.stayId);
const getContractOutcomesQuery = defineOutcomesQuery(outcomes.contractId);

/** Returns the stay's outcomes of every status, in the order in which they were recorded. */
export function listStayOutcomes({ db, orgId }: OrgContext, stayId: string): Outcome[] {
  return getStayOutcomesQuery(db).all({ id: stayId, orgId });
}

export function listContractOutcomes({ db, orgId }: OrgContext, contractId: string): Outcome[] {
  return getContractOutcomesQuery(db).all({ id: contractId, orgId });
}

export function isFosterInProgress(outcome: Pick<Outcome, 'type' | 'status' | 'endDate'>): boolean {
  return outcome.type === 'foster' && outcome.status === 'completed' && outcome.endDate === null;
}

export function findActiveFoster(context: OrgContext, stayId: string): Outcome | undefined {
  return listStayOutcomes(context, stayId).find(isFosterInProgress);
}

/** Returns the stay's last signed foster, whether or not it has ended. */
export function findLatestFoster(context: OrgContext, stayId: string): Outcome | undefined {
  return listStayOutcomes(context, stayId).findLast(
    ({ type, status }) => type === 'foster' && status === 'completed',
  );
}

export function findPendingOutcome(context: OrgContext, stayId: string): Outcome | undefined {
  return listStayOutcomes(context, stayId).find((outcome) => outcome.status === 'pending');
}

export function findLatestCompletedOutcome(context: OrgContext, stayId: string): Outcome | undefined {
  return listStayOutcomes(context, stayId).findLast((outcome) => outcome.status === 'completed');
}

/** Returns the last completed outcome of the animal's latest stay: the only one that can be voided. */
export function findLatestOutcome(context: OrgContext, animalId: string): Outcome | undefined {
  const stay = findLatestStay(context, animalId);
  return stay && findLatestCompletedOutcome(context, stay.id);
}

export function getOutcomePersonName(context: OrgContext, { personId }: Outcome): string {
  return personId ? getRecord(context, people, personId).name : '';
}

export function addOutcomeTimelineEntry(
  context: OrgContext,
  outcome: Outcome,
  entry: Pick<TimelineEntryInput, 'title' | 'detail' | 'date'> & Partial<Pick<TimelineEntryInput, 'kind'>>,
): void {
  addTimelineEntry(context, {
    animalId: outcome.animalId,
    kind: 'outcome',
    link: { type: 'outcome', id: outcome.id },
    readPermission: 'outcomes:read',
    ...entry,
  });
}
