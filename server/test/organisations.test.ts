import { expect, it } from 'vitest';
import { createTestClient } from './support/test-client.ts';

async function updateOrganisation(client, changes) {
  const { updatedAt } = (await client.get('/orgs/current')).body;
  return client.patch('/orgs/current', { updatedAt, ...changes });
}

it.each([0, 7.25, 8.875, 9.001])('stores a tax rate of %d percent', async (taxRatePercent) => {
  const response = await updateOrganisation(await createTestClient(), { taxRatePercent });

  expect(response.body.taxRatePercent).toBe(taxRatePercent);
});

it.each([-1, 8.8755, 101])('refuses a tax rate of %d percent', async (taxRatePercent) => {
  const response = await updateOrganisation(await createTestClient(), { taxRatePercent });

  expect(response).toMatchObject({
    status: 422,
    body: { fieldErrors: { taxRatePercent: expect.any(String) } },
  });
});

it('ignores a plan status in the body', async () => {
  const client = await createTestClient();

  await updateOrganisation(client, { planStatus: 'active' });

  expect(client.getContext().organisation.planStatus).toBe('trialing');
});

it('returns 409 for a stale update', async () => {
  const response = await updateOrganisation(await createTestClient(), {
    name: 'Oak',
    updatedAt: '2026-01-01T00:00:00Z',
  });

  expect(response.status).toBe(409);
});
