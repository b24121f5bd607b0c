import { and, eq, isNotNull } from 'drizzle-orm';
import { toInstant } from '../../src/lib/dates.ts';
import { animals } from '../../src/modules/animals/animals.tables.ts';
import { expireHolds } from '../../src/modules/holds/holds.jobs.ts';
import { listKennels } from '../../src/modules/kennels/kennels.service.ts';
import { notifications } from '../../src/modules/notifications/notifications.tables.ts';
import { isOpenTask } from '../../src/modules/tasks/task-conditions.ts';
import { listAnimalTasks } from '../../src/modules/tasks/task-records.ts';
import { END_OF_DAY_TIME } from '../../src/modules/tasks/task-schedule.ts';
import { updateTask } from '../../src/modules/tasks/task-updates.service.ts';
import { notifyOverdueTasks } from '../../src/modules/tasks/tasks.jobs.ts';
import type { CreateTaskInput } from '../../src/modules/tasks/tasks.schemas.ts';
import { createKennelCleaningTask, createTask } from '../../src/modules/tasks/tasks.service.ts';
import { tasks } from '../../src/modules/tasks/tasks.tables.ts';
import type { Role } from '../../src/modules/users/users.tables.ts';
import { listWorkflowSteps } from '../../src/modules/workflow/workflow-definition.ts';
import { getCurrentAnimalId } from './demo-lookups.ts';
import type { DemoShelter } from './demo-shelter.ts';
import { completeDemoTasks } from './demo-workflow.ts';

interface DemoTask extends Pick<CreateTaskInput, 'title' | 'notes' | 'role' | 'recurrence'> {
  dayOffset: number;
  time?: string;
  animalName?: string;
  assigneeRole?: Role;
  stepName?: string;
}

/** A task with the title of one of its animal's workflow tasks changes that task and keeps it open. */
const DEMO_TASKS: DemoTask[] = [
  {
    animalName: 'Smudge',
    title: 'Intake vaccines',
    dayOffset: 0,
    notes: 'Too frightened to handle yesterday.',
  },
  { animalName: 'Bruno', title: 'Intake check and weight', dayOffset: 0, notes: 'Needs two handlers.' },
  { animalName: 'Juno', title: 'Check lost reports', dayOffset: -1 },
  {
    animalName: 'Otis',
    title: 'Spay or neuter',
    dayOffset: -2,
    notes: 'Postponed once for a cough, which has cleared.',
  },
  { animalName: 'Hazel', title: 'Booster vaccine', dayOffset: 1, role: 'vet', stepName: 'Medical' },
  { animalName: 'Hazel', title: 'Microchip and rabies vaccine', dayOffset: 2 },
  { animalName: 'Biscuit', title: 'Spay or neuter', dayOffset: 2, time: '09:00', assigneeRole: 'vet' },
  { animalName: 'Biscuit', title: 'Take listing photos', dayOffset: 4 },
  { animalName: 'Biscuit', title: 'Write the listing', dayOffset: 4 },
  {
    animalName: 'Biscuit',
    title: 'Pre-surgery exam',
    dayOffset: 0,
    time: '10:30',
    assigneeRole: 'vet',
    stepName: 'Medical',
    notes: 'Listen to his chest and confirm his weight before surgery.',
  },
  {
    animalName: 'Clover',
    title: 'Take listing photos',
    dayOffset: 0,
    time: '16:00',
    assigneeRole: 'volunteer',
    notes: 'She sits still for parsley. Use the green blanket.',
  },
  {
    animalName: 'Honey',
    title: 'Long walk by the creek',
    dayOffset: 0,
    time: '17:30',
    assigneeRole: 'volunteer',
    recurrence: 'daily',
  },
  { animalName: 'Basil', title: 'Play with the kittens', dayOffset: 1, assigneeRole: 'volunteer' },
  {
    animalName: 'Rook',
    title: 'Photograph condition for court',
    dayOffset: 0,
    assigneeRole: 'officer',
    recurrence: 'weekly',
  },
  {
    animalName: 'Sadie',
    title: 'Call the foster home',
    dayOffset: 0,
    time: '18:00',
    assigneeRole: 'coordinator',
    recurrence: 'weekly',
  },
  { title: 'Wash bedding and bowls', dayOffset: 0, role: 'volunteer', recurrence: 'daily' },
  {
    title: 'Log the vaccine fridge',
    dayOffset: 0,
    time: '19:00',
    assigneeRole: 'staff',
    recurrence: 'daily',
  },
  { title: 'Deep-clean isolation', dayOffset: 2, role: 'staff', recurrence: 'weekly' },
  { title: 'Bank the donation box', dayOffset: 0, assigneeRole: 'bookkeeper', recurrence: 'weekly' },
  { title: 'Send the board report', dayOffset: 3, assigneeRole: 'admin' },
  { title: 'Approve next week’s rota', dayOffset: 0, assigneeRole: 'admin', recurrence: 'weekly' },
];

function completePastTasks(shelter: DemoShelter): void {
  const { db, orgId } = shelter.getContext('admin');
  const animalsWithTasks = db
    .selectDistinct({ id: animals.id, name: animals.name, status: animals.status })
    .from(tasks)
    .innerJoin(animals, eq(animals.id, tasks.animalId))
    .where(and(eq(tasks.orgId, orgId), isOpenTask, isNotNull(tasks.stepId)))
    .all();

  for (const { id, name, status } of animalsWithTasks) {
    const openTitles = DEMO_TASKS.filter(({ animalName }) => animalName === name).map(({ title }) => title);
    completeDemoTasks(
      shelter,
      id,
      1,
      (task, wasDue) =>
        task.stepId !== null && (wasDue || status === 'adoptable') && !openTitles.includes(task.title),
    );
  }
}

function addDemoTask(shelter: DemoShelter, demoTask: DemoTask): void {
  const { dayOffset, time = END_OF_DAY_TIME, animalName, assigneeRole, stepName, ...fields } = demoTask;
  const context = shelter.getContext('admin', { daysAgo: 1, time: '16:40' });
  const animalId = animalName && getCurrentAnimalId(shelter, animalName);
  const input = {
    ...fields,
    animalId,
    dueAt: toInstant(shelter.getDate(dayOffset), time, context.organisation.timezone),
    assigneeId: assigneeRole && shelter.getContext(assigneeRole).userId,
    stepId: listWorkflowSteps(context).find((step) => step.name === stepName)?.id,
  };
  const workflowTask =
    animalId && listAnimalTasks(context, animalId).find((task) => task.title === fields.title);
  if (workflowTask) updateTask(context, workflowTask.id, { ...input, updatedAt: workflowTask.updatedAt });
  else createTask(context, input);
}

/** Runs the jobs as if they had run all year, keeping only the hold notifications of the last three days. */
function runJobs({ getContext }: DemoShelter): void {
  const getJobContext = (daysAgo: number) => ({
    ...getContext('admin', { daysAgo, time: '00:01' }),
    userId: null,
  });
  const { db, orgId } = getJobContext(0);
  expireHolds(getJobContext(3));
  db.delete(notifications)
    .where(and(eq(notifications.orgId, orgId), eq(notifications.kind, 'hold_ended')))
    .run();
  for (const daysAgo of [2, 1, 0]) expireHolds(getJobContext(daysAgo));
  notifyOverdueTasks(getJobContext(0));
}

export function seedTasks(shelter: DemoShelter): void {
  completePastTasks(shelter);
  for (const demoTask of DEMO_TASKS) addDemoTask(shelter, demoTask);
  const context = shelter.getContext('staff');
  const freeKennel = listKennels(context, { limit: 200 }).items.find(
    (kennel) => kennel.occupants.length === 0,
  );
  if (freeKennel) createKennelCleaningTask(context, freeKennel.id);
  runJobs(shelter);
}
