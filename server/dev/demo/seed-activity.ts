import { sql } from 'drizzle-orm';
import type { DemoShelter } from './demo-shelter.ts';

/** The activity log is in order of id, and the seeds do not write their history in order of time. */
export function sortAuditEntries({ getContext }: DemoShelter): void {
  const { db, orgId } = getContext('admin');
  db.run(sql`
    update audit_entries set id = sorted.new_id
    from (
      select id, (select max(id) from audit_entries) + row_number() over (order by created_at, id) as new_id
      from audit_entries where org_id = ${orgId}
    ) sorted
    where sorted.id = audit_entries.id`);
}
