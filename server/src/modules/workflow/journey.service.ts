import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { animals, type Stay } from '../animals/animals.tables.ts';
import { findLatestStay } from '../animals/stays.service.ts';
import { canReadTask } from '../tasks/task-access.ts';
import { hasOpenStatus } from '../tasks/task-conditions.ts';
import { listAnimalTasks } from '../tasks/task-records.ts';
import { getTask } from '../tasks/task-views.service.ts';
import { findCurrentStep, listStepPeriods } from './step-periods.service.ts';
import { listWorkflowSteps } from './workflow-definition.ts';
import { countPeriodDays, getTaskProgress } from './workflow-progress.ts';
import type { Journey } from './workflow.schemas.ts';

function getStepState(index: number, currentIndex: number): Journey['steps'][number]['state'] {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'upcoming';
}

function listJourneySteps(context: OrgContext, stay: Stay): Journey['steps'] {
  if (stay.outcomeType && stay.outcomeType !== 'adoption') return [];
  const steps = listWorkflowSteps(context);
  const currentStep = stay.outcomeType ? steps.at(-1) : findCurrentStep(context, stay);
  const currentIndex = steps.findIndex((step) => step.id === currentStep?.id);
  const periods = listStepPeriods(context, stay);

  return steps.map(({ id, name }, index) => {
    const dayCounts = periods
      .filter(({ stepId }) => stepId === id)
      .map((period) => countPeriodDays(context, period));
    return {
      id,
      name,
      state: getStepState(index, currentIndex),
      dayCount: dayCounts.length > 0 ? dayCounts.reduce((total, dayCount) => total + dayCount) : null,
    };
  });
}

export function getJourney(context: RequestContext, animalId: string): Journey {
  getRecord(context, animals, animalId);
  const stay = findLatestStay(context, animalId);
  const steps = stay ? listJourneySteps(context, stay) : [];
  const currentStep = steps.find((step) => step.state === 'current');
  const animalTasks = listAnimalTasks(context, animalId);
  const openTasks = animalTasks.filter((task) => hasOpenStatus(task) && canReadTask(context, task));
  const nextTask = openTasks.find((task) => task.stepId === currentStep?.id) ?? openTasks[0];

  return {
    ...getTaskProgress(animalTasks.filter((task) => task.stayId === stay?.id)),
    steps,
    nextTask: nextTask ? getTask(context, nextTask.id) : null,
  };
}
