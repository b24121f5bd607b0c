import { getTableName } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import type { AuditEntry } from '../audit/audit.tables.ts';
import { events } from '../calendar/calendar.tables.ts';
import { folders } from '../files/files.tables.ts';
import { imports } from '../imports/imports.tables.ts';
import { describeEntity } from './activity-wording.ts';
import { ANIMAL_RESOLVERS } from './animal-subjects.ts';
import { OFFICE_RESOLVERS } from './office-subjects.ts';
import { defineResolver, linkTo, type SubjectResolver } from './subject-resolver.ts';

/** The stored label names these records, and their screens always exist, so no row is read. */
const LINK_TYPES = {
  calls: 'call',
  cases: 'case',
  contract_templates: 'contract_templates',
  donor_statements: 'person',
  drug_bottles: 'drug_bottle',
  inventory_items: 'inventory_item',
  kennels: 'kennels',
  lost_reports: 'lost_report',
  medical_protocols: 'medical_protocols',
  mileage_entries: 'mileage',
  organisations: 'organisation',
  outbox_messages: 'message_log',
  people: 'person',
  subscriptions: 'subscription',
  task_templates: 'workflow',
  users: 'user',
  workflow_steps: 'workflow',
} as const;

const RESOLVERS = new Map<string, SubjectResolver>([
  ...Object.entries(LINK_TYPES).map(([entity, type]): [string, SubjectResolver] => [
    entity,
    (_context, id) => linkTo(type, id),
  ]),
  [getTableName(animals), (_context, animalId) => ({ animalId, parentName: '' })],
  defineResolver(events, ({ id }) => linkTo('event', id)),
  defineResolver(folders, ({ id }) => linkTo('folder', id)),
  defineResolver(imports, ({ id, fileName }) => ({ label: fileName, ...linkTo('import', id) })),
  ...ANIMAL_RESOLVERS,
  ...OFFICE_RESOLVERS,
]);

/** Adds to each entry what it concerns, in words, and the screen that shows it. */
export function describeEntries<Entry extends Pick<AuditEntry, 'entity' | 'entityId' | 'label'>>(
  context: OrgContext,
  entries: Entry[],
) {
  const subjects = entries.map(({ entity, entityId }) => RESOLVERS.get(entity)?.(context, entityId));
  const animalRows = context.db
    .select(animalReferenceColumns)
    .from(animals)
    .where(
      isInLargeList(
        animals.id,
        subjects.flatMap((subject) => subject?.animalId ?? []),
      ),
    )
    .all();
  const animalsById = new Map(animalRows.map((animal) => [animal.id, animal]));

  return entries.map((entry, index) => {
    const { recordType, label, parentName, animalId, link } = subjects[index] ?? {};
    const animal = animalsById.get(animalId ?? '') ?? null;
    return {
      ...entry,
      recordType: recordType ?? describeEntity(entry.entity),
      label: label ?? entry.label,
      parentName: parentName ?? animal?.displayName ?? '',
      animal,
      link: link ?? (animal && { type: 'animal' as const, id: animal.id }),
    };
  });
}
