import { eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { stays } from '../animals/animals.tables.ts';
import { careEntries } from '../care/care.tables.ts';
import { contracts } from '../contracts/contracts.tables.ts';
import { drugBottles, drugLogEntries } from '../euthanasia/drug-log.tables.ts';
import { cremations, euthanasiaRecords } from '../euthanasia/euthanasia.tables.ts';
import { HOLD_LABELS } from '../holds/active-holds.ts';
import { holds } from '../holds/holds.tables.ts';
import { licences } from '../licences/licences.tables.ts';
import { procedures, vaccinations, vetVisits, weights } from '../medical/medical.tables.ts';
import { doses, medications } from '../medications/medications.tables.ts';
import { OUTCOME_LABELS } from '../outcomes/outcome-types.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';
import { people } from '../people/people.tables.ts';
import { tasks } from '../tasks/tasks.tables.ts';
import { defineResolver, linkTo, type Subject } from './subject-resolver.ts';

function describeContract({ id, personId }: typeof contracts.$inferSelect, context: OrgContext): Subject {
  const outcome = context.db
    .select({ id: outcomes.id })
    .from(outcomes)
    .where(eq(outcomes.contractId, id))
    .get();
  return {
    parentName: getRecord(context, people, personId).name,
    ...(outcome && linkTo('outcome', outcome.id)),
  };
}

function describeDrugBottle({ id, drug, number }: typeof drugBottles.$inferSelect): Subject {
  return { label: `${drug}, bottle ${number}`, ...linkTo('drug_bottle', id) };
}

/** For the records of an animal's stay, care and outcome. */
export const ANIMAL_RESOLVERS = [
  ...[stays, vaccinations, weights, procedures, licences, cremations].map((table) =>
    defineResolver(table, ({ animalId }) => ({ animalId })),
  ),
  defineResolver(holds, ({ animalId, kind }) => ({ animalId, recordType: HOLD_LABELS[kind].toLowerCase() })),
  defineResolver(careEntries, ({ animalId, kind }) => ({ animalId, label: kind })),
  defineResolver(tasks, ({ id, animalId }) => ({ animalId, ...linkTo('task', id) })),
  defineResolver(medications, ({ id, animalId }) => ({ animalId, ...linkTo('medication', id) })),
  defineResolver(doses, ({ medicationId, status }, context) => {
    const { animalId, drug } = getRecord(context, medications, medicationId);
    const recordType = status === 'given' ? 'dose' : `${status} dose`;
    return { animalId, recordType, label: drug, ...linkTo('medication', medicationId) };
  }),
  defineResolver(vetVisits, ({ id, animalId, reason }) => ({
    animalId,
    label: reason,
    ...linkTo('vet_visit', id),
  })),
  defineResolver(outcomes, ({ id, animalId, type }) => ({
    animalId,
    label: OUTCOME_LABELS[type],
    ...linkTo('outcome', id),
  })),
  defineResolver(contracts, describeContract),
  defineResolver(euthanasiaRecords, ({ id, animalId }) => ({ animalId, ...linkTo('euthanasia_record', id) })),
  defineResolver(drugBottles, describeDrugBottle),
  defineResolver(drugLogEntries, ({ bottleId, animalId }, context) => ({
    animalId,
    ...describeDrugBottle(getRecord(context, drugBottles, bottleId)),
  })),
];
