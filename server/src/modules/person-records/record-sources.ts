import { and, eq, inArray, isNull, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import type { TenantTable } from '../../db/records.ts';
import type { RecordLink } from '../../http/record-link.ts';
import { getToday } from '../../lib/dates.ts';
import { stays } from '../animals/animals.tables.ts';
import { caseOffenders, cases } from '../cases/cases.tables.ts';
import { donations } from '../donations/donations.tables.ts';
import { invoices } from '../invoices/invoices.tables.ts';
import { licences } from '../licences/licences.tables.ts';
import { LOST_REPORT_KINDS, lostReports } from '../lost-reports/lost-reports.tables.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';
import { hasPermission, ROLE_PERMISSIONS, type Permission } from '../users/permissions.ts';
import type { PersonRecord } from './person-records.schemas.ts';

/** Maps the rows of one table that are linked to a person onto the columns of a PersonRecord. */
export interface RecordSource {
  kind: PersonRecord['kind'];
  /** Any one suffices. */
  permissions: Permission[];
  table: TenantTable;
  condition: SQL | undefined;
  /** 'animal' links to `animalId`; any other type links to the row itself. */
  linkType: RecordLink['type'];
  date: SQLWrapper;
  status?: SQLWrapper;
  outcomeType?: SQLWrapper;
  label?: SQLWrapper;
  amountCents?: SQLWrapper;
  animalId?: SQLWrapper;
}

const isReturnedAdoption = sql`${outcomes.type} = 'adoption' and exists (
  select 1 from ${stays} where ${stays.animalId} = ${outcomes.animalId} and ${stays.id} != ${outcomes.stayId}
    and ${stays.sourcePersonId} = ${outcomes.personId} and ${stays.intakeDate} >= ${outcomes.date}
    and ${stays.voidedAt} is null)`;

function listStaySources(personId: string): RecordSource[] {
  const isLinkedOutcome = and(eq(outcomes.personId, personId), ne(outcomes.status, 'cancelled'));
  const outcomeSource = {
    permissions: ['outcomes:read'],
    table: outcomes,
    linkType: 'outcome',
    date: outcomes.date,
    outcomeType: outcomes.type,
    animalId: outcomes.animalId,
  } satisfies Partial<RecordSource>;
  return [
    {
      ...outcomeSource,
      kind: 'outcome',
      condition: and(isLinkedOutcome, ne(outcomes.type, 'foster')),
      status: sql`case when ${outcomes.status} != 'completed' then ${outcomes.status}
        when ${isReturnedAdoption} then 'returned' end`,
    },
    {
      ...outcomeSource,
      kind: 'foster',
      condition: and(isLinkedOutcome, eq(outcomes.type, 'foster')),
      status: sql`case when ${outcomes.status} != 'completed' then ${outcomes.status}
        when ${outcomes.endDate} is null then 'active' else 'ended' end`,
    },
    {
      kind: 'intake',
      permissions: ['animals:write'],
      table: stays,
      condition: and(eq(stays.sourcePersonId, personId), isNull(stays.voidedAt)),
      linkType: 'animal',
      date: stays.intakeDate,
      animalId: stays.animalId,
    },
  ];
}

function listOwnershipSources(context: RequestContext, personId: string): RecordSource[] {
  return [
    {
      kind: 'licence',
      permissions: ['licences:read'],
      table: licences,
      condition: and(eq(licences.ownerId, personId), isNull(licences.voidedAt)),
      linkType: 'animal',
      date: licences.issueDate,
      status: sql`case when ${licences.isRenewed} then 'renewed'
        when ${licences.expiryDate} < ${getToday(context)} then 'expired' else 'active' end`,
      label: licences.number,
      animalId: licences.animalId,
    },
    ...LOST_REPORT_KINDS.map((kind): RecordSource => ({
      kind: `${kind}_report`,
      permissions: ['lostReports:read'],
      table: lostReports,
      condition: and(eq(lostReports.contactPersonId, personId), eq(lostReports.kind, kind)),
      linkType: 'lost_report',
      date: lostReports.date,
      status: lostReports.status,
      label: sql`coalesce(nullif(${lostReports.name}, ''), nullif(${lostReports.breed}, ''))`,
    })),
  ];
}

function listAccountingSources(context: RequestContext, personId: string): RecordSource[] {
  const isReadableInvoice = hasPermission(context, 'accounting:read')
    ? undefined
    : inArray(invoices.collectPermission, ROLE_PERMISSIONS[context.user.role]);
  return [
    {
      kind: 'invoice',
      permissions: ['accounting:read', 'outcomes:write'],
      table: invoices,
      condition: and(eq(invoices.personId, personId), isReadableInvoice),
      linkType: 'invoice',
      date: invoices.date,
      status: sql`case ${invoices.status} when 'sent' then 'unpaid' when 'void' then 'voided' else ${invoices.status} end`,
      label: invoices.number,
      // A draft's stored total does not follow a change of the tax rate.
      amountCents: sql`iif(${invoices.status} = 'draft', null, ${invoices.totalCents})`,
    },
    {
      kind: 'donation',
      permissions: ['accounting:read'],
      table: donations,
      condition: eq(donations.personId, personId),
      linkType: 'donation',
      date: donations.date,
      status: sql`iif(${donations.voidedAt} is null, null, 'voided')`,
      label: donations.number,
      amountCents: sql`nullif(${donations.amountCents}, 0)`,
    },
  ];
}

function getCaseSource(context: RequestContext, personId: string): RecordSource {
  const caseIds = context.db
    .select({ caseId: caseOffenders.caseId })
    .from(caseOffenders)
    .where(eq(caseOffenders.personId, personId));
  return {
    kind: 'case',
    permissions: ['cases:read'],
    table: cases,
    condition: inArray(cases.id, caseIds),
    linkType: 'case',
    date: cases.openedDate,
    status: cases.status,
    label: cases.number,
  };
}

export function listReadableSources(context: RequestContext, personId: string): RecordSource[] {
  return [
    ...listStaySources(personId),
    ...listOwnershipSources(context, personId),
    ...listAccountingSources(context, personId),
    getCaseSource(context, personId),
  ].filter((source) => source.permissions.some((permission) => hasPermission(context, permission)));
}
