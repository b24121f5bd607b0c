import { and, eq, inArray, isNull, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { TenantTable } from '../../db/records.ts';
import type { RecordLink } from '../../http/record-link.ts';
import { stays } from '../animals/animals.tables.ts';
import { caseOffenders, cases } from '../cases/cases.tables.ts';
import { donations } from '../donations/donations.tables.ts';
import { invoices } from '../invoices/invoices.tables.ts';
import { licences } from '../licences/licences.tables.ts';
import { LOST_REPORT_KINDS, lostReports } from '../lost-reports/lost-reports.tables.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';
import type { Permission } from '../users/permissions.ts';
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

const personId = sql.placeholder('personId');

const isReturnedAdoption = sql`${outcomes.type} = 'adoption' and exists (
  select 1 from ${stays} where ${stays.animalId} = ${outcomes.animalId} and ${stays.id} != ${outcomes.stayId}
    and ${stays.sourcePersonId} = ${outcomes.personId} and ${stays.intakeDate} >= ${outcomes.date}
    and ${stays.voidedAt} is null)`;

function listStaySources(): RecordSource[] {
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

function listOwnershipSources(): RecordSource[] {
  return [
    {
      kind: 'licence',
      permissions: ['licences:read'],
      table: licences,
      condition: and(eq(licences.ownerId, personId), isNull(licences.voidedAt)),
      linkType: 'animal',
      date: licences.issueDate,
      status: sql`case when ${licences.isRenewed} then 'renewed'
        when ${licences.expiryDate} < ${sql.placeholder('today')} then 'expired' else 'active' end`,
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

function listAccountingSources(grantedPermissions: readonly Permission[]): RecordSource[] {
  const isReadableInvoice = grantedPermissions.includes('accounting:read')
    ? undefined
    : inArray(invoices.collectPermission, grantedPermissions);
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

function getCaseSource(): RecordSource {
  return {
    kind: 'case',
    permissions: ['cases:read'],
    table: cases,
    condition: sql`${cases.id} in (select ${caseOffenders.caseId} from ${caseOffenders} where ${caseOffenders.personId} = ${personId})`,
    linkType: 'case',
    date: cases.openedDate,
    status: cases.status,
    label: cases.number,
  };
}

/** The sources have the placeholders `personId` and `today`. */
export function listReadableSources(grantedPermissions: readonly Permission[]): RecordSource[] {
  return [
    ...listStaySources(),
    ...listOwnershipSources(),
    ...listAccountingSources(grantedPermissions),
    getCaseSource(),
  ].filter((source) => source.permissions.some((permission) => grantedPermissions.includes(permission)));
}
