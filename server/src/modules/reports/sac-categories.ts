import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { animals, stays } from '../animals/animals.tables.ts';
import { euthanasiaRecords } from '../euthanasia/euthanasia.tables.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';

// The categories and age groups of Shelter Animals Count (SAC).

export const AGE_GROUPS = ['young', 'adult', 'unknown'] as const;
export const SAC_INTAKE_CATEGORIES = [
  'stray',
  'relinquished',
  'owner_intended_euthanasia_intake',
  'transferred_in',
  'impound',
  'other_intake',
] as const;
export const SAC_OUTCOME_CATEGORIES = [
  'adoption',
  'return_to_owner',
  'transferred_out',
  'return_to_field',
  'died_in_care',
  'lost_in_care',
  'shelter_euthanasia',
  'owner_intended_euthanasia',
] as const;
export const SAC_CATEGORIES = [...SAC_INTAKE_CATEGORIES, ...SAC_OUTCOME_CATEGORIES] as const;

export type AgeGroup = (typeof AGE_GROUPS)[number];
export type SacCategory = (typeof SAC_CATEGORIES)[number];

const isOwnerIntendedEuthanasia = sql`(${stays.outcomeType} = 'euthanasia' and exists (
  select 1 from ${euthanasiaRecords} join ${outcomes} on ${outcomes.id} = ${euthanasiaRecords.outcomeId}
  where ${euthanasiaRecords.stayId} = ${stays.id} and ${euthanasiaRecords.isOwnerRequested} and ${outcomes.status} = 'completed'))`;

/** An animal of exactly five months is in the younger group. */
function selectAgeGroup(eventDate: SQLWrapper): SQL<AgeGroup> {
  return sql`case
    when ${animals.estimatedBirthDate} is null then 'unknown'
    when date(${animals.estimatedBirthDate}, '+5 months', 'floor') >= ${eventDate} then 'young'
    else 'adult' end`;
}

/** Expressions for a query that joins `stays` and `animals`. */
export const SAC_COLUMNS = {
  intakes: {
    ageGroup: selectAgeGroup(stays.intakeDate),
    category: sql<SacCategory>`case
      when ${stays.intakeType} = 'stray' then 'stray'
      when ${stays.intakeType} = 'transfer_in' then 'transferred_in'
      when ${stays.intakeType} = 'seized' then 'impound'
      when ${isOwnerIntendedEuthanasia} then 'owner_intended_euthanasia_intake'
      when ${stays.intakeType} in ('surrender', 'adoption_return') then 'relinquished'
      else 'other_intake' end`,
  },
  outcomes: {
    ageGroup: selectAgeGroup(stays.outcomeDate),
    category: sql<SacCategory>`case
      when ${stays.outcomeType} = 'rescue' then 'transferred_out'
      when ${isOwnerIntendedEuthanasia} then 'owner_intended_euthanasia'
      when ${stays.outcomeType} = 'euthanasia' then 'shelter_euthanasia'
      else ${stays.outcomeType} end`,
  },
};
