import { randomUUID } from 'node:crypto';
import axios, { isAxiosError } from 'axios';

export const TEST_PASSWORD = 'correct horse battery';

/** Returns request methods for the test server's API. Each resolves to the response body or throws with it. */
export function createApiClient(token?: string) {
  async function sendRequest(method: string, url: string, options: { data?: unknown; params?: object }) {
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      return (
        await axios.request({
          ...options,
          method,
          url,
          headers,
          baseURL: `${process.env.TEST_SERVER_URL}/api`,
        })
      ).data;
    } catch (error) {
      throw new Error(
        `${method} ${url} failed: ${isAxiosError(error) && error.response ? JSON.stringify(error.response.data) : error}`,
      );
    }
  }
  return {
    get: (url: string, params?: object) => sendRequest('GET', url, { params }),
    post: (url: string, data: unknown = {}) => sendRequest('POST', url, { data }),
    put: (url: string, data: unknown = {}) => sendRequest('PUT', url, { data }),
    patch: (url: string, data: unknown) => sendRequest('PATCH', url, { data }),
    delete: (url: string) => sendRequest('DELETE', url, {}),
  };
}

async function requestSession(path: string, body: object) {
  const { token, ...session } = await createApiClient().post(path, body);
  return { ...createApiClient(token), token, session };
}

export type TestAccount = Awaited<ReturnType<typeof requestSession>>;

export function signInAccount(email: string, password = TEST_PASSWORD): Promise<TestAccount> {
  return requestSession('/auth/login', { email, password });
}

/** Returns a timezone in which it is now between 10:00 and 11:00, so no test crosses midnight or the start of a round. */
function getMidMorningTimezone(): string {
  const hoursWestOfUtc = ((new Date().getUTCHours() + 2) % 24) - 12;
  return `Etc/GMT${hoursWestOfUtc < 0 ? '' : '+'}${hoursWestOfUtc}`;
}

/** Creates an empty organisation and returns its admin's account. */
export function createOrganisation(fields: object = {}): Promise<TestAccount> {
  return requestSession('/orgs', {
    organisationName: 'Test Shelter',
    name: 'Alex Admin',
    email: `${randomUUID()}@test.example`,
    password: TEST_PASSWORD,
    timezone: getMidMorningTimezone(),
    ...fields,
  });
}

export async function createColleague(admin: TestAccount, role: string): Promise<TestAccount> {
  const email = `${randomUUID()}@test.example`;
  await admin.post('/users', { email, role, name: `Test ${role}`, initialPassword: TEST_PASSWORD });
  return signInAccount(email);
}

/** Creates an empty organisation and returns the account of a user with `role` in it. */
export async function createAccount(role: string): Promise<TestAccount> {
  return createColleague(await createOrganisation(), role);
}
