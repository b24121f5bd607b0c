import { and, eq } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { getToday } from '../../lib/dates.ts';
import { toAnimalReference } from '../animals/animal-reference.ts';
import { isTransitionAllowed } from '../animals/animal-status.ts';
import { normaliseMicrochip } from '../animals/animals.service.ts';
import { animals } from '../animals/animals.tables.ts';
import { claimPhoto } from '../files/files.service.ts';
import { addPersonRole } from '../people/people.service.ts';
import { people } from '../people/people.tables.ts';
import { indexRecord, matchesOrganisation, planSearch } from '../search-index/search-index.service.ts';
import { listMatchedReports } from './lost-report-status.ts';
import type {
  CreateLostReportInput,
  ListLostReportsQuery,
  UpdateLostReportInput,
} from './lost-reports.schemas.ts';
import { lostReports, type LostReport } from './lost-reports.tables.ts';
import { rankAnimalsForReport, rankCounterpartReports, rankReportsForAnimal } from './match-queries.ts';

/** Validates and normalises the fields that `input` defines, and claims its photos. */
function resolveReportFields<Input extends Partial<CreateLostReportInput>>(
  context: RequestContext,
  input: Input,
) {
  assertNotInFuture(context, 'date', input.date);
  if (input.contactPersonId) getRecord(context, people, input.contactPersonId);
  for (const key of input.photoKeys ?? []) claimPhoto(context, key, { readPermission: 'lostReports:read' });
  return {
    ...input,
    microchip: input.microchip === undefined ? undefined : normaliseMicrochip(input.microchip),
    photoKeys: input.photoKeys && [...new Set(input.photoKeys)],
  };
}

function indexLostReport(context: OrgContext, report: LostReport): void {
  const { id, name, species, breed, colour, area, microchip } = report;
  indexRecord(context, lostReports, id, [name, species, breed, colour, area, microchip]);
}

function getOwnerId(report: LostReport): string | null {
  return report.kind === 'lost' ? report.contactPersonId : null;
}

function tagOwner(context: OrgContext, report: LostReport): void {
  const ownerId = getOwnerId(report);
  if (ownerId) addPersonRole(context, ownerId, 'owner');
}

export function toLostReportDetail(context: OrgContext, report: LostReport) {
  const animal = report.matchedAnimalId ? getRecord(context, animals, report.matchedAnimalId) : null;
  return {
    ...report,
    contact: report.contactPersonId ? getRecord(context, people, report.contactPersonId) : null,
    matchedAnimal: animal && toAnimalReference(animal),
    canReturnToOwner:
      report.status === 'matched' && animal !== null && isTransitionAllowed(animal, 'return_to_owner'),
    proposedOwnerId: getOwnerId(report),
  };
}

export function listLostReports(context: OrgContext, query: ListLostReportsQuery) {
  const keyset = createKeyset(query, 'desc', [lostReports.date, lostReports.id]);
  const search = planSearch(context, lostReports, query.search);
  const rows = context.db
    .select({ report: lostReports, cursor: keyset.cursor })
    .from(lostReports)
    .where(
      and(
        matchesOrganisation(context, lostReports, search.isSelective),
        query.status && eq(lostReports.status, query.status),
        query.kind && eq(lostReports.kind, query.kind),
        search.condition,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.report);
}

export function createLostReport(context: RequestContext, input: CreateLostReportInput): LostReport {
  const report = insertRecord(context, lostReports, {
    ...resolveReportFields(context, input),
    date: input.date ?? getToday(context),
  });
  indexLostReport(context, report);
  tagOwner(context, report);
  return report;
}

export function updateLostReport(
  context: RequestContext,
  id: string,
  { updatedAt, ...changes }: UpdateLostReportInput,
): LostReport {
  assertNotStale(getRecord(context, lostReports, id), updatedAt);
  const report = updateRecord(context, lostReports, id, resolveReportFields(context, changes));
  indexLostReport(context, report);
  tagOwner(context, report);
  return report;
}

export function getLostReportMatches(context: OrgContext, id: string) {
  const report = getRecord(context, lostReports, id);
  if (report.status !== 'open') return { animals: [], reports: [] };
  return { animals: rankAnimalsForReport(context, report), reports: rankCounterpartReports(context, report) };
}

export function getAnimalLostReports(context: OrgContext, animalId: string) {
  const animal = getRecord(context, animals, animalId);
  return {
    matchedReports: listMatchedReports(context, animalId),
    likelyMatches: rankReportsForAnimal(context, animal),
  };
}
