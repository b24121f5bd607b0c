import { sql, type SQL } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import {
  booleanColumn,
  searchTermsColumn,
  tenantColumns,
  tenantForeignKey,
  tenantPrimaryKey,
  voidColumns,
} from '../../db/columns.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { people } from '../people/people.tables.ts';
import {
  ANIMAL_STATUSES,
  CLOSING_OUTCOME_TYPES,
  CURRENT_STATUSES,
  INTAKE_TYPES,
  ON_SITE_STATUSES,
  SEXES,
  SIZES,
  SPECIES,
  TRI_STATES,
  type AnimalStatus,
} from './animal-enums.ts';
import { hasListableStatus, LISTING_FLAGS } from './listing-index.ts';

/** SQLite uses a partial index only when the query repeats its condition with literals. */
function toLiteralList(statuses: readonly AnimalStatus[]): SQL {
  return sql.raw(`('${statuses.join("', '")}')`);
}

const currentStatusList = toLiteralList(CURRENT_STATUSES);

/** For a query on `animals` alone. The unary plus makes SQLite use `animals_on_site`, not `animals_status`. */
export const isOnSiteAnimal = sql`+status in ${toLiteralList(ON_SITE_STATUSES)} and archived_at is null`;

function triStateColumn() {
  return text({ enum: TRI_STATES }).notNull().default('unknown');
}

export const animals = sqliteTable(
  'animals',
  {
    ...tenantColumns(),
    sequenceNumber: integer().notNull(),
    shortId: text().notNull(),
    /** The animal's ID in the system it was imported from. */
    externalId: text(),
    /** Empty for an unnamed animal. */
    name: text().notNull().default(''),
    /** `toSortKey(name || shortId)`. */
    sortKey: text().notNull(),
    status: text({ enum: ANIMAL_STATUSES }).notNull(),
    /** The intake date of the latest stay, copied here so that lists sort by index. Empty without a stay. */
    latestIntakeDate: text().notNull(),
    kennelId: text(),
    species: text({ enum: SPECIES }).notNull(),
    breed: text().notNull().default(''),
    colour: text().notNull().default(''),
    sex: text({ enum: SEXES }).notNull().default('unknown'),
    size: text({ enum: SIZES }),
    estimatedBirthDate: text(),
    microchip: text(),
    sterilised: triStateColumn(),
    goodWithDogs: triStateColumn(),
    goodWithCats: triStateColumn(),
    goodWithChildren: triStateColumn(),
    houseTrained: triStateColumn(),
    hasSpecialNeeds: booleanColumn(),
    diet: text().notNull().default(''),
    warnings: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    adoptionFeeCents: integer(),
    /** Shared by the animals of one litter. */
    litterId: text(),
    photoKeys: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** Public: sent to the listing sites. */
    description: text().notNull().default(''),
    staffNotes: text().notNull().default(''),
    archivedAt: text(),
    searchTerms: searchTermsColumn(),
    /** The earliest `nextDueDate` of the animal's vaccinations, superseded ones included. Triggers keep it current. */
    earliestVaccinationDueDate: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.kennelId, kennels),
    uniqueIndex('animals_sequence').on(table.orgId, table.sequenceNumber),
    // The columns after the sort key let counts, filters and searches read these indexes without the table.
    index('animals_status').on(
      table.orgId,
      table.status,
      table.latestIntakeDate,
      table.sequenceNumber,
      table.kennelId,
      table.id,
      table.archivedAt,
    ),
    index('animals_intake').on(
      table.orgId,
      table.latestIntakeDate,
      table.sequenceNumber,
      table.species,
      table.searchTerms,
    ),
    index('animals_name').on(
      table.orgId,
      table.sortKey,
      table.sequenceNumber,
      table.species,
      table.status,
      table.searchTerms,
    ),
    index('animals_current_intake')
      .on(table.orgId, table.latestIntakeDate, table.sequenceNumber)
      .where(sql`status in ${currentStatusList}`),
    index('animals_current_name')
      .on(table.orgId, table.sortKey, table.sequenceNumber)
      .where(sql`status in ${currentStatusList}`),
    index('animals_current_traits')
      .on(
        table.orgId,
        table.species,
        table.latestIntakeDate,
        table.sequenceNumber,
        table.id,
        table.microchip,
        table.name,
        table.breed,
        table.colour,
        table.sex,
        table.status,
      )
      .where(sql`status in ${currentStatusList}`),
    index('animals_on_site')
      .on(
        table.orgId,
        table.id,
        table.kennelId,
        table.status,
        table.archivedAt,
        table.shortId,
        table.name,
        table.species,
        sql`photo_keys ->> 0`,
      )
      .where(isOnSiteAnimal),
    index('animals_vaccination_due')
      .on(table.orgId, table.earliestVaccinationDueDate, table.id, table.status, table.archivedAt)
      .where(sql`status in ${currentStatusList} and earliest_vaccination_due_date is not null`),
    index('animals_species_birth').on(
      table.id,
      table.species,
      table.estimatedBirthDate,
      table.status,
      table.archivedAt,
    ),
    index('animals_litter')
      .on(table.litterId, table.orgId)
      .where(sql`litter_id is not null`),
    index('animals_kennel')
      .on(table.kennelId, table.orgId, table.id)
      .where(sql`kennel_id is not null`),
    index('animals_housed')
      .on(table.orgId, table.kennelId)
      .where(sql`kennel_id is not null`),
    index('animals_microchip')
      .on(table.microchip, table.orgId)
      .where(sql`microchip is not null`),
    index('animals_listing')
      .on(
        table.orgId,
        table.species,
        table.breed,
        table.size,
        ...Object.values(LISTING_FLAGS),
        table.status,
        table.id,
        table.sequenceNumber,
      )
      .where(hasListableStatus),
    index('animals_external_id')
      .on(table.orgId, table.externalId)
      .where(sql`external_id is not null`),
  ],
);

/** Matches the animals that have an open stay. */
export const hasCurrentStatus = sql`${animals.status} in ${currentStatusList}`;

/** The length of a closed stay. A query must use this exact expression to read it from its index. */
export const closedStayDays = sql<number>`cast(julianday(outcome_date) - julianday(intake_date) as integer)`;

export const stays = sqliteTable(
  'stays',
  {
    ...tenantColumns(),
    ...voidColumns(),
    animalId: text().notNull(),
    intakeType: text({ enum: INTAKE_TYPES }).notNull(),
    intakeDate: text().notNull(),
    sourcePersonId: text(),
    foundLocation: text().notNull().default(''),
    /** The animal's status before this stay, restored when the intake is voided. Null for a first stay. */
    previousStatus: text({ enum: ANIMAL_STATUSES }),
    /** `outcomeType` and `outcomeDate` are null while the stay is open. */
    outcomeType: text({ enum: CLOSING_OUTCOME_TYPES }),
    outcomeDate: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.sourcePersonId, people),
    uniqueIndex('stays_one_open')
      .on(table.animalId)
      .where(sql`outcome_date is null and voided_at is null`),
    index('stays_animal').on(table.animalId, table.orgId, table.intakeDate),
    index('stays_source_person')
      .on(table.orgId, table.sourcePersonId, table.intakeDate)
      .where(sql`source_person_id is not null`),
    // The trailing columns let reports read these indexes without the table.
    index('stays_intake_date').on(
      table.orgId,
      table.intakeDate,
      table.intakeType,
      table.outcomeType,
      table.voidedAt,
      table.animalId,
    ),
    index('stays_outcome_date').on(
      table.orgId,
      table.outcomeDate,
      table.outcomeType,
      table.intakeDate,
      closedStayDays,
      table.voidedAt,
      table.animalId,
    ),
  ],
);

export type Animal = typeof animals.$inferSelect;
export type Stay = typeof stays.$inferSelect;
