import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import {
  booleanColumn,
  orgIdColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
} from '../../db/columns.ts';
import { FEED_TARGETS } from '../../integrations/listing-feeds/listing-feed.ts';
import { SPECIES } from '../animals/animal-enums.ts';
import { animals } from '../animals/animals.tables.ts';

export const FEED_RUN_STATUSES = ['ok', 'failed'] as const;
export const FEED_RUN_TRIGGERS = ['nightly', 'manual'] as const;

function targetColumn() {
  return text({ enum: FEED_TARGETS }).notNull();
}

export const feedRuns = sqliteTable(
  'feed_runs',
  {
    ...tenantColumns(),
    target: targetColumn(),
    trigger: text({ enum: FEED_RUN_TRIGGERS }).notNull(),
    status: text({ enum: FEED_RUN_STATUSES }).notNull(),
    /** The number of animals delivered; 0 for a failed run. */
    animalCount: integer().notNull(),
    excludedCount: integer().notNull(),
    error: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    index('feed_runs_created').on(table.orgId, table.createdAt, table.id),
    index('feed_runs_target').on(table.orgId, table.target, table.createdAt, table.id),
  ],
);

export const feedAccounts = sqliteTable(
  'feed_accounts',
  {
    ...tenantColumns(),
    target: targetColumn(),
    /** The user name, password and shelter ID as encrypted JSON. */
    encryptedCredentials: text().notNull(),
    hasHeaderRow: booleanColumn(),
    /** Blocks uploads until the credentials are saved again: a site bans an address after repeated failed logins. */
    isLoginRejected: booleanColumn(),
  },
  (table) => [tenantPrimaryKey(table), uniqueIndex('feed_accounts_target').on(table.orgId, table.target)],
);

export const feedBreedMappings = sqliteTable(
  'feed_breed_mappings',
  {
    ...tenantColumns(),
    target: targetColumn(),
    species: text({ enum: SPECIES }).notNull(),
    /** The `toBreedKey` value of the shelter's breed text. */
    breedKey: text().notNull(),
    siteBreed: text().notNull(),
  },
  (table) => [
    tenantPrimaryKey(table),
    uniqueIndex('feed_breed_mappings_breed').on(table.orgId, table.target, table.species, table.breedKey),
  ],
);

/** One row per animal that a site lists. A relisted animal gets a new token, because a site fetches a URL only once. */
export const feedListings = sqliteTable(
  'feed_listings',
  {
    photoToken: text().primaryKey(),
    orgId: orgIdColumn(),
    target: targetColumn(),
    animalId: text().notNull(),
  },
  (table) => [
    tenantForeignKey(table, table.animalId, animals),
    uniqueIndex('feed_listings_animal').on(table.orgId, table.target, table.animalId),
  ],
);

export type FeedRun = typeof feedRuns.$inferSelect;
