import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { animals } from '../animals/animals.tables.ts';
import { listCaseCalls } from '../calls/call-views.service.ts';
import { getCaseDistance } from '../mileage/mileage-totals.service.ts';
import { matchesOrganisation, planSearch } from '../search-index/search-index.service.ts';
import { users } from '../users/users.tables.ts';
import { listCaseAnimals } from './case-animals.service.ts';
import { listCaseOffenders } from './case-offenders.service.ts';
import type { ListCasesQuery } from './cases.schemas.ts';
import { caseAnimals, caseOffenders, cases, type Case } from './cases.tables.ts';
import { officerColumns } from './officers.ts';

const animalCount = sql<number>`(
  select count(*) from ${caseAnimals} join ${animals} on ${animals.id} = ${caseAnimals.animalId}
  where ${caseAnimals.caseId} = ${cases.id} and ${animals.archivedAt} is null)`;

function isLinkedToAnimal(animalId: string): SQL {
  return sql`${cases.id} in (select ${caseAnimals.caseId} from ${caseAnimals} where ${eq(caseAnimals.animalId, animalId)})`;
}

export function listCases(context: OrgContext, query: ListCasesQuery) {
  const keyset = createKeyset(query, 'desc', [cases.sequenceNumber]);
  const search = planSearch(context, cases, query.search);
  const rows = context.db
    .select({
      ...getTableColumns(cases),
      officer: officerColumns,
      animalCount,
      offenderCount: context.db.$count(caseOffenders, eq(caseOffenders.caseId, cases.id)),
      cursor: keyset.cursor,
    })
    .from(cases)
    .leftJoin(users, eq(users.id, cases.officerId))
    .where(
      and(
        matchesOrganisation(context, cases, search.isSelective || Boolean(query.animalId)),
        query.status && eq(cases.status, query.status),
        query.animalId ? isLinkedToAnimal(query.animalId) : undefined,
        search.condition,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row);
}

export function toCaseDetail(context: OrgContext, officerCase: Case) {
  const { id, officerId } = officerCase;
  return {
    ...officerCase,
    officer: officerId ? getRecord(context, users, officerId) : null,
    calls: listCaseCalls(context, id),
    offenders: listCaseOffenders(context, id),
    animals: listCaseAnimals(context, id),
    distance: getCaseDistance(context, id),
  };
}

export type CaseDetail = ReturnType<typeof toCaseDetail>;
