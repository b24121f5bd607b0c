import { sql } from 'drizzle-orm';
import { tasks, type Task } from './tasks.tables.ts';

/** The statuses are literals because SQLite does not match bound values to the `tasks_open` partial index. */
export const isOpenTask = sql`${tasks.status} in ('open', 'in_progress')`;

export function hasOpenStatus(task: Pick<Task, 'status'>): boolean {
  return task.status === 'open' || task.status === 'in_progress';
}
