import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { createKeyset } from '../../http/pagination.ts';
import type { RecordLink } from '../../http/record-link.ts';
import { normaliseText } from '../../lib/text.ts';
import type { AnimalReference } from '../animals/animal-reference.ts';
import { describeEntity, describeField } from '../audit/audit-wording.ts';
import { auditEntries, type AuditEntry } from '../audit/audit.tables.ts';
import { users } from '../users/users.tables.ts';
import { findAuditedAnimals } from './activity-animals.ts';
import type { ListActivityQuery } from './activity.schemas.ts';

const LINK_TYPES: Record<string, RecordLink['type']> = {
  animals: 'animal',
  calls: 'call',
  cases: 'case',
  donations: 'donation',
  inventory_items: 'inventory_item',
  invoices: 'invoice',
  lost_reports: 'lost_report',
  outcomes: 'outcome',
  people: 'person',
  tasks: 'task',
  vet_visits: 'vet_visit',
};

/** A record without a screen of its own links to its `animal`. */
function getEntryLink(entry: AuditEntry, animal: AnimalReference | null): RecordLink | null {
  const linkType = entry.action === 'delete' ? undefined : LINK_TYPES[entry.entity];
  if (linkType) return { type: linkType, id: entry.entityId };
  return animal && { type: 'animal', id: animal.id };
}

function toActivityEntry(entry: AuditEntry, userName: string | null, animal: AnimalReference | null) {
  return {
    ...entry,
    id: String(entry.id),
    userName,
    animal,
    recordType: describeEntity(entry.entity),
    changedFields: entry.action === 'update' ? [...new Set(entry.changedFields.flatMap(describeField))] : [],
    link: getEntryLink(entry, animal),
  };
}

export function listActivity(context: OrgContext, query: ListActivityQuery) {
  const keyset = createKeyset(query, 'desc', [auditEntries.createdAt, auditEntries.id]);
  const searchWords = normaliseText(query.search ?? '')
    .split(' ')
    .filter(Boolean);
  const rows = context.db
    .select({ entry: auditEntries, userName: users.name, cursor: keyset.cursor })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.userId))
    .where(
      and(
        eq(auditEntries.orgId, context.orgId),
        query.userId ? eq(auditEntries.userId, query.userId) : undefined,
        ...searchWords.map((word) => sql`instr(${auditEntries.searchTerms}, ${word}) > 0`),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  const animalsByEntityId = findAuditedAnimals(
    context,
    rows.map(({ entry }) => entry),
  );
  return keyset.toPage(rows, ({ entry, userName }) =>
    toActivityEntry(entry, userName, animalsByEntityId.get(entry.entityId) ?? null),
  );
}
