import { sql } from 'drizzle-orm';
import { tasks, type Task } from './tasks.tables.ts';

export const OPEN_TASK_STATUSES: Task['status'][] = ['open', 'in_progress'];

/** The statuses are literals because SQLite does not match bound values to the `tasks_open` partial index. */
export const isOpenTask = sql`${tasks.status} in ('open', 'in_progress')`;

export function hasOpenStatus(task: Pick<Task, 'status'>): boolean {
  return OPEN_TASK_STATUSES.includes(task.status);
}
