import { and, between, count, eq, gt, isNull, lt, ne, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { addDays, countDaysBetween, getToday } from '../../lib/dates.ts';
import { animalReferenceColumns, toAnimalReference } from '../animals/animal-reference.ts';
import { animals, type Animal } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';
import { matchesOrganisation, planSearch } from '../search-index/search-index.service.ts';
import type { LicenceStatus, ListLicencesQuery } from './licences.schemas.ts';
import { licences, type Licence } from './licences.tables.ts';

const EXPIRY_WARNING_DAYS = 30;

const isCurrentLicence = and(
  eq(licences.isRenewed, false),
  isNull(licences.voidedAt),
  ne(animals.status, 'deceased'),
  isNull(animals.archivedAt),
);

function hasStatus(status: NonNullable<ListLicencesQuery['status']>, today: string): SQL {
  const warningEndDate = addDays(today, EXPIRY_WARNING_DAYS);
  if (status === 'expired') return lt(licences.expiryDate, today);
  return status === 'expiring'
    ? between(licences.expiryDate, today, warningEndDate)
    : gt(licences.expiryDate, warningEndDate);
}

function getLicenceStatus(licence: Licence, daysUntilExpiry: number): LicenceStatus {
  if (licence.voidedAt) return 'voided';
  if (licence.isRenewed) return 'renewed';
  if (daysUntilExpiry < 0) return 'expired';
  return daysUntilExpiry <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}

/** Returns one year after the later of the expiry date and `today`, or null when `licence` cannot be renewed. */
export function getRenewalExpiryDate(
  licence: Licence,
  animal: Pick<Animal, 'status'>,
  today: string,
): string | null {
  if (licence.voidedAt || licence.isRenewed || animal.status === 'deceased') return null;
  const startDate = licence.expiryDate > today ? licence.expiryDate : today;
  return `${Number(startDate.slice(0, 4)) + 1}${startDate.slice(4).replace('-02-29', '-02-28')}`;
}

function addDerivedFields(licence: Licence, animal: Pick<Animal, 'status'>, today: string) {
  const daysUntilExpiry = countDaysBetween(today, licence.expiryDate);
  return {
    ...licence,
    daysUntilExpiry,
    status: getLicenceStatus(licence, daysUntilExpiry),
    renewalExpiryDate: getRenewalExpiryDate(licence, animal, today),
  };
}

export function toLicenceDetail(context: OrgContext, licence: Licence) {
  const animal = getRecord(context, animals, licence.animalId);
  return {
    ...addDerivedFields(licence, animal, getToday(context)),
    animal: toAnimalReference(animal),
    owner: licence.ownerId ? getRecord(context, people, licence.ownerId) : null,
  };
}

/** `condition` must include the tenant condition. */
function selectLicencePage(
  context: OrgContext,
  query: PageQuery,
  direction: 'asc' | 'desc',
  condition: SQL | undefined,
) {
  const today = getToday(context);
  const keyset = createKeyset(query, direction, [licences.expiryDate, licences.id]);
  const rows = context.db
    .select({
      licence: licences,
      animal: { ...animalReferenceColumns, status: animals.status },
      owner: { id: people.id, name: people.name, phone: people.phone, email: people.email },
      cursor: keyset.cursor,
    })
    .from(licences)
    .innerJoin(animals, eq(animals.id, licences.animalId))
    .leftJoin(people, eq(people.id, licences.ownerId))
    .where(and(condition, keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ licence, animal, owner }) => ({
    ...addDerivedFields(licence, animal, today),
    animal,
    owner,
  }));
}

export function countExpiringLicences(context: OrgContext): number {
  const row = context.db
    .select({ count: count() })
    .from(licences)
    .innerJoin(animals, eq(animals.id, licences.animalId))
    .where(and(eq(licences.orgId, context.orgId), isCurrentLicence, hasStatus('expiring', getToday(context))))
    .get();
  return row?.count ?? 0;
}

/** Lists the licences of living animals that are neither renewed nor voided. */
export function listCurrentLicences(context: OrgContext, query: ListLicencesQuery) {
  const search = planSearch(context, licences, query.search);
  const condition = and(
    matchesOrganisation(context, licences, search.isSelective),
    isCurrentLicence,
    query.status && hasStatus(query.status, getToday(context)),
    search.condition,
  );
  return selectLicencePage(context, query, query.status === 'expiring' ? 'asc' : 'desc', condition);
}

export function listAnimalLicences(context: OrgContext, animalId: string, query: PageQuery) {
  getRecord(context, animals, animalId);
  const condition = and(eq(licences.orgId, context.orgId), eq(licences.animalId, animalId));
  return selectLicencePage(context, query, 'desc', condition);
}
