import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { toLocalDate } from '../../lib/dates.ts';
import { formatCount, formatDate, formatDateTime } from '../../lib/format.ts';
import type { PdfBlock, PdfColumn } from '../../pdf/blocks.ts';
import { medications, type Medication } from '../medications/medications.tables.ts';
import type { Organisation } from '../organisations/organisations.tables.ts';
import { isSuperseded } from './due-vaccinations.ts';
import { procedures, vaccinations, vetOffices, vetVisits, weights } from './medical.tables.ts';

// An adopter receives this document, so no section includes a cost or an internal note.

const GRAMS_PER_UNIT = { kg: 1000, lb: 453.59237 };

function formatWeight({ weightUnit }: Organisation, grams: number): string {
  return `${Number((grams / GRAMS_PER_UNIT[weightUnit]).toPrecision(3))} ${weightUnit}`;
}

function createSection(title: string, columns: PdfColumn[], rows: string[][]): PdfBlock[] {
  return [
    { type: 'heading', text: title },
    rows.length > 0 ? { type: 'table', columns, rows } : { type: 'paragraph', text: 'None recorded.' },
  ];
}

function createVaccinationSection({ db, organisation }: OrgContext, animalId: string): PdfBlock[] {
  const rows = db
    .select({ vaccination: vaccinations, isSuperseded })
    .from(vaccinations)
    .where(and(eq(vaccinations.animalId, animalId), isNull(vaccinations.archivedAt)))
    .orderBy(desc(vaccinations.date), vaccinations.product)
    .all();
  return createSection(
    'Vaccinations and parasite control',
    [
      { header: 'Date' },
      { header: 'Product', weight: 1.3 },
      { header: 'Lot', weight: 0.6 },
      { header: 'Given by' },
      { header: 'Next due' },
    ],
    rows.map((row) => {
      const { date, product, lot, givenBy, nextDueDate } = row.vaccination;
      const nextDue = nextDueDate && !row.isSuperseded ? formatDate(organisation, nextDueDate) : '';
      return [formatDate(organisation, date), product, lot, givenBy, nextDue];
    }),
  );
}

function describeInterval(everyHours: number): string {
  if (everyHours === 1) return 'every hour';
  if (everyHours === 24) return 'once a day';
  return everyHours % 24 === 0 ? `every ${everyHours / 24} days` : `every ${everyHours} hours`;
}

/** A course that only the end of the stay stopped keeps its prescribed end, because the next carer continues it. */
function describeCourseDates(organisation: Organisation, medication: Medication): string {
  const { startDate, endDate, stoppedAt, stoppedByStayId, replacedAt, timezone } = medication;
  const start = formatDate(organisation, startDate);
  const formatInstantDate = (instant: string) => formatDate(organisation, toLocalDate(instant, timezone));
  if (stoppedAt && !stoppedByStayId) return `From ${start}, stopped ${formatInstantDate(stoppedAt)}`;
  if (replacedAt) return `From ${start}, changed ${formatInstantDate(replacedAt)}`;
  return endDate ? `${start} to ${formatDate(organisation, endDate)}` : `From ${start}, with no end date`;
}

function createMedicationSection({ db, organisation }: OrgContext, animalId: string): PdfBlock[] {
  const givenDoses = sql`from doses
    where doses.medication_id = medications.id and doses.status = 'given' and doses.voided_at is null`;
  const rows = db
    .select({
      medication: medications,
      givenCount: sql<number>`(select count(*) ${givenDoses})`,
      lastGivenAt: sql<string | null>`(select max(doses.recorded_at) ${givenDoses})`,
    })
    .from(medications)
    .where(eq(medications.animalId, animalId))
    .orderBy(desc(medications.startDate))
    .all()
    .filter(
      ({ medication, givenCount }) => givenCount > 0 || medication.nextDueAt || medication.stoppedByStayId,
    );
  return createSection(
    'Medications',
    [{ header: 'Medication' }, { header: 'Dose' }, { header: 'Course' }, { header: 'Given' }],
    rows.map(({ medication, givenCount, lastGivenAt }) => [
      medication.drug,
      `${medication.dose}, ${describeInterval(medication.everyHours)}\n${medication.instructions}`.trim(),
      describeCourseDates(organisation, medication),
      lastGivenAt
        ? `${formatCount(givenCount, 'dose')}, last on ${formatDateTime(organisation, lastGivenAt)}`
        : 'None yet',
    ]),
  );
}

function createProcedureSection({ db, organisation }: OrgContext, animalId: string): PdfBlock[] {
  const rows = db
    .select()
    .from(procedures)
    .where(and(eq(procedures.animalId, animalId), isNull(procedures.archivedAt)))
    .orderBy(desc(procedures.date))
    .all();
  return createSection(
    'Procedures and surgeries',
    [{ header: 'Date' }, { header: 'Procedure', weight: 2 }, { header: 'Performed by', weight: 2 }],
    rows.map(({ date, name, performedBy }) => [formatDate(organisation, date), name, performedBy]),
  );
}

function createVisitSection({ db, organisation }: OrgContext, animalId: string): PdfBlock[] {
  const rows = db
    .select({ visit: vetVisits, officeName: vetOffices.name })
    .from(vetVisits)
    .leftJoin(vetOffices, eq(vetOffices.id, vetVisits.vetOfficeId))
    .where(and(eq(vetVisits.animalId, animalId), ne(vetVisits.status, 'cancelled')))
    .orderBy(desc(vetVisits.startsAt))
    .all();
  return createSection(
    'Vet visits',
    [{ header: 'Date' }, { header: 'Reason' }, { header: 'Seen at' }, { header: 'Findings', weight: 2 }],
    rows.map(({ visit, officeName }) => [
      formatDate(organisation, visit.date),
      visit.reason,
      officeName ?? organisation.name,
      visit.status === 'planned' ? 'Planned' : visit.findings,
    ]),
  );
}

function createWeightSection({ db, organisation }: OrgContext, animalId: string): PdfBlock[] {
  const rows = db
    .select()
    .from(weights)
    .where(and(eq(weights.animalId, animalId), isNull(weights.archivedAt)))
    .orderBy(desc(weights.date))
    .all();
  return createSection(
    'Weight',
    [{ header: 'Date' }, { header: 'Weight', weight: 4 }],
    rows.map(({ date, grams }) => [formatDate(organisation, date), formatWeight(organisation, grams)]),
  );
}

export function createHistorySections(context: OrgContext, animalId: string): PdfBlock[] {
  return [
    ...createVaccinationSection(context, animalId),
    ...createMedicationSection(context, animalId),
    ...createProcedureSection(context, animalId),
    ...createVisitSection(context, animalId),
    ...createWeightSection(context, animalId),
  ];
}
