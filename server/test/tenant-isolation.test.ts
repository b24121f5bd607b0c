import { expect, it, vi } from 'vitest';
import { benchmarkCases } from '../bench/cases/index.ts';
import { listRoutes } from '../src/routes.ts';
import { createPopulatedOrganisation } from './support/populated-organisation.ts';
import { listFields, replaceField } from './support/request-fields.ts';
import { createTestServer } from './support/test-server.ts';

vi.setConfig({ testTimeout: 300_000 });

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const routes = listRoutes();
const protectedCases = benchmarkCases.filter(({ operationId }) =>
  routes.some((route) => route.operationId === operationId && route.permission !== 'public'),
);

const listUuids = (content) =>
  (Buffer.isBuffer(content) ? content.toString() : JSON.stringify(content)).match(UUID_PATTERN) ?? [];

const isIdField = ({ path, value }) =>
  /(id|key)s?(\.\d+)?$/i.test(path.join('.')) && typeof value === 'string' && listUuids(value).length > 0;

async function createTwoOrganisations() {
  const server = await createTestServer();
  return {
    own: await createPopulatedOrganisation(server, 1),
    other: await createPopulatedOrganisation(server, 2),
  };
}

function listStoredUuids({ db, orgId }) {
  const tableNames = db.$client
    .prepare(
      `select schema.name from sqlite_schema schema, pragma_table_info(schema.name) info where schema.type = 'table' and info.name = 'org_id'`,
    )
    .pluck()
    .all();
  return new Set(
    tableNames.flatMap((name) =>
      listUuids(db.$client.prepare(`select * from "${name}" where org_id = ?`).all(orgId)),
    ),
  );
}

it('has a valid request for every route', () => {
  const uncoveredRoutes = routes.filter(
    (route) => !benchmarkCases.some(({ operationId }) => operationId === route.operationId),
  );

  expect(uncoveredRoutes.map((route) => route.operationId)).toEqual([]);
});

it("returns 404 when any one id in the path or body is another organisation's", async () => {
  const { own, other } = await createTwoOrganisations();
  const failures = [];

  for (const { operationId, createRequest } of protectedCases) {
    const { params, body } = await createRequest(other.tools);
    const foreignIdFields = listFields({ params, body }).filter(isIdField);
    for (const { path, value } of foreignIdFields) {
      const { status } = await own.measureRequest(
        operationId,
        replaceField(await createRequest(own.tools), path, value),
      );
      if (status !== 404) failures.push(`${operationId} ${path.join('.')}: ${status}`);
    }
  }

  expect(failures).toEqual([]);
});

it("returns none of another organisation's records for that organisation's request", async () => {
  const { own, other } = await createTwoOrganisations();
  const foreignIds = listStoredUuids(other.tools.context);
  const leakingOperations = [];

  for (const { operationId, createRequest } of protectedCases) {
    const request = await createRequest(other.tools);
    if (request.token) continue;
    const { body } = await own.measureRequest(operationId, request);
    if (listUuids(body).some((id) => foreignIds.has(id))) leakingOperations.push(operationId);
  }

  expect(leakingOperations).toEqual([]);
});
