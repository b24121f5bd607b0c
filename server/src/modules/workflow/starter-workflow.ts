import type { OrgContext } from '../../context.ts';
import { insertRecord, type RecordValues } from '../../db/records.ts';
import { taskTemplates, workflowSteps } from './workflow.tables.ts';

interface StarterStep extends Omit<RecordValues<typeof workflowSteps>, 'position'> {
  templates: Omit<RecordValues<typeof taskTemplates>, 'stepId' | 'sequenceNumber'>[];
}

const STARTER_STEPS: StarterStep[] = [
  {
    name: 'Intake',
    templates: [
      { title: 'Intake check and weight', role: 'staff', dueOffsetDays: 0 },
      {
        title: 'Intake vaccines',
        role: 'vet',
        dueOffsetDays: 0,
        species: ['dog', 'cat'],
        intakeTypes: ['stray', 'surrender', 'transfer_in', 'seized'],
      },
    ],
  },
  {
    name: 'Hold',
    isHoldStep: true,
    templates: [
      { title: 'Check lost reports', role: 'staff', dueOffsetDays: 1, intakeTypes: ['stray'] },
      { title: 'Confirm legal custody', role: 'officer', dueOffsetDays: 2, intakeTypes: ['seized'] },
    ],
  },
  {
    name: 'Medical',
    templates: [
      { title: 'Vet exam', role: 'vet', dueOffsetDays: 3 },
      {
        title: 'Spay or neuter',
        role: 'vet',
        dueOffsetDays: 7,
        species: ['dog', 'cat', 'rabbit'],
        isSkippedIfSterilised: true,
      },
      { title: 'Microchip and rabies vaccine', role: 'vet', dueOffsetDays: 7, species: ['dog', 'cat'] },
    ],
  },
  {
    name: 'Ready',
    templates: [
      { title: 'Behaviour assessment', role: 'staff', dueOffsetDays: 8, species: ['dog'] },
      { title: 'Take listing photos', role: 'staff', dueOffsetDays: 9 },
      { title: 'Write the listing', role: 'coordinator', dueOffsetDays: 9 },
    ],
  },
  {
    name: 'Home',
    isFollowUpStep: true,
    templates: [
      { title: '3-day check-in', role: 'coordinator', dueOffsetDays: 3 },
      { title: '3-week check-in', role: 'coordinator', dueOffsetDays: 21 },
      { title: '3-month check-in', role: 'coordinator', dueOffsetDays: 90 },
    ],
  },
];

export function createStarterWorkflow(context: OrgContext): void {
  STARTER_STEPS.forEach(({ templates, ...values }, position) => {
    const step = insertRecord(context, workflowSteps, { ...values, position });
    templates.forEach((template, sequenceNumber) =>
      insertRecord(context, taskTemplates, { ...template, stepId: step.id, sequenceNumber }),
    );
  });
}
