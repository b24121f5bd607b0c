import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { OrgContext } from '../../context.ts';
import { deleteRecord, insertRecord, updateRecord } from '../../db/records.ts';
import {
  FeedLoginRejectedError,
  type FeedAccount,
  type FeedTarget,
} from '../../integrations/listing-feeds/listing-feed.ts';
import { decryptText, encryptText } from '../../lib/encryption.ts';
import type { SaveFeedAccountInput } from './feeds.schemas.ts';
import { feedAccounts } from './feeds.tables.ts';

const credentialsSchema = z.object({ username: z.string(), password: z.string(), shelterId: z.string() });

export function findFeedAccount(context: OrgContext, target: FeedTarget) {
  return context.db
    .select()
    .from(feedAccounts)
    .where(and(eq(feedAccounts.orgId, context.orgId), eq(feedAccounts.target, target)))
    .get();
}

export function saveFeedAccount(
  context: OrgContext,
  { target, hasHeaderRow, ...credentials }: SaveFeedAccountInput,
): void {
  const values = {
    target,
    hasHeaderRow,
    encryptedCredentials: encryptText(context.encryptionKey, JSON.stringify(credentials)),
    isLoginRejected: false,
  };
  const account = findFeedAccount(context, target);
  if (account) updateRecord(context, feedAccounts, account.id, values);
  else insertRecord(context, feedAccounts, values);
}

export function deleteFeedAccount(context: OrgContext, target: FeedTarget): void {
  const account = findFeedAccount(context, target);
  if (account) deleteRecord(context, feedAccounts, account.id, context.listingFeeds[target].name);
}

export function markLoginRejected(context: OrgContext, target: FeedTarget): void {
  const account = findFeedAccount(context, target);
  if (account) updateRecord(context, feedAccounts, account.id, { isLoginRejected: true });
}

/** Returns the decrypted account. Throws FeedLoginRejectedError when its credentials must be entered again. */
export function loadFeedAccount(context: OrgContext, target: FeedTarget): FeedAccount | null {
  const account = findFeedAccount(context, target);
  if (!account) return null;
  if (account.isLoginRejected) throw new FeedLoginRejectedError();
  try {
    const credentials: unknown = JSON.parse(decryptText(context.encryptionKey, account.encryptedCredentials));
    return { ...credentialsSchema.parse(credentials), hasHeaderRow: account.hasHeaderRow };
  } catch (cause) {
    throw new FeedLoginRejectedError('encryptedCredentials cannot be decrypted with ENCRYPTION_KEY', {
      cause,
    });
  }
}
