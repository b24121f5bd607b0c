import { and, desc, eq, max, sql } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord, insertRecord, updateRecord, type RecordValues } from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { addDecimals } from '../../lib/decimals.ts';
import { formatDate } from '../../lib/format.ts';
import { normaliseText } from '../../lib/text.ts';
import { animals } from '../animals/animals.tables.ts';
import { getLatestWeight } from '../medical/latest-weight.ts';
import { reserveSequenceNumbers } from '../organisations/sequences.service.ts';
import type { CreateDrugBottleInput, CreateDrugLogEntryInput } from './drug-log.schemas.ts';
import { drugBottles, drugLogEntries, type DrugBottle, type DrugLogEntry } from './drug-log.tables.ts';
import { euthanasiaRecords } from './euthanasia.tables.ts';

type EntryValues = Omit<
  RecordValues<typeof drugLogEntries>,
  'bottleId' | 'lineNumber' | 'balance' | 'recordedById'
>;

function appendEntry(context: RequestContext, bottle: DrugBottle, values: EntryValues): DrugLogEntry {
  const lastEntry = context.db
    .select({ lineNumber: max(drugLogEntries.lineNumber) })
    .from(drugLogEntries)
    .where(eq(drugLogEntries.bottleId, bottle.id))
    .get();
  const balance = addDecimals(bottle.balance, values.quantityChange);
  updateRecord(context, drugBottles, bottle.id, { balance });
  return insertRecord(context, drugLogEntries, {
    ...values,
    bottleId: bottle.id,
    lineNumber: (lastEntry?.lineNumber ?? 0) + 1,
    balance,
    recordedById: context.userId,
  });
}

function findEuthanasiaRecordId(context: OrgContext, animalId: string, date: string): string | undefined {
  return context.db
    .select({ id: euthanasiaRecords.id })
    .from(euthanasiaRecords)
    .where(
      and(
        eq(euthanasiaRecords.orgId, context.orgId),
        eq(euthanasiaRecords.animalId, animalId),
        eq(euthanasiaRecords.date, date),
      ),
    )
    .orderBy(desc(sql`rowid`))
    .get()?.id;
}

function toEntryValues(
  context: RequestContext,
  bottle: DrugBottle,
  input: CreateDrugLogEntryInput,
): EntryValues {
  const { kind, date, time, quantity, witness, notes, animalId } = input;
  const values = { kind, date, time, witness, notes, handledBy: input.handledBy ?? context.user.name };
  if (kind === 'wasted') return { ...values, wastedQuantity: quantity, quantityChange: -quantity };
  if (kind !== 'administered') return { ...values, quantityChange: addDecimals(quantity, -bottle.balance) };

  if (!animalId) throw new ValidationError({ animalId: 'Choose the animal that received the drug' });
  getRecord(context, animals, animalId);
  const wastedQuantity = input.wastedQuantity ?? 0;
  return {
    ...values,
    administeredQuantity: quantity,
    wastedQuantity,
    quantityChange: -addDecimals(quantity, wastedQuantity),
    animalId,
    animalWeightGrams: input.animalWeightGrams ?? getLatestWeight(context, animalId)?.grams,
    euthanasiaRecordId: findEuthanasiaRecordId(context, animalId, date),
  };
}

/** Returns the field name and the message of the first rule that `entry` violates. */
function findEntryViolation(bottle: DrugBottle, entry: EntryValues): [string, string] | undefined {
  const isWithdrawal = entry.kind === 'administered' || entry.kind === 'wasted';
  if (isWithdrawal && !entry.administeredQuantity && !entry.wastedQuantity)
    return ['quantity', 'Must be more than 0'];
  if (addDecimals(bottle.balance, entry.quantityChange) < 0) {
    return ['quantity', `Bottle ${bottle.number} has ${bottle.balance} ${bottle.unit} left`];
  }
  if (entry.wastedQuantity && !entry.witness) return ['witness', 'Name who witnessed the waste'];
  if (entry.witness && normaliseText(entry.witness) === normaliseText(entry.handledBy)) {
    return ['witness', 'The witness must be a second person'];
  }
  const needsExplanation =
    entry.kind === 'correction' || (entry.kind === 'count' && entry.quantityChange !== 0);
  if (needsExplanation && !entry.notes) {
    return ['notes', `The log shows ${bottle.balance} ${bottle.unit}. Explain the difference`];
  }
  return undefined;
}

/** Appends an entry to the bottle's ledger. `fieldPrefix` locates `input` in the request body, for field errors. */
export function recordDrugLogEntry(
  context: RequestContext,
  bottleId: string,
  input: CreateDrugLogEntryInput,
  fieldPrefix = '',
): DrugLogEntry {
  const bottle = getRecord(context, drugBottles, bottleId);
  const values = toEntryValues(context, bottle, input);
  assertNotInFuture(context, 'date', input.date);
  if (input.date < bottle.receivedDate) {
    const receivedDate = formatDate(context.organisation, bottle.receivedDate);
    throw new ValidationError({ date: `Bottle ${bottle.number} was not received until ${receivedDate}` });
  }
  const violation = findEntryViolation(bottle, values);
  if (violation) throw new ValidationError({ [fieldPrefix + violation[0]]: violation[1] });
  return appendEntry(context, bottle, values);
}

export function receiveDrugBottle(context: RequestContext, input: CreateDrugBottleInput): DrugBottle {
  assertNotInFuture(context, 'receivedDate', input.receivedDate);
  const number = reserveSequenceNumbers(context, 'drug_bottle');
  const bottle = insertRecord(context, drugBottles, { ...input, number, balance: 0 });
  appendEntry(context, bottle, {
    kind: 'received',
    date: input.receivedDate,
    quantityChange: input.receivedQuantity,
    handledBy: context.user.name,
  });
  return getRecord(context, drugBottles, bottle.id);
}
