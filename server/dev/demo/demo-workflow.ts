import { countDaysBetween, toLocalDate } from '../../src/lib/dates.ts';
import { listActiveHolds } from '../../src/modules/holds/active-holds.ts';
import { hasOpenStatus } from '../../src/modules/tasks/task-conditions.ts';
import { listAnimalTasks } from '../../src/modules/tasks/task-records.ts';
import { updateTask } from '../../src/modules/tasks/task-updates.service.ts';
import type { Task } from '../../src/modules/tasks/tasks.tables.ts';
import { refreshAnimalStep } from '../../src/modules/workflow/step-periods.service.ts';
import type { DemoShelter } from './demo-shelter.ts';

/** How many days before its due date a task is completed. One in eight is a day late. */
const LEAD_DAY_COUNTS = [-1, 0, 0, 0, 0, 0, 0, 1];

/**
 * Completes the animal's open tasks around their due dates, none later than `untilDaysAgo`.
 * `shouldComplete` defaults to the tasks that were due by then.
 */
export function completeDemoTasks(
  { random, getContext, getDate }: DemoShelter,
  animalId: string,
  untilDaysAgo: number,
  shouldComplete: (task: Task, wasDue: boolean) => boolean = (_task, wasDue) => wasDue,
): void {
  const context = getContext('admin');
  const countDaysAgo = (instant: string) =>
    countDaysBetween(toLocalDate(instant, context.organisation.timezone), getDate(0));
  const openTasks = listAnimalTasks(context, animalId).filter(hasOpenStatus);
  const createdDaysAgo = Math.max(0, ...openTasks.map((task) => countDaysAgo(task.createdAt)));

  const holdEnds = listActiveHolds(getContext('admin', { daysAgo: createdDaysAgo }), animalId)
    .flatMap(({ endDate }) => (endDate ? [countDaysBetween(endDate, getDate(-1))] : []))
    .filter((daysAgo) => daysAgo >= untilDaysAgo)
    .map((daysAgo) => ({
      daysAgo,
      applyChange: () => refreshAnimalStep(getContext('admin', { daysAgo, time: '00:00' }), animalId),
    }));

  const completions = openTasks
    .filter((task) => shouldComplete(task, countDaysAgo(task.dueAt) >= untilDaysAgo))
    .map(({ id, role, dueAt, updatedAt }, index) => {
      const plannedDaysAgo = countDaysAgo(dueAt) + random.pickItem(LEAD_DAY_COUNTS);
      const daysAgo = Math.min(createdDaysAgo, Math.max(untilDaysAgo, plannedDaysAgo));
      const time = `${10 + Math.floor(index / 3)}:${10 + (index % 3) * 16 + random.nextInteger(0, 15)}`;
      return {
        daysAgo,
        applyChange: () =>
          updateTask(getContext(role ?? 'staff', { daysAgo, time }), id, { status: 'done', updatedAt }),
      };
    });

  const changes = [...holdEnds, ...completions].sort((first, second) => second.daysAgo - first.daysAgo);
  for (const { applyChange } of changes) applyChange();
}
