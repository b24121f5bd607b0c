import { eq, getTableName, sql } from 'drizzle-orm';
import type { Dependencies, OrgContext, RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { assertNotStale, getNextUpdatedAt, pickChangedFields } from '../../db/records.ts';
import { NotFoundError } from '../../http/errors.ts';
import { writeAuditEntry } from '../audit/audit.service.ts';
import { claimPhoto } from '../files/files.service.ts';
import type { UpdateOrganisationInput } from './organisations.schemas.ts';
import { organisations, type Organisation } from './organisations.tables.ts';

const getOrganisationQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(organisations)
    .where(eq(organisations.id, sql.placeholder('orgId')))
    .prepare(),
);

export function getOrganisation({ db }: Dependencies, orgId: string): Organisation {
  const organisation = getOrganisationQuery(db).get({ orgId });
  if (!organisation) throw new NotFoundError();
  return organisation;
}

/** Returns the context's organisation with the plan and status that `Billing` reports. */
export function getCurrentOrganisation({ organisation, billing }: OrgContext): Organisation {
  return { ...organisation, ...billing.getStatus(organisation) };
}

export function updateOrganisation(
  context: RequestContext,
  { updatedAt, ...changes }: UpdateOrganisationInput,
): Organisation {
  const previous = getOrganisation(context, context.orgId);
  assertNotStale(previous, updatedAt);
  if (changes.logoKey) claimPhoto(context, changes.logoKey, { readPermission: 'account:manage' });

  const organisation = context.db
    .update(organisations)
    .set({ ...changes, updatedAt: getNextUpdatedAt(context, previous) })
    .where(eq(organisations.id, context.orgId))
    .returning()
    .get();
  writeAuditEntry(context, {
    action: 'update',
    entity: getTableName(organisations),
    entityId: organisation.id,
    label: organisation.name,
    changedFields: Object.keys(pickChangedFields(previous, changes)),
  });
  return getCurrentOrganisation({ ...context, organisation });
}
