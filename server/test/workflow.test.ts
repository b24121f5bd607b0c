import { describe, expect, it } from 'vitest';
import { createAnimal } from './support/animals.ts';
import { createHold } from './support/holds.ts';
import {
  completeStep,
  createTask,
  getStep,
  listBoardEntries,
  listOpenTasks,
  patchTask,
} from './support/tasks.ts';
import { createColleague, createTestClient, getSuccessBody } from './support/test-client.ts';

describe('intake', () => {
  it('creates the tasks whose species and intake type match, due from the intake date', async () => {
    const client = await createTestClient();

    const animal = await createAnimal(client, {
      species: 'bird',
      intakeType: 'stray',
      intakeDate: '2026-06-09',
    });

    expect(await listOpenTasks(client, { animalId: animal.id })).toMatchObject([
      { title: 'Intake check and weight', workflowStep: 'Intake', dueDate: '2026-06-09', role: 'staff' },
      { title: 'Check lost reports', workflowStep: 'Hold', dueDate: '2026-06-10', dueTime: null },
      { title: 'Vet exam', workflowStep: 'Medical', dueDate: '2026-06-12', role: 'vet' },
      { title: 'Take listing photos', workflowStep: 'Ready' },
      { title: 'Write the listing', workflowStep: 'Ready' },
    ]);
  });

  it('omits the spay or neuter task for a sterilised animal', async () => {
    const client = await createTestClient();
    const intactAnimal = await createAnimal(client, { sterilised: 'no' });

    await createAnimal(client, { sterilised: 'yes' });

    const surgeries = (await listOpenTasks(client)).filter((task) => task.title === 'Spay or neuter');
    expect(surgeries).toMatchObject([{ animalId: intactAnimal.id }]);
  });
});

describe("an animal's step", () => {
  it('is the first with an open task', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);

    await completeStep(client, id, 'Intake');

    expect((await client.get(`/animals/${id}/journey`)).body).toMatchObject({
      steps: [
        { state: 'done' },
        { state: 'done' },
        { name: 'Medical', state: 'current' },
        { state: 'upcoming' },
        { state: 'upcoming' },
      ],
      nextTask: { title: 'Vet exam' },
      doneTaskCount: 2,
      taskCount: 8,
    });
  });

  it('is the last before adoption when nothing is open', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);

    for (const stepName of ['Intake', 'Medical', 'Ready']) await completeStep(client, id, stepName);

    expect(await listBoardEntries(client, 'Ready')).toMatchObject([{ animal: { id }, nextTask: null }]);
  });

  it('is the hold step while a hold is active', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);
    await completeStep(client, id, 'Intake');

    await createHold(client, id);

    expect(await listBoardEntries(client, 'Hold')).toMatchObject([
      { hold: { kind: 'medical', endDate: null } },
    ]);
  });

  it('moves back when a task is added to an earlier step', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);
    await completeStep(client, id, 'Intake');

    await createTask(client, { animalId: id, stepId: (await getStep(client, 'Intake')).id });

    expect(await listBoardEntries(client, 'Intake')).toMatchObject([{ doneTaskCount: 2, taskCount: 3 }]);
  });

  it('records the days spent in each step', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);
    client.server.clock.advance({ days: 2 });
    await completeStep(client, id, 'Intake');
    client.server.clock.advance({ days: 3 });

    const { steps } = await getSuccessBody(client.get(`/animals/${id}/journey`));

    expect(steps.map((step: { dayCount: number | null }) => step.dayCount)).toEqual([2, null, 3, null, null]);
  });

  it('keeps the time in the step when a completion is undone', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client, { intakeDate: '2026-06-02' });
    const doneTasks = await completeStep(client, id, 'Intake');
    client.server.clock.advance({ minutes: 1 });

    for (const task of doneTasks) await patchTask(client, task, { status: 'open' });

    expect(await listBoardEntries(client, 'Intake')).toMatchObject([{ dayCount: 8 }]);
  });

  it("is visible to a volunteer without other users' tasks", async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);

    const { body } = await createColleague(client, 'volunteer').get(`/animals/${id}/journey`);

    expect(body).toMatchObject({ steps: { length: 5 }, nextTask: null });
  });
});

describe('GET /workflow/board', () => {
  it('lists the first step that has animals, longest wait first', async () => {
    const client = await createTestClient();
    await createAnimal(client, { name: 'Recent' });
    await createAnimal(client, { name: 'Earlier', intakeDate: '2026-06-05' });

    const response = await client.get('/workflow/board');

    expect(response.body).toMatchObject({
      steps: [{ name: 'Intake', animalCount: 2 }, { animalCount: 0 }, { animalCount: 0 }, { animalCount: 0 }],
      items: [
        { animal: { displayName: 'Earlier' }, dayCount: 5, nextTask: { isOverdue: true } },
        { animal: { displayName: 'Recent' }, dayCount: 0, nextTask: { isOverdue: false } },
      ],
    });
  });
});

describe('GET /workflow/columns', () => {
  it("lists each step's animals with the next task of that step", async () => {
    const client = await createTestClient();
    await createAnimal(client, { name: 'Recent' });
    const animal = await createAnimal(client, { name: 'Earlier', intakeType: 'surrender' });
    await completeStep(client, animal.id, 'Intake');

    const response = await client.get('/workflow/columns');

    expect(response.body.steps).toMatchObject([
      { entries: [{ animal: { displayName: 'Recent' }, nextTask: { title: 'Intake check and weight' } }] },
      { entries: [] },
      {
        entries: [{ animal: { displayName: 'Earlier' }, nextTask: { title: 'Vet exam' }, doneTaskCount: 0 }],
      },
      { entries: [] },
    ]);
  });
});
