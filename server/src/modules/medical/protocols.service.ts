import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { addDays, countDaysBetween, getNow } from '../../lib/dates.ts';
import { animals } from '../animals/animals.tables.ts';
import { medicalProtocols, type MedicalProtocol } from './medical.tables.ts';
import type {
  CreateMedicalProtocolInput,
  UpdateMedicalProtocolInput,
  VaccinationProposal,
} from './protocols.schemas.ts';

function isActiveProtocol(context: OrgContext) {
  return and(eq(medicalProtocols.orgId, context.orgId), isNull(medicalProtocols.archivedAt));
}

function assertValidProtocol(context: OrgContext, protocol: MedicalProtocol): void {
  if ((protocol.seriesCount > 1 || protocol.seriesEndAgeWeeks) && !protocol.seriesIntervalDays) {
    throw new ValidationError({ seriesIntervalDays: 'Enter the days between treatments' });
  }
  const duplicate = context.db
    .select({ id: medicalProtocols.id })
    .from(medicalProtocols)
    .where(
      and(
        isActiveProtocol(context),
        eq(medicalProtocols.species, protocol.species),
        sql`${medicalProtocols.product} = ${protocol.product} collate nocase`,
        ne(medicalProtocols.id, protocol.id),
      ),
    )
    .get();
  if (duplicate) throw new ValidationError({ product: 'This species already has a schedule with this name' });
}

export function listMedicalProtocols(context: OrgContext, query: PageQuery) {
  const keyset = createKeyset(query, 'asc', [
    medicalProtocols.species,
    medicalProtocols.product,
    medicalProtocols.id,
  ]);
  const rows = context.db
    .select({ protocol: medicalProtocols, cursor: keyset.cursor })
    .from(medicalProtocols)
    .where(and(isActiveProtocol(context), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.protocol);
}

export function createMedicalProtocol(
  context: OrgContext,
  input: CreateMedicalProtocolInput,
): MedicalProtocol {
  const protocol = insertRecord(context, medicalProtocols, input);
  assertValidProtocol(context, protocol);
  return protocol;
}

export function updateMedicalProtocol(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateMedicalProtocolInput,
): MedicalProtocol {
  assertNotStale(getRecord(context, medicalProtocols, id), updatedAt);
  const protocol = updateRecord(context, medicalProtocols, id, changes);
  assertValidProtocol(context, protocol);
  return protocol;
}

export function archiveMedicalProtocol(context: OrgContext, id: string): void {
  updateRecord(context, medicalProtocols, id, { archivedAt: getNow(context) });
}

/** Returns the days until the next treatment, after `treatmentCount` of them. Null means that none follows. */
function getRepeatIntervalDays(
  protocol: MedicalProtocol,
  treatmentCount: number,
  ageWeeks: number,
): number | null {
  const isInSeries =
    treatmentCount < protocol.seriesCount || ageWeeks < (protocol.seriesEndAgeWeeks ?? -Infinity);
  return isInSeries ? protocol.seriesIntervalDays : protocol.boosterIntervalDays;
}

/** For each protocol of the animal's species, returns the next due date if the product is given on `date`. */
export function listVaccinationProposals(
  context: OrgContext,
  animalId: string,
  date: string,
): VaccinationProposal[] {
  const { species, estimatedBirthDate } = getRecord(context, animals, animalId);
  // An animal of unknown age follows the adult schedule.
  const ageWeeks = estimatedBirthDate ? countDaysBetween(estimatedBirthDate, date) / 7 : Infinity;
  const rows = context.db
    .select({
      protocol: medicalProtocols,
      earlierCount: sql<number>`(
        select count(*) from vaccinations
        where vaccinations.animal_id = ${animalId}
          and vaccinations.product = medical_protocols.product collate nocase
          and vaccinations.date < ${date}
          and vaccinations.archived_at is null
      )`,
    })
    .from(medicalProtocols)
    .where(and(isActiveProtocol(context), eq(medicalProtocols.species, species)))
    .orderBy(medicalProtocols.product)
    .all();
  return rows.map(({ protocol, earlierCount }) => {
    const { product, minimumAgeWeeks, notes } = protocol;
    const intervalDays = getRepeatIntervalDays(protocol, earlierCount + 1, ageWeeks);
    return {
      product,
      notes,
      nextDueDate: intervalDays ? addDays(date, intervalDays) : null,
      unmetMinimumAgeWeeks: minimumAgeWeeks && ageWeeks < minimumAgeWeeks ? minimumAgeWeeks : null,
    };
  });
}
