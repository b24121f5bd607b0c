import { and, eq, gte, isNull, lte, ne } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import {
  assertNotStale,
  getRecord,
  insertRecord,
  updateRecord,
  type RecordValues,
} from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { formatDate } from '../../lib/format.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import { getUnarchivedAnimal } from '../animals/unarchived-animal.ts';
import { addPersonRole } from '../people/people.service.ts';
import { people } from '../people/people.tables.ts';
import { indexLicence } from './licence-index.ts';
import { getRenewalExpiryDate } from './licence-views.ts';
import type { CreateLicenceInput, RenewLicenceInput, UpdateLicenceInput } from './licences.schemas.ts';
import { licences, type Licence } from './licences.tables.ts';

type LicenceValues = RecordValues<typeof licences>;

/** A number may be reused in another period, because many authorities restart their numbering each year. */
function assertNumberIsAvailable(context: OrgContext, licence: LicenceValues & { id?: string }): void {
  const conflict = context.db
    .select({ animalId: licences.animalId })
    .from(licences)
    .where(
      and(
        eq(licences.orgId, context.orgId),
        eq(licences.number, licence.number),
        eq(licences.isRenewed, false),
        isNull(licences.voidedAt),
        lte(licences.issueDate, licence.expiryDate),
        gte(licences.expiryDate, licence.issueDate),
        licence.id ? ne(licences.id, licence.id) : undefined,
      ),
    )
    .get();
  if (!conflict) return;
  const animalName = getDisplayName(getRecord(context, animals, conflict.animalId));
  throw new ValidationError({ number: `${animalName} already has a licence with this number` });
}

function validateLicence(context: OrgContext, licence: LicenceValues & { id?: string }): void {
  if (licence.ownerId) getRecord(context, people, licence.ownerId);
  assertNotInFuture(context, 'issueDate', licence.issueDate);
  if (licence.expiryDate < licence.issueDate) {
    throw new ValidationError({ expiryDate: 'Choose a date on or after the issue date' });
  }
  assertNumberIsAvailable(context, licence);
}

function insertLicence(context: OrgContext, values: LicenceValues): Licence {
  validateLicence(context, values);
  const licence = insertRecord(context, licences, values);
  if (licence.ownerId) addPersonRole(context, licence.ownerId, 'owner');
  indexLicence(context, licence);
  addTimelineEntry(context, {
    animalId: licence.animalId,
    kind: 'licence',
    title: `Licence ${licence.number} ${licence.previousLicenceId ? 'renewed' : 'issued'}`,
    detail: `Valid through ${formatDate(context.organisation, licence.expiryDate)}`,
    date: licence.issueDate,
    readPermission: 'licences:read',
  });
  return licence;
}

function getUnvoidedLicence(context: OrgContext, id: string): Licence {
  const licence = getRecord(context, licences, id);
  if (licence.voidedAt) throw new BusinessRuleError('already_voided', 'This licence has been voided.');
  return licence;
}

export function createLicence(context: RequestContext, input: CreateLicenceInput): Licence {
  const animal = getUnarchivedAnimal(context, input.animalId);
  if (animal.status === 'deceased') {
    throw new BusinessRuleError(
      'animal_deceased',
      `${getDisplayName(animal)} has died and cannot be licensed.`,
    );
  }
  return insertLicence(context, input);
}

export function renewLicence(context: OrgContext, id: string, input: RenewLicenceInput): Licence {
  const previous = getUnvoidedLicence(context, id);
  const { animalId, number, ownerId } = previous;
  const issueDate = getToday(context);
  const expiryDate = getRenewalExpiryDate(previous, getRecord(context, animals, animalId), issueDate);
  if (!expiryDate) {
    throw new BusinessRuleError(
      'not_renewable',
      previous.isRenewed ? 'This licence has already been renewed.' : 'This animal has died.',
    );
  }
  updateRecord(context, licences, id, { isRenewed: true });
  return insertLicence(context, {
    number,
    ownerId,
    issueDate,
    expiryDate,
    ...input,
    animalId,
    previousLicenceId: id,
  });
}

export function updateLicence(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateLicenceInput,
): Licence {
  const previous = getUnvoidedLicence(context, id);
  assertNotStale(previous, updatedAt);
  if (previous.isRenewed)
    throw new BusinessRuleError('licence_renewed', 'Edit the renewal of this licence instead.');
  validateLicence(context, { ...previous, ...changes });
  const licence = updateRecord(context, licences, id, changes);
  if (changes.ownerId) addPersonRole(context, changes.ownerId, 'owner');
  indexLicence(context, licence);
  return licence;
}

/** Voiding a renewal makes the licence that it renewed current again. */
export function voidLicence(context: OrgContext, id: string, reason: string): Licence {
  const { isRenewed, previousLicenceId, animalId, number } = getUnvoidedLicence(context, id);
  if (isRenewed) throw new BusinessRuleError('licence_renewed', 'Void the renewal of this licence first.');
  if (previousLicenceId) updateRecord(context, licences, previousLicenceId, { isRenewed: false });
  addTimelineEntry(context, {
    animalId,
    kind: 'licence',
    title: `Licence ${number} voided`,
    detail: reason,
    readPermission: 'licences:read',
  });
  return updateRecord(context, licences, id, { voidedAt: getNow(context), voidReason: reason });
}
