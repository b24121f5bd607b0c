import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { gt, sql, type SQL } from 'drizzle-orm';
import { createOrgContext, type Dependencies, type OrgContext } from '../../context.ts';
import { normaliseText } from '../../lib/text.ts';
import { auditEntries, type AuditEntry } from '../audit/audit.tables.ts';
import { getOrganisation } from '../organisations/organisations.service.ts';
import type { ListActivityQuery } from './activity.schemas.ts';
import { describeEntries } from './describe-entries.ts';

// `activity_trigrams` is an FTS5 index whose rowid is the audit entry's id. It is filled in batches, by the scheduler
// and before a search, so that no write waits for it.

const BATCH_SIZE = 100;
const TRIGRAM_LENGTH = 3;

/** One trigram that narrows a search to few organisations or users. The query's own conditions are exact. */
function toFilterKey(id: string): string {
  return id.slice(-TRIGRAM_LENGTH);
}

function splitWords(text: string): string[] {
  return normaliseText(text).split(' ').filter(Boolean);
}

function toIndexRows(context: OrgContext, entries: AuditEntry[]) {
  return describeEntries(context, entries).map(({ id, userId, recordType, label, parentName, animal }) => {
    const words = splitWords([recordType, label, parentName, animal?.shortId].join(' '));
    return {
      id,
      // Two leading spaces make a trigram of a word's first letter, and of its first two.
      terms: [...new Set(words)].map((word) => `  ${word}`).join(''),
      orgKey: toFilterKey(context.orgId),
      userKey: userId && toFilterKey(userId),
    };
  });
}

/** Returns whether more entries can be waiting. */
function indexNextBatch(dependencies: Dependencies): boolean {
  const { db } = dependencies;
  const lastIndexedId = sql`coalesce((select rowid from activity_trigrams order by rowid desc limit 1), 0)`;
  const entries = db
    .select()
    .from(auditEntries)
    .where(gt(auditEntries.id, lastIndexedId))
    .orderBy(auditEntries.id)
    .limit(BATCH_SIZE)
    .all();
  if (entries.length === 0) return false;

  const rows = [...new Set(entries.map(({ orgId }) => orgId))].flatMap((orgId) =>
    toIndexRows(
      createOrgContext(dependencies, getOrganisation(dependencies, orgId)),
      entries.filter((entry) => entry.orgId === orgId),
    ),
  );
  db.run(sql`
    insert into activity_trigrams (rowid, terms, org_key, user_key)
    select value ->> 'id', value ->> 'terms', value ->> 'orgKey', value ->> 'userKey'
    from json_each(${JSON.stringify(rows)}) order by 1`);
  return entries.length === BATCH_SIZE;
}

/** Indexes the audit entries written since the last call, in batches between which other requests run. */
export async function updateActivityIndex(
  dependencies: Dependencies,
  maxEntryCount = Infinity,
): Promise<void> {
  for (let entryCount = 0; entryCount < maxEntryCount; entryCount += BATCH_SIZE) {
    if (!indexNextBatch(dependencies)) return;
    await yieldToEventLoop();
  }
}

/** A word of one or two characters matches only the start of a word. */
export function matchesActivityFilters(orgId: string, { search = '', userId }: ListActivityQuery): SQL {
  const phrases = splitWords(search).map((word) => `terms: "${word.padStart(TRIGRAM_LENGTH)}"`);
  const filters = [
    `org_key: "${toFilterKey(orgId)}"`,
    ...(userId ? [`user_key: "${toFilterKey(userId)}"`] : []),
  ];
  return sql`activity_trigrams match ${[...phrases, ...filters].join(' AND ')}`;
}
