import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  booleanColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
  voidColumns,
} from '../../db/columns.ts';
import { contractTemplates } from '../contract-templates/contract-templates.tables.ts';
import { invoices } from '../invoices/invoices.tables.ts';
import { SIGNED_OUTCOME_TYPES } from '../outcomes/outcome-types.ts';
import { people } from '../people/people.tables.ts';
import { users } from '../users/users.tables.ts';

/** The points of one pen stroke, in fractions of the signature pad's width. */
export type Stroke = { x: number; y: number }[];

export const contracts = sqliteTable(
  'contracts',
  {
    ...tenantColumns(),
    /** Set once every outcome that the contract covers has been voided. */
    ...voidColumns(),
    templateId: text().notNull(),
    type: text({ enum: SIGNED_OUTCOME_TYPES }).notNull(),
    personId: text().notNull(),
    title: text().notNull(),
    returnWindowDays: integer(),
    /** The fee for all the contract's animals, before tax. */
    feeCents: integer().notNull(),
    /** The rate applied to the fee; 0 when the fee is not taxable. */
    taxRatePercent: real().notNull().default(0),
    taxCents: integer().notNull().default(0),
    invoiceId: text(),
    /** The admin's reason for placing an animal with a flagged person. */
    overrideReason: text(),
    /** True when signing added the person's tag, which voiding then removes. */
    isPersonRoleAdded: booleanColumn(),
    signerName: text(),
    hasConsented: booleanColumn(),
    /** The time at which the server received the signature. */
    signedAt: text(),
    /** The signing device's time, which is earlier for a signature made offline. */
    deviceSignedAt: text(),
    collectedById: text(),
    pdfKey: text(),
    pdfSha256: text(),
    /** The address to which the signed copy was queued. */
    emailedTo: text(),
    // The long columns come last, so that reading the others touches no overflow page.
    /** The filled text, frozen when the outcome starts. */
    body: text().notNull(),
    strokes: text({ mode: 'json' }).$type<Stroke[]>(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.templateId, contractTemplates),
    tenantForeignKey(table, table.personId, people),
    tenantForeignKey(table, table.invoiceId, invoices),
    tenantForeignKey(table, table.collectedById, users),
  ],
);

export type Contract = typeof contracts.$inferSelect;
