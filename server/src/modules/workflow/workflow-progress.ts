import type { OrgContext } from '../../context.ts';
import { countDaysBetween, getNow, toLocalDate } from '../../lib/dates.ts';
import type { Task } from '../tasks/tasks.tables.ts';
import type { StepPeriod } from './workflow.tables.ts';

/** Returns the calendar days from the start of `period` to its end, or to today. */
export function countPeriodDays(
  context: OrgContext,
  period: Pick<StepPeriod, 'enteredAt' | 'leftAt'>,
): number {
  const { timezone } = context.organisation;
  return countDaysBetween(
    toLocalDate(period.enteredAt, timezone),
    toLocalDate(period.leftAt ?? getNow(context), timezone),
  );
}

export function getTaskProgress(rows: Pick<Task, 'status'>[]) {
  return {
    taskCount: rows.filter((task) => task.status !== 'cancelled').length,
    doneTaskCount: rows.filter((task) => task.status === 'done').length,
  };
}
