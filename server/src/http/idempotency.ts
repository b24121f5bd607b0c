import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { RequestContext } from '../context.ts';
import { definePreparedQuery } from '../db/connection.ts';
import { insertRow } from '../db/insert-row.ts';
import { addMinutes, getNow } from '../lib/dates.ts';
import { createKeyedLock } from '../lib/keyed-lock.ts';
import { hashSha256 } from '../lib/tokens.ts';
import { BusinessRuleError } from './errors.ts';
import { idempotencyKeys } from './idempotency.tables.ts';
import type { Route, UploadedFile } from './route.ts';

const KEY_LIFETIME_MINUTES = 7 * 24 * 60;

interface IdempotentRequest {
  key: string;
  method: Route['method'];
  path: string;
  body: unknown;
  file: UploadedFile | undefined;
}

/** Stores the response for later repeats. Must be called inside the request's transaction. */
export type SaveResponse = (responseBody: unknown) => void;

const runExclusively = createKeyedLock();

const getQueries = definePreparedQuery((db) => {
  const { scopedKey, expiresAt } = idempotencyKeys;
  const now = sql.placeholder('now');
  return {
    lookupQuery: db
      .select()
      .from(idempotencyKeys)
      .where(and(eq(scopedKey, sql.placeholder('scopedKey')), gt(expiresAt, now)))
      .prepare(),
    deleteExpiredQuery: db.delete(idempotencyKeys).where(lte(expiresAt, now)).prepare(),
  };
});

/** Runs `operation` unless a request with the same key has succeeded, in which case it returns that response. */
export function runIdempotently(
  context: RequestContext,
  request: IdempotentRequest,
  operation: (saveResponse: SaveResponse) => Promise<unknown>,
): Promise<unknown> {
  // The key, which is not stored, salts the hash: a body can hold a password.
  const requestHash = hashSha256(
    JSON.stringify([request.key, request.body, request.file && hashSha256(request.file.content)]),
  );
  // Only a POST can create a duplicate, so with any other method a changed body is a new request.
  const key = request.method === 'post' ? request.key : [request.method, requestHash];
  const scopedKey = hashSha256(JSON.stringify([context.userId, request.path, key]));
  return runExclusively(scopedKey, async () => {
    const now = getNow(context);
    const { lookupQuery, deleteExpiredQuery } = getQueries(context.db);
    const stored = lookupQuery.get({ scopedKey, now });
    if (stored?.requestHash === requestHash) return stored.responseBody;
    if (stored) {
      throw new BusinessRuleError(
        'idempotency_key_reused',
        'This was already saved, without your latest changes.',
        {
          savedResponse: stored.responseBody,
        },
      );
    }

    return operation((responseBody) => {
      const expiresAt = addMinutes(now, KEY_LIFETIME_MINUTES);
      deleteExpiredQuery.run({ now });
      insertRow(context.db, idempotencyKeys, {
        scopedKey,
        orgId: context.orgId,
        requestHash,
        responseBody,
        expiresAt,
      });
    });
  });
}
