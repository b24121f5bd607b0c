import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import {
  booleanColumn,
  searchTermsColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
} from '../../db/columns.ts';
import { animals } from '../animals/animals.tables.ts';
import { cases } from '../cases/cases.tables.ts';
import { people } from '../people/people.tables.ts';
import { PERMISSIONS } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';

export const FILE_KINDS = ['attachment', 'photo', 'contract'] as const;
export const FOLDER_AUDIENCES = ['staff', 'everyone'] as const;

export const folders = sqliteTable(
  'folders',
  {
    ...tenantColumns(),
    name: text().notNull(),
    sortKey: text().notNull(),
    audience: text({ enum: FOLDER_AUDIENCES }).notNull(),
    /** Triggers on `files` keep it current. */
    fileCount: integer().notNull().default(0),
  },
  (table) => [tenantPrimaryKey(table), index('folders_sort').on(table.orgId, table.sortKey, table.id)],
);

export const files = sqliteTable(
  'files',
  {
    ...tenantColumns(),
    key: text().notNull(),
    kind: text({ enum: FILE_KINDS }).notNull(),
    name: text().notNull(),
    contentType: text().notNull(),
    size: integer().notNull(),
    sha256: text().notNull(),
    /** True for a decoded raster image, which also has a thumbnail. */
    isImage: booleanColumn(),
    /** The permission needed to list or download the file. */
    readPermission: text({ enum: PERMISSIONS }).notNull(),
    animalId: text(),
    personId: text(),
    caseId: text(),
    folderId: text(),
    uploadedById: text(),
    /** The instant at which a daily job first found no reference to this photo. Null while it is in use. */
    unreferencedSince: text(),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.personId, people),
    tenantForeignKey(table, table.caseId, cases),
    tenantForeignKey(table, table.folderId, folders),
    tenantForeignKey(table, table.uploadedById, users),
    uniqueIndex('files_key').on(table.key),
    index('files_kind').on(table.orgId, table.kind, table.createdAt, table.size),
    index('files_listed')
      .on(table.orgId, table.createdAt, table.id, table.readPermission, table.searchTerms)
      .where(sql`kind <> 'photo'`),
    index('files_animal')
      .on(table.orgId, table.animalId, table.createdAt, table.id)
      .where(sql`animal_id is not null`),
    index('files_person')
      .on(table.orgId, table.personId, table.createdAt, table.id)
      .where(sql`person_id is not null`),
    index('files_case')
      .on(table.orgId, table.caseId, table.createdAt, table.id)
      .where(sql`case_id is not null`),
    index('files_folder')
      .on(table.orgId, table.folderId, table.createdAt, table.id, table.readPermission)
      .where(sql`folder_id is not null`),
  ],
);

export type StoredFile = typeof files.$inferSelect;
export type Folder = typeof folders.$inferSelect;
