import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { deleteRecord, getRecord, insertRecord } from '../../db/records.ts';
import { NotFoundError } from '../../http/errors.ts';
import { addPersonRole, removePersonRole } from '../people/people.service.ts';
import { people } from '../people/people.tables.ts';
import { caseOffenders, cases } from './cases.tables.ts';

function listPersonLinks(context: OrgContext, personId: string) {
  return context.db.select().from(caseOffenders).where(eq(caseOffenders.personId, personId)).all();
}

export function listCaseOffenders(context: OrgContext, caseId: string) {
  return context.db
    .select({
      ...getTableColumns(people),
      otherCaseCount: sql<number>`(select count(*) - 1 from ${caseOffenders} link where link.person_id = ${people.id})`,
    })
    .from(caseOffenders)
    .innerJoin(people, eq(people.id, caseOffenders.personId))
    .where(eq(caseOffenders.caseId, caseId))
    .orderBy(people.sortKey)
    .all();
}

/** Links the person to the case and adds the offender tag. Idempotent. */
export function addCaseOffender(context: OrgContext, caseId: string, personId: string): void {
  getRecord(context, cases, caseId);
  const { roles } = getRecord(context, people, personId);
  const links = listPersonLinks(context, personId);
  if (!links.some((link) => link.caseId === caseId)) {
    const isTaggedManually = links[0]?.isTaggedManually ?? roles.includes('offender');
    insertRecord(context, caseOffenders, { caseId, personId, isTaggedManually });
  }
  addPersonRole(context, personId, 'offender');
}

/** Removing a person's last link also removes an offender tag that a case added. */
export function removeCaseOffender(context: OrgContext, caseId: string, personId: string): void {
  const { name } = getRecord(context, people, personId);
  const links = listPersonLinks(context, personId);
  const link = links.find((candidate) => candidate.caseId === caseId);
  if (!link) throw new NotFoundError();
  deleteRecord(context, caseOffenders, link.id, `${name}, ${getRecord(context, cases, caseId).number}`);
  if (links.length === 1 && !link.isTaggedManually) removePersonRole(context, personId, 'offender');
}
