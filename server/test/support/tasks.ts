import { getSuccessBody, type TestClient } from './test-client.ts';

export interface TestTask {
  id: string;
  updatedAt: string;
  title: string;
  workflowStep: string | null;
}

/** By default the task is due at 17:00 on the test clock's first day. */
export function createTask(client: TestClient, fields: object = {}) {
  return getSuccessBody(
    client.post('/tasks', { title: 'Wash bowls', dueAt: '2026-06-10T21:00:00Z', ...fields }),
  );
}

export function patchTask(client: TestClient, { id, updatedAt }: TestTask, changes: object) {
  return client.patch(`/tasks/${id}`, { ...changes, updatedAt });
}

export function completeTask(client: TestClient, task: TestTask) {
  return getSuccessBody(patchTask(client, task, { status: 'done' }));
}

export async function listOpenTasks(client: TestClient, query: object = {}): Promise<TestTask[]> {
  return (await getSuccessBody(client.get('/tasks', { status: 'open', ...query }))).items;
}

export async function listOpenTaskTitles(client: TestClient, query: object = {}): Promise<string[]> {
  return (await listOpenTasks(client, query)).map((task) => task.title);
}

/** Completes and returns the animal's open tasks in the step named `stepName`. */
export async function completeStep(
  client: TestClient,
  animalId: string,
  stepName: string,
): Promise<TestTask[]> {
  const stepTasks = (await listOpenTasks(client, { animalId })).filter(
    (task) => task.workflowStep === stepName,
  );
  return Promise.all(stepTasks.map((task) => completeTask(client, task)));
}

export async function getCurrentStepName(client: TestClient, animalId: string): Promise<string | undefined> {
  const { steps } = await getSuccessBody(client.get(`/animals/${animalId}/journey`));
  return steps.find((step: { state: string }) => step.state === 'current')?.name;
}

export async function getStep(client: TestClient, name: string) {
  const { steps } = await getSuccessBody(client.get('/workflow'));
  return steps.find((step: { name: string }) => step.name === name);
}

export async function listBoardEntries(client: TestClient, stepName: string) {
  const { id: stepId } = await getStep(client, stepName);
  return (await getSuccessBody(client.get('/workflow/board', { stepId }))).items;
}
