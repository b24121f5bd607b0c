import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const PLANS = ['monthly', 'yearly'] as const;
export const PLAN_STATUSES = ['trialing', 'active', 'past_due', 'cancelled'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;

export const organisations = sqliteTable('organisations', {
  id: text().primaryKey(),
  name: text().notNull(),
  logoKey: text(),
  address: text().notNull().default(''),
  phone: text().notNull().default(''),
  email: text(),
  /** ISO 3166-1 alpha-2. Sets the default calling code and the formats in documents. */
  countryCode: text().notNull().default('US'),
  timezone: text().notNull(),
  currency: text().notNull().default('USD'),
  weightUnit: text({ enum: WEIGHT_UNITS }).notNull().default('lb'),
  distanceUnit: text({ enum: DISTANCE_UNITS }).notNull().default('mi'),
  taxId: text().notNull().default(''),
  taxRatePercent: real().notNull().default(0),
  /** The sentence about charitable status that is printed on donation receipts. */
  taxStatusStatement: text().notNull().default(''),
  /** Null until an admin has chosen a period; 0 means no automatic hold. */
  strayHoldDays: integer(),
  /** The weekdays that count towards a stray hold; 0 is Sunday. */
  strayHoldWeekdays: text({ mode: 'json' }).$type<number[]>().notNull().default([0, 1, 2, 3, 4, 5, 6]),
  feedAEnabled: integer('feed_a_enabled', { mode: 'boolean' }).notNull().default(false),
  feedBEnabled: integer('feed_b_enabled', { mode: 'boolean' }).notNull().default(false),
  isSetupDismissed: integer({ mode: 'boolean' }).notNull().default(false),
  plan: text({ enum: PLANS }).notNull().default('monthly'),
  planStatus: text({ enum: PLAN_STATUSES }).notNull().default('trialing'),
  pastDueSince: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const sequences = sqliteTable(
  'sequences',
  {
    orgId: text()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    lastValue: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.name] })],
);

export type Organisation = typeof organisations.$inferSelect;
export type Plan = Organisation['plan'];
