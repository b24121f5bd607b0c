import type { Logger } from 'pino';
import type { Database } from './db/connection.ts';
import type { Billing } from './integrations/billing.ts';
import type { FileStore } from './integrations/file-store.ts';
import type { FeedTarget, ListingFeed } from './integrations/listing-feeds/listing-feed.ts';
import type { Mailer } from './integrations/mailer.ts';
import type { SmsSender } from './integrations/sms-sender.ts';
import type { Clock } from './lib/clock.ts';
import type { Organisation } from './modules/organisations/organisations.tables.ts';
import type { User } from './modules/users/users.tables.ts';

/** Everything that an entry point supplies to the application. */
export interface Dependencies {
  db: Database;
  clock: Clock;
  logger: Logger;
  fileStore: FileStore;
  billing: Billing;
  /** Null when email is not configured. */
  mailer: Mailer | null;
  /** Null when SMS is not configured. */
  smsSender: SmsSender | null;
  listingFeeds: Record<FeedTarget, ListingFeed>;
  /** The external origin, without a trailing slash; used in links that leave the server. */
  publicUrl: string;
  /** 32-byte key for credentials stored in the database. */
  encryptionKey: Buffer;
}

/** Scope of work within one organisation. `userId` is null in a scheduled job. */
export interface OrgContext extends Dependencies {
  orgId: string;
  organisation: Organisation;
  userId: string | null;
}

/** Scope of one authenticated request. */
export interface RequestContext extends OrgContext {
  userId: string;
  user: User;
  /** Null when a service is called outside HTTP. */
  sessionId: string | null;
}

export function createOrgContext(dependencies: Dependencies, organisation: Organisation): OrgContext {
  return { ...dependencies, organisation, orgId: organisation.id, userId: null };
}

export function createRequestContext(
  dependencies: Dependencies,
  {
    organisation,
    user,
    sessionId = null,
  }: { organisation: Organisation; user: User; sessionId?: string | null },
): RequestContext {
  return { ...dependencies, organisation, orgId: organisation.id, user, userId: user.id, sessionId };
}
