import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import { animalReferenceColumns, toAnimalReference } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';
import { recordUnsignedOutcome } from '../outcomes/unsigned-outcomes.service.ts';
import { hasPermission } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { isCremated } from './cremations.service.ts';
import { recordDrugLogEntry } from './drug-ledger.ts';
import { drugBottles, drugLogEntries } from './drug-log.tables.ts';
import type {
  CreateEuthanasiaInput,
  ListEuthanasiaQuery,
  UpdateEuthanasiaInput,
} from './euthanasia.schemas.ts';
import { euthanasiaRecords } from './euthanasia.tables.ts';

function assertCanAuthorise(context: OrgContext, userId: string): void {
  if (!hasPermission({ user: getRecord(context, users, userId) }, 'euthanasia:write')) {
    throw new ValidationError({ authorisedById: 'Choose a vet or an admin' });
  }
}

function listAdministeredDrugs(context: OrgContext, euthanasiaRecordId: string) {
  const { id, bottleId, administeredQuantity, wastedQuantity, witness } = drugLogEntries;
  const { number: bottleNumber, drug, unit } = drugBottles;
  return context.db
    .select({ id, bottleId, administeredQuantity, wastedQuantity, witness, bottleNumber, drug, unit })
    .from(drugLogEntries)
    .innerJoin(drugBottles, eq(drugBottles.id, bottleId))
    .where(eq(drugLogEntries.euthanasiaRecordId, euthanasiaRecordId))
    .orderBy(sql`${drugLogEntries}.rowid`)
    .all();
}

export function getEuthanasiaRecord(context: OrgContext, id: string) {
  const record = getRecord(context, euthanasiaRecords, id);
  const { voidedAt, voidReason } = getRecord(context, outcomes, record.outcomeId);
  return {
    ...record,
    voidedAt,
    voidReason,
    animal: toAnimalReference(getRecord(context, animals, record.animalId)),
    authorisedBy: getRecord(context, users, record.authorisedById),
    drugs: listAdministeredDrugs(context, id),
    canRecordCremation: !voidedAt && !isCremated(context, record.animalId),
  };
}

export function listEuthanasiaRecords(context: OrgContext, query: ListEuthanasiaQuery) {
  const keyset = createKeyset(query, 'desc', [euthanasiaRecords.date, euthanasiaRecords.id]);
  const rows = context.db
    .select({
      record: euthanasiaRecords,
      animal: animalReferenceColumns,
      voidedAt: outcomes.voidedAt,
      cursor: keyset.cursor,
    })
    .from(euthanasiaRecords)
    .innerJoin(animals, eq(animals.id, euthanasiaRecords.animalId))
    .innerJoin(outcomes, eq(outcomes.id, euthanasiaRecords.outcomeId))
    .where(
      and(
        eq(euthanasiaRecords.orgId, context.orgId),
        query.animalId ? eq(euthanasiaRecords.animalId, query.animalId) : undefined,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ record, animal, voidedAt }) => ({ ...record, animal, voidedAt }));
}

/** Closes the animal's stay, stores the record and writes each drug to its bottle's ledger. */
export function recordEuthanasia(context: RequestContext, animalId: string, input: CreateEuthanasiaInput) {
  const { drugs = [], time, animalWeightGrams, ...fields } = input;
  const { date, authorisedById = context.userId, performedBy = context.user.name } = fields;
  assertCanAuthorise(context, authorisedById);
  const outcome = recordUnsignedOutcome(context, { animalId, type: 'euthanasia', date });
  const record = insertRecord(context, euthanasiaRecords, {
    ...fields,
    animalId,
    authorisedById,
    performedBy,
    outcomeId: outcome.id,
    stayId: outcome.stayId,
  });

  const sharedEntryFields = { date, time, animalId, animalWeightGrams, handledBy: performedBy };
  for (const [index, { bottleId, ...drugUse }] of drugs.entries()) {
    recordDrugLogEntry(
      context,
      bottleId,
      { ...sharedEntryFields, ...drugUse, kind: 'administered' },
      `drugs.${index}.`,
    );
  }
  return getEuthanasiaRecord(context, record.id);
}

export function updateEuthanasiaRecord(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateEuthanasiaInput,
) {
  const previous = getEuthanasiaRecord(context, id);
  assertNotStale(previous, updatedAt);
  if (previous.voidedAt) throw new BusinessRuleError('already_voided', 'This record has been voided.');
  if (changes.authorisedById) assertCanAuthorise(context, changes.authorisedById);
  updateRecord(context, euthanasiaRecords, id, changes);
  return getEuthanasiaRecord(context, id);
}
