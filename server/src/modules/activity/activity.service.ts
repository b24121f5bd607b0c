import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { createKeyset } from '../../http/pagination.ts';
import type { RecordLink } from '../../http/record-link.ts';
import { normaliseText } from '../../lib/text.ts';
import { describeEntity, describeField } from '../audit/audit-wording.ts';
import { auditEntries, type AuditEntry } from '../audit/audit.tables.ts';
import { users } from '../users/users.tables.ts';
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

function toActivityEntry(entry: AuditEntry, userName: string | null) {
  const linkType = entry.action === 'delete' ? undefined : LINK_TYPES[entry.entity];
  return {
    ...entry,
    id: String(entry.id),
    userName,
    recordType: describeEntity(entry.entity),
    changedFields: entry.action === 'update' ? [...new Set(entry.changedFields.flatMap(describeField))] : [],
    link: linkType ? { type: linkType, id: entry.entityId } : null,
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
  return keyset.toPage(rows, ({ entry, userName }) => toActivityEntry(entry, userName));
}
