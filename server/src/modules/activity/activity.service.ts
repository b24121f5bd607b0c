import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { createKeyset } from '../../http/pagination.ts';
import { auditEntries, type AuditEntry } from '../audit/audit.tables.ts';
import { users } from '../users/users.tables.ts';
import { matchesActivityFilters } from './activity-index.ts';
import { describeField } from './activity-wording.ts';
import type { ListActivityQuery } from './activity.schemas.ts';
import { describeEntries } from './describe-entries.ts';

export function hasFilters({ search, userId }: ListActivityQuery): boolean {
  return Boolean(search || userId);
}

function describeChange({ action, changedFields }: AuditEntry) {
  if (action !== 'update') return { action, changedFields: [] };
  if (changedFields.includes('voidedAt')) return { action: 'void' as const, changedFields: [] };
  return { action, changedFields: [...new Set(changedFields.flatMap(describeField))] };
}

/** A filtered list reads the index, so `updateActivityIndex` must run first. */
export function listActivity(context: OrgContext, query: ListActivityQuery) {
  // FTS5 returns matches in order of its own rowid, so a search stops after one page.
  const indexedId = sql`activity_trigrams.rowid`;
  const keyset = createKeyset(query, 'desc', [hasFilters(query) ? indexedId : auditEntries.id]);
  const selection = context.db.select({
    ...getTableColumns(auditEntries),
    userName: users.name,
    cursor: keyset.cursor,
  });
  const source = hasFilters(query)
    ? selection.from(sql`activity_trigrams`).crossJoin(auditEntries)
    : selection.from(auditEntries);
  const rows = source
    .leftJoin(users, eq(users.id, auditEntries.userId))
    .where(
      and(
        hasFilters(query)
          ? and(matchesActivityFilters(context.orgId, query), eq(auditEntries.id, indexedId))
          : undefined,
        eq(auditEntries.orgId, context.orgId),
        query.userId ? eq(auditEntries.userId, query.userId) : undefined,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(describeEntries(context, rows), (entry) => ({
    ...entry,
    ...describeChange(entry),
    id: String(entry.id),
  }));
}
