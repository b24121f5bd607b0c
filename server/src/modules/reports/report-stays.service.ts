import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getToday } from '../../lib/dates.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import { countStayDays } from '../animals/stays.service.ts';
import type { ReportStaysQuery } from './reports.schemas.ts';
import { SAC_COLUMNS } from './sac-categories.ts';
import { matchesMeasure } from './stay-conditions.ts';

/** Events are listed latest first, and the animals in care on a date by longest stay. */
function createStayKeyset(query: ReportStaysQuery) {
  if (query.measure === 'opening' || query.measure === 'closing') {
    // Without the unary plus SQLite avoids the sort by scanning the whole history in intake order.
    return createKeyset(query, 'asc', [sql`+${stays.intakeDate}`, stays.id]);
  }
  return createKeyset(query, 'desc', [
    query.measure === 'intakes' ? stays.intakeDate : stays.outcomeDate,
    stays.id,
  ]);
}

/** Lists the stays behind one count of a report. */
export function listReportStays(context: OrgContext, query: ReportStaysQuery) {
  const keyset = createStayKeyset(query);
  const sacColumns = SAC_COLUMNS[query.measure.endsWith('outcomes') ? 'outcomes' : 'intakes'];
  const rows = context.db
    .select({
      id: stays.id,
      animal: animalReferenceColumns,
      intakeType: stays.intakeType,
      intakeDate: stays.intakeDate,
      outcomeType: stays.outcomeType,
      outcomeDate: stays.outcomeDate,
      cursor: keyset.cursor,
    })
    .from(stays)
    .innerJoin(animals, eq(animals.id, stays.animalId))
    .where(
      and(
        matchesMeasure(context, query.measure, query),
        query.intakeType && eq(stays.intakeType, query.intakeType),
        query.outcomeType && eq(stays.outcomeType, query.outcomeType),
        query.sacCategory && eq(sacColumns.category, query.sacCategory),
        query.ageGroup && eq(sacColumns.ageGroup, query.ageGroup),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  const today = getToday(context);
  return keyset.toPage(rows, (row) => ({ ...row, stayDays: countStayDays(row, today) }));
}
