import { expect, it, vi } from 'vitest';
import { benchmarkCases } from '../bench/cases/index.ts';
import { listRoutes } from '../src/routes.ts';
import { createPopulatedOrganisation } from './support/populated-organisation.ts';
import { createTestServer } from './support/test-server.ts';

vi.setConfig({ testTimeout: 300_000 });

/** Previews, and changes to the user's own session, inbox or training progress. */
const EXEMPT_OPERATIONS = [
  'markAllNotificationsRead',
  'markNotificationRead',
  'previewContractTemplate',
  'previewInvoiceTotals',
  'setVideoWatched',
  'signOut',
  'signOutEverywhere',
];

/** Returns one valid request for each protected route with one of `methods`. */
function listCases(...methods: string[]) {
  return listRoutes()
    .filter((route) => methods.includes(route.method) && route.permission !== 'public')
    .flatMap((route) => benchmarkCases.find(({ operationId }) => operationId === route.operationId) ?? []);
}

it('refuses a stale `updatedAt` on every PATCH route', async () => {
  const client = await createPopulatedOrganisation(await createTestServer(), 1);
  const failures = [];

  for (const { operationId, createRequest } of listCases('patch')) {
    const request = await createRequest(client.tools);
    const body = { ...request.body, updatedAt: '2000-01-01T00:00:00.000Z' };
    const { status } = await client.measureRequest(operationId, { ...request, body });
    if (status !== 409) failures.push(`${operationId}: ${status}`);
  }

  expect(failures).toEqual([]);
});

it('adds an audit entry on every write route that changes a record', async () => {
  const server = await createTestServer();
  const client = await createPopulatedOrganisation(server, 1);
  const countQuery = server.db.$client.prepare<[], { changeCount: number; auditCount: number }>(
    'select total_changes() as changeCount, count(*) as auditCount from audit_entries',
  );
  const unauditedOperations = [];

  for (const { operationId, createRequest, waitForCompletion } of listCases(
    'post',
    'put',
    'patch',
    'delete',
  )) {
    const request = await createRequest(client.tools);
    const previous = countQuery.get();
    const { body } = await client.measureSuccess(operationId, request);
    await waitForCompletion?.(client.tools, body);
    const { changeCount, auditCount } = countQuery.get();
    if (changeCount > previous.changeCount && auditCount === previous.auditCount)
      unauditedOperations.push(operationId);
  }

  expect(unauditedOperations.filter((id) => !EXEMPT_OPERATIONS.includes(id))).toEqual([]);
});
