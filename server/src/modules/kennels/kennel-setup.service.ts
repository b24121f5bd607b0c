import { and, eq, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { assertNotStale, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { getNow } from '../../lib/dates.ts';
import { formatCount } from '../../lib/format.ts';
import { toSortKey } from '../../lib/text.ts';
import { indexRecord } from '../search-index/search-index.service.ts';
import {
  MAX_KENNEL_BATCH_SIZE,
  type CreateKennelInput,
  type KennelBatchInput,
  type KennelCountInput,
  type UpdateKennelInput,
} from './kennels.schemas.ts';
import { getKennel, isActiveKennel, isEmptyKennel, isInWard } from './kennels.service.ts';
import { kennels, type Kennel } from './kennels.tables.ts';

const DEFAULT_CODE_PREFIX = 'K';

const getCodeQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(kennels)
    .where(
      and(
        eq(kennels.orgId, sql.placeholder('orgId')),
        eq(kennels.sortKey, sql.placeholder('sortKey')),
        isNull(kennels.archivedAt),
      ),
    )
    .prepare(),
);

/** Codes are compared by sort key, so "d1", "D-1" and "D01" are the same code. */
function findKennelByCode(context: OrgContext, code: string): Kennel | undefined {
  return getCodeQuery(context.db).get({ orgId: context.orgId, sortKey: toSortKey(code) });
}

function assertCodeIsAvailable(context: OrgContext, code: string, kennelId?: string): void {
  const existing = findKennelByCode(context, code);
  if (existing && existing.id !== kennelId) {
    throw new ValidationError({ code: `You already have a kennel ${existing.code}` });
  }
}

function getSortKeys({ code, ward = '' }: { code: string; ward?: string }) {
  return { sortKey: toSortKey(code), wardSortKey: toSortKey(ward) };
}

export function indexKennel(context: OrgContext, kennel: Pick<Kennel, 'id' | 'code' | 'ward'>): void {
  indexRecord(context, kennels, kennel.id, [kennel.code, kennel.ward]);
}

export function createKennel(context: OrgContext, input: CreateKennelInput): Kennel {
  assertCodeIsAvailable(context, input.code);
  const kennel = insertRecord(context, kennels, { ...input, ...getSortKeys(input) });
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
  const kennel = updateRecord(context, kennels, id, {
    ...changes,
    ...getSortKeys({ ...previous, ...changes }),
  });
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

function listWardKennels(context: OrgContext, ward: string) {
  return context.db
    .select({ kennel: kennels, isEmpty: sql`${isEmptyKennel}`.mapWith(Boolean) })
    .from(kennels)
    .where(and(isActiveKennel(context), isInWard(ward)))
    .orderBy(kennels.sortKey)
    .all();
}

/** Creates `kennelCount` kennels with the lowest unused codes. Omitted fields are those of the ward's first kennel. */
export function createKennelBatch(
  context: OrgContext,
  { kennelCount, ward = '', ...input }: KennelBatchInput,
): Kennel[] {
  const template = listWardKennels(context, ward)[0]?.kennel;
  const {
    codePrefix = template?.code.replace(/\d+$/, '') ?? DEFAULT_CODE_PREFIX,
    capacity = template?.capacity,
    species = template?.species,
  } = input;

  const createdKennels: Kennel[] = [];
  for (let number = 1; createdKennels.length < kennelCount; number++) {
    const code = `${codePrefix}${number}`;
    if (!findKennelByCode(context, code))
      createdKennels.push(createKennel(context, { code, ward, capacity, species }));
  }
  return createdKennels;
}

/** Adds or archives kennels until `ward` has `kennelCount`. The empty kennels with the highest codes go first. */
export function setKennelCount(context: OrgContext, { kennelCount, ward = '' }: KennelCountInput): void {
  const rows = listWardKennels(context, ward);
  const emptyRows = rows.filter((row) => row.isEmpty);
  const occupiedCount = rows.length - emptyRows.length;
  const countChange = kennelCount - rows.length;

  if (kennelCount < occupiedCount) {
    const inUse = formatCount(occupiedCount, 'kennel is', 'kennels are');
    throw new ValidationError({ kennelCount: `${inUse} in use, so you need at least ${occupiedCount}` });
  }
  if (Math.abs(countChange) > MAX_KENNEL_BATCH_SIZE) {
    throw new ValidationError({
      kennelCount: `Add or remove up to ${MAX_KENNEL_BATCH_SIZE} kennels at a time`,
    });
  }

  if (countChange >= 0) createKennelBatch(context, { ward, kennelCount: countChange });
  else for (const { kennel } of emptyRows.slice(countChange)) archiveKennel(context, kennel.id);
}
