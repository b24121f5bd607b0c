import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import supertest from 'supertest';
import { runInTransaction } from '../../src/db/connection.ts';
import { authenticateToken, createSession } from '../../src/modules/sessions/sessions.service.ts';
import { createOrganisation } from '../../src/modules/signup/signup.service.ts';
import { hashPassword } from '../../src/modules/users/passwords.ts';
import { createUser } from '../../src/modules/users/users.service.ts';
import type { Role, User } from '../../src/modules/users/users.tables.ts';
import { createTestServer, type TestServer } from './test-server.ts';

export const TEST_PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(TEST_PASSWORD);

/** Returns request methods for paths below /api. Without `token`, requests are anonymous. */
export function createHttpClient(server: TestServer, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const sendRequest = (method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string, body?: object) =>
    supertest(server.httpServer)[method](`/api${path}`).set(headers).send(body);
  return {
    sendRequest,
    get: (path: string, query: object = {}) => sendRequest('get', path).query(query),
    post: (path: string, body?: object) => sendRequest('post', path, body),
    put: (path: string, body?: object) => sendRequest('put', path, body),
    patch: (path: string, body?: object) => sendRequest('patch', path, body),
    delete: (path: string, body?: object) => sendRequest('delete', path, body),
  };
}

function signInUser(server: TestServer, user: User) {
  const { token } = createSession(server, user);
  return {
    ...createHttpClient(server, token),
    server,
    user,
    token,
    orgId: user.orgId,
    /** Returns this user's context, for calling a service or a job directly. */
    getContext: () => authenticateToken(server, token),
  };
}

export type TestClient = ReturnType<typeof signInUser>;

/** Adds a user with `role` to the organisation of `client` and signs that user in. */
export function createColleague(client: TestClient, role: Role): TestClient {
  const input = { role, name: `Test ${role}`, email: `${randomUUID()}@test.example` };
  return signInUser(client.server, createUser(client.getContext(), input, passwordHash));
}

interface TestClientOptions {
  role?: Role;
  timezone?: string;
  /** Pass another client's server to create a second organisation in the same database. */
  server?: TestServer;
}

/** Creates an organisation and signs in a user with `role`. */
export async function createTestClient({
  role = 'admin',
  timezone = 'America/New_York',
  server,
}: TestClientOptions = {}) {
  const testServer = server ?? (await createTestServer());
  const input = {
    organisationName: 'Test Shelter',
    name: 'Test admin',
    email: `${randomUUID()}@test.example`,
    timezone,
  };
  const { user } = runInTransaction(testServer.db, () => createOrganisation(testServer, input, passwordHash));
  const admin = signInUser(testServer, user);
  return role === 'admin' ? admin : createColleague(admin, role);
}

/** Signs in an admin on a server that logs nothing, for a test that causes an error on purpose. */
export async function createClientWithoutLogging(overrides?: Parameters<typeof createTestServer>[0]) {
  const server = await createTestServer({ logger: pino({ enabled: false }), ...overrides });
  return createTestClient({ server });
}

/** Returns the body of a successful response. Throws with the error body otherwise, so a failed set-up is visible. */
export async function getSuccessBody(request: supertest.Test) {
  const response = await request;
  if (!response.ok)
    throw new Error(`${request.method} ${request.url} returned ${response.status}: ${response.text}`);
  return response.body;
}
