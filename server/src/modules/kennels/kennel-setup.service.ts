import { and, desc, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { getNow } from '../../lib/dates.ts';
import { formatCount } from '../../lib/format.ts';
import { toSortKey } from '../../lib/text.ts';
import { indexRecord } from '../search-index/search-index.service.ts';
import type { CreateKennelInput, KennelCountInput, UpdateKennelInput } from './kennels.schemas.ts';
import { getKennel, isActiveKennel, isEmptyKennel } from './kennels.service.ts';
import { kennels, type Kennel } from './kennels.tables.ts';

const DEFAULT_CODE_PREFIX = 'K';
/** Bounds the duration of one transaction, during which no other request is served. */
const MAX_COUNT_CHANGE = 500;

/** Codes are compared by sort key, so "d1", "D-1" and "D01" are the same code. */
function findKennelByCode(context: OrgContext, code: string): Kennel | undefined {
  return context.db
    .select()
    .from(kennels)
    .where(and(isActiveKennel(context), eq(kennels.sortKey, toSortKey(code))))
    .get();
}

function assertCodeIsAvailable(context: OrgContext, code: string, kennelId?: string): void {
  const existing = findKennelByCode(context, code);
  if (existing && existing.id !== kennelId) {
    throw new ValidationError({ code: `You already have a kennel ${existing.code}` });
  }
}

export function indexKennel(context: OrgContext, kennel: Pick<Kennel, 'id' | 'code' | 'ward'>): void {
  indexRecord(context, kennels, kennel.id, [kennel.code, kennel.ward]);
}

export function createKennel(context: OrgContext, input: CreateKennelInput): Kennel {
  assertCodeIsAvailable(context, input.code);
  const kennel = insertRecord(context, kennels, { ...input, sortKey: toSortKey(input.code) });
  indexKennel(context, kennel);
  return kennel;
}

export function updateKennel(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateKennelInput,
): Kennel {
  const previous = getKennel(context, id);
  assertNotStale(previous, updatedAt);
  const code = changes.code ?? previous.code;
  assertCodeIsAvailable(context, code, id);
  if (changes.capacity && changes.capacity < previous.occupants.length) {
    const occupants = formatCount(previous.occupants.length, 'animal');
    throw new ValidationError({ capacity: `${occupants} are in this kennel. Move some out first` });
  }
  const kennel = updateRecord(context, kennels, id, { ...changes, sortKey: toSortKey(code) });
  indexKennel(context, kennel);
  return kennel;
}

export function archiveKennel(context: OrgContext, id: string): void {
  const { code, occupants } = getKennel(context, id);
  if (occupants.length > 0) {
    throw new BusinessRuleError('kennel_occupied', `${code} is in use. Move its animals out first.`);
  }
  updateRecord(context, kennels, id, { archivedAt: getNow(context) });
}

function addKennels(
  context: OrgContext,
  addedCount: number,
  codePrefix: string,
  fields: Omit<CreateKennelInput, 'code'>,
) {
  const rows = context.db
    .select({ sortKey: kennels.sortKey })
    .from(kennels)
    .where(isActiveKennel(context))
    .all();
  const usedSortKeys = new Set(rows.map((row) => row.sortKey));
  let remainingCount = addedCount;
  for (let number = 1; remainingCount > 0; number++) {
    const code = `${codePrefix}${number}`;
    if (usedSortKeys.has(toSortKey(code))) continue;
    createKennel(context, { ...fields, code });
    remainingCount--;
  }
}

/**
 * Adds or archives kennels until `ward` has `kennelCount`. The empty kennels with the highest codes are archived
 * first. A new kennel takes the omitted fields from the ward's last kennel.
 */
export function setKennelCount(
  context: OrgContext,
  { kennelCount, ward = '', ...input }: KennelCountInput,
): void {
  const rows = context.db
    .select({ kennel: kennels, isEmpty: sql`${isEmptyKennel}`.mapWith(Boolean) })
    .from(kennels)
    .where(and(isActiveKennel(context), eq(kennels.ward, ward)))
    .orderBy(desc(kennels.sortKey))
    .all();
  const emptyRows = rows.filter((row) => row.isEmpty);
  const occupiedCount = rows.length - emptyRows.length;
  const countChange = kennelCount - rows.length;

  if (kennelCount < occupiedCount) {
    const inUse = formatCount(occupiedCount, 'kennel is', 'kennels are');
    throw new ValidationError({ kennelCount: `${inUse} in use, so you need at least ${occupiedCount}` });
  }
  if (Math.abs(countChange) > MAX_COUNT_CHANGE) {
    throw new ValidationError({ kennelCount: `Add or remove up to ${MAX_COUNT_CHANGE} kennels at a time` });
  }

  if (countChange < 0) {
    for (const { kennel } of emptyRows.slice(0, -countChange)) archiveKennel(context, kennel.id);
    return;
  }
  const last = rows[0]?.kennel;
  addKennels(
    context,
    countChange,
    input.codePrefix ?? last?.code.replace(/\d+$/, '') ?? DEFAULT_CODE_PREFIX,
    {
      ward,
      capacity: input.capacity ?? last?.capacity,
      species: input.species === undefined ? last?.species : input.species,
    },
  );
}
