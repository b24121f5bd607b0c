import { and, eq, gte, inArray, isNull, lt, max, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { InvalidCursorError } from '../../http/errors.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { toInstantRange } from '../../lib/dates.ts';
import { toAnimalReference } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { DoseSchedule, formatInstant } from './dose-schedule.ts';
import {
  getDoseSortKey,
  loadDoses,
  selectRecordedDoses,
  sortOccurrences,
  toDose,
  type DoseOccurrence,
} from './dose-views.ts';
import type { Dose, ListDosesQuery } from './medications.schemas.ts';
import { doses, medications, type Medication } from './medications.tables.ts';
import { listGroupDoses, listPendingCourseGroups, listPendingTimes } from './pending-doses.ts';

/** The doses that sort after the position (`startsAt`, `afterMedicationId`) and are due before `endsAt`. */
interface DoseRange {
  startsAt: string;
  afterMedicationId: string;
  endsAt: string;
  animalId: string | undefined;
  limit: number;
}

function parseDoseCursor(cursor: string): [dueAt: string, medicationId: string] {
  const result = z.tuple([instantSchema, idSchema]).safeParse(cursor.split('_'));
  if (!result.success) throw new InvalidCursorError();
  return result.data;
}

function listRecordedOccurrences(context: OrgContext, range: DoseRange): DoseOccurrence[] {
  return selectRecordedDoses(context)
    .where(
      and(
        range.animalId ? eq(medications.animalId, range.animalId) : eq(doses.orgId, context.orgId),
        isNull(doses.voidedAt),
        gte(doses.dueAt, range.startsAt),
        lt(doses.dueAt, range.endsAt),
        sql`(${doses.dueAt}, ${doses.medicationId}) > ${[range.startsAt, range.afterMedicationId]}`,
      ),
    )
    .orderBy(doses.dueAt, doses.medicationId)
    .limit(range.limit)
    .all();
}

function listPendingOccurrences(context: OrgContext, range: DoseRange): DoseOccurrence[] {
  const groups = listPendingCourseGroups(
    context,
    range.endsAt,
    range.animalId ? [range.animalId] : undefined,
  );
  const start = Date.parse(range.startsAt);
  const listFirstDoses = (end: number, limitPerCourse: number) =>
    listGroupDoses(groups, (pending) => listPendingTimes(pending, start, end, limitPerCourse))
      .filter((dose) => dose.dueTime > start || dose.medicationId > range.afterMedicationId)
      .sort(
        (first, second) =>
          first.dueTime - second.dueTime || (first.medicationId < second.medicationId ? -1 : 1),
      )
      .slice(0, range.limit);

  // When one dose per course already fills the page, nothing later needs to be computed.
  const rangeEnd = Date.parse(range.endsAt);
  const boundaryDose = listFirstDoses(rangeEnd, 1)[range.limit - 1];
  // A course's first dose can precede the cursor, so one more is listed.
  return listFirstDoses(boundaryDose ? boundaryDose.dueTime + 1 : rangeEnd, range.limit + 1).map(
    ({ medicationId, dueTime }) => ({ medicationId, dueAt: formatInstant(dueTime), record: null }),
  );
}

/** Merges the recorded doses of a date range with those computed from the schedules, earliest first. */
export function listDoses(context: OrgContext, query: ListDosesQuery): Page<Dose> {
  const { startsAt: rangeStartsAt, endsAt } = toInstantRange(
    query.startDate,
    query.endDate,
    context.organisation.timezone,
  );
  const [startsAt, afterMedicationId] = query.cursor ? parseDoseCursor(query.cursor) : [rangeStartsAt, ''];
  const animalId = query.animalId && getRecord(context, animals, query.animalId).id;
  // The extra dose shows whether another page exists.
  const range = { startsAt, afterMedicationId, endsAt, animalId, limit: query.limit + 1 };
  const occurrences = sortOccurrences([
    ...listRecordedOccurrences(context, range),
    ...listPendingOccurrences(context, range),
  ]);
  const lastOccurrence = occurrences.length > query.limit ? occurrences[query.limit - 1] : undefined;
  return {
    items: loadDoses(context, occurrences.slice(0, query.limit)),
    nextCursor: lastOccurrence ? getDoseSortKey(lastOccurrence) : null,
  };
}

/** Returns the exclusive end of a course's history: just after its next dose, or after its last once stopped. */
function getHistoryEnd(context: OrgContext, medication: Medication, schedule: DoseSchedule): number {
  const latest = context.db
    .select({ dueAt: max(doses.dueAt) })
    .from(doses)
    .where(eq(doses.medicationId, medication.id))
    .get();
  const recordsEnd = latest?.dueAt ? Date.parse(latest.dueAt) + 1 : -Infinity;
  if (medication.stoppedAt) return Math.max(Date.parse(medication.stoppedAt), recordsEnd);
  const [nextDoseTime] = schedule.listBetween(
    Math.max(context.clock.now().getTime(), recordsEnd),
    Infinity,
    1,
  );
  return nextDoseTime === undefined ? schedule.end : nextDoseTime + 1;
}

/** Lists a course's doses, latest first, with the records that were voided. */
export function listDoseHistory(context: OrgContext, medicationId: string, query: PageQuery) {
  const medication = getRecord(context, medications, medicationId);
  const animal = toAnimalReference(getRecord(context, animals, medication.animalId));
  const schedule = new DoseSchedule(medication);
  const end = query.cursor ? Date.parse(query.cursor) : getHistoryEnd(context, medication, schedule);
  const doseTimes = schedule.listBefore(end, query.limit + 1);
  const dueInstants = doseTimes.slice(0, query.limit).map(formatInstant);
  const rows = selectRecordedDoses(context)
    .where(and(eq(doses.medicationId, medicationId), inArray(doses.dueAt, dueInstants)))
    .all();

  const items = dueInstants.map((dueAt) => {
    const records = rows.filter((row) => row.dueAt === dueAt).map((row) => row.record);
    const record = records.find(({ voidReason }) => voidReason === null) ?? null;
    return {
      ...toDose(context, { medication, animal }, { dueAt, record }),
      voidedRecords: records.filter(({ voidReason }) => voidReason !== null),
    };
  });
  return { items, nextCursor: doseTimes.length > query.limit ? (dueInstants.at(-1) ?? null) : null };
}
