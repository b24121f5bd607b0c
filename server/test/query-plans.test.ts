import { expect, it, vi } from 'vitest';
import { createListableAnimal, runFeed } from './support/feeds.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

// Without ANALYZE statistics SQLite plans a query on a small database as it does on a large one.

/** Returns the query plans of the reads that `sendRequest` causes, as one text. */
async function explainRequest(client: TestClient, sendRequest: () => Promise<unknown>): Promise<string> {
  const { $client } = client.server.db;
  const statementPrototype = Object.getPrototypeOf($client.prepare('select 1'));
  const spies = ['all', 'get'].map((method) => vi.spyOn(statementPrototype, method));
  await sendRequest();
  const queries = spies.flatMap(({ mock }) =>
    mock.calls.map((parameters, index) => ({ source: mock.contexts[index].source, parameters })),
  );
  vi.restoreAllMocks();
  return queries
    .flatMap(({ source, parameters }) => $client.prepare(`explain query plan ${source}`).all(...parameters))
    .map((step) => step.detail)
    .join('\n');
}

it.each([
  ['/kennels/board', 'COVERING INDEX animals_on_site'],
  ['/dashboard', 'COVERING INDEX animals_on_site'],
  ['/rounds/summary', 'COVERING INDEX animals_on_site'],
  ['/rounds/animals', 'INDEX care_entries_notes'],
  ['/tasks/counts?scope=mine', 'COVERING INDEX tasks_open_owner'],
  ['/medical-due', 'COVERING INDEX animals_vaccination_due'],
  ['/feed-breeds?target=a', 'INDEX animals_listing'],
  ['/reports/time?startDate=2026-01-01&endDate=2026-06-10', 'COVERING INDEX step_periods_duration'],
])('answers GET %s from %s', async (path, expectedStep) => {
  const client = await createTestClient();

  const plans = await explainRequest(client, () => getSuccessBody(client.get(path)));

  expect(plans).toContain(expectedStep);
});

it('builds a listing feed without reading past animals', async () => {
  const client = await createTestClient();
  await createListableAnimal(client);

  const plans = await explainRequest(client, () => runFeed(client));

  expect(plans).toContain('INDEX animals_status (org_id=? AND status=?)');
});

it('ranks the animals for a lost report from the index of current animals', async () => {
  const client = await createTestClient();
  const { id } = await getSuccessBody(
    client.post('/lost-reports', { kind: 'lost', species: 'dog', date: '2026-06-05' }),
  );

  const plans = await explainRequest(client, () => getSuccessBody(client.get(`/lost-reports/${id}/matches`)));

  expect(plans).toContain('INDEX animals_current_traits');
});
