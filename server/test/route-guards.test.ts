import { describe, expect, it } from 'vitest';
import { ROLE_PERMISSIONS } from '../src/modules/users/permissions.ts';
import { ROLES } from '../src/modules/users/users.tables.ts';
import { listRoutes } from '../src/routes.ts';
import { createHttpClient, createTestClient } from './support/test-client.ts';
import { createTestServer, TEST_START_INSTANT } from './support/test-server.ts';

const routes = listRoutes();
const protectedRoutes = routes.filter((route) => route.permission !== 'public');
const writeRoutes = protectedRoutes.filter((route) => route.method !== 'get');

const listOperationIds = (selectedRoutes) => selectedRoutes.map((route) => route.operationId).sort();
const isPermitted = (role, route) =>
  [route.permission].flat().some((permission) => ROLE_PERMISSIONS[role].includes(permission));

/** Calls each route with an empty body and returns the ids of those that return `status`. */
async function listOperationsWithStatus(client, selectedRoutes, status) {
  const matchingRoutes = [];
  for (const route of selectedRoutes) {
    const response = await client.sendRequest(route.method, route.path.replace(/:\w+/g, crypto.randomUUID()));
    if (response.status === status) matchingRoutes.push(route);
  }
  return listOperationIds(matchingRoutes);
}

describe('authentication', () => {
  it('has only these public routes', () => {
    expect(listOperationIds(routes.filter((route) => route.permission === 'public'))).toMatchInlineSnapshot(`
      [
        "createOrganisation",
        "downloadListingPhoto",
        "downloadTrainingVideo",
        "getHealth",
        "redeemAccountLink",
        "requestPasswordReset",
        "signIn",
      ]
    `);
  });

  it('returns 401 without a token on every other route', async () => {
    const anonymous = createHttpClient(await createTestServer());

    expect(await listOperationsWithStatus(anonymous, protectedRoutes, 401)).toEqual(
      listOperationIds(protectedRoutes),
    );
  });
});

describe('roles', () => {
  it.each(ROLES.filter((role) => role !== 'admin'))(
    'returns 403 on every route that a %s may not use',
    async (role) => {
      const forbiddenRoutes = protectedRoutes.filter((route) => !isPermitted(role, route));

      const refusedOperations = await listOperationsWithStatus(
        await createTestClient({ role }),
        forbiddenRoutes,
        403,
      );

      expect(refusedOperations).toEqual(listOperationIds(forbiddenRoutes));
    },
  );

  it('lets a volunteer use only these write routes', () => {
    expect(listOperationIds(writeRoutes.filter((route) => isPermitted('volunteer', route))))
      .toMatchInlineSnapshot(`
        [
          "changePassword",
          "claimTask",
          "forwardSignature",
          "markAllNotificationsRead",
          "markNotificationRead",
          "setVideoWatched",
          "signOut",
          "signOutEverywhere",
          "unclaimTask",
          "updateProfile",
          "updateTask",
        ]
      `);
  });
});

describe('a past-due subscription', () => {
  const restrictedRoutes = writeRoutes.filter((route) => !route.isAllowedWhenReadOnly);

  async function createPastDueClient(days) {
    const client = await createTestClient();
    client.server.billing.setStatus(client.orgId, {
      planStatus: 'past_due',
      pastDueSince: TEST_START_INSTANT,
    });
    client.server.clock.advance({ days });
    return client;
  }

  it('refuses no write route on day 13', async () => {
    expect(await listOperationsWithStatus(await createPastDueClient(13), restrictedRoutes, 402)).toEqual([]);
  });

  it('refuses every restricted write route on day 14', async () => {
    expect(await listOperationsWithStatus(await createPastDueClient(14), restrictedRoutes, 402)).toEqual(
      listOperationIds(restrictedRoutes),
    );
  });

  it('exempts only these write routes', () => {
    expect(listOperationIds(writeRoutes.filter((route) => route.isAllowedWhenReadOnly)))
      .toMatchInlineSnapshot(`
        [
          "cancelSubscription",
          "changePassword",
          "markAllNotificationsRead",
          "markNotificationRead",
          "setUserPassword",
          "setVideoWatched",
          "signOut",
          "signOutEverywhere",
          "startPlan",
          "updateUser",
        ]
      `);
  });
});
