import { describe, expect, it } from 'vitest';
import { createInvoicedBilling, setPlanStatus } from '../src/integrations/billing.ts';
import { getOrganisation } from '../src/modules/organisations/organisations.service.ts';
import { createColleague, createTestClient } from './support/test-client.ts';
import { TEST_START_INSTANT } from './support/test-server.ts';

describe('subscription', () => {
  it.each([
    { days: 0, expected: { graceDaysLeft: 14, isReadOnly: false } },
    { days: 13, expected: { graceDaysLeft: 1, isReadOnly: false } },
    { days: 14, expected: { graceDaysLeft: 0, isReadOnly: true } },
  ])('reports $expected on day $days past due', async ({ days, expected }) => {
    const client = await createTestClient();
    client.server.billing.setStatus(client.orgId, {
      planStatus: 'past_due',
      pastDueSince: TEST_START_INSTANT,
    });

    client.server.clock.advance({ days });

    expect((await client.get('/auth/session')).body.subscription).toMatchObject(expected);
  });

  it('refuses writes after cancellation', async () => {
    const client = await createTestClient();

    await client.delete('/subscription');

    expect(await client.post('/people', { name: 'Sam' })).toMatchObject({
      status: 402,
      body: { code: 'subscription_read_only' },
    });
  });

  it('accepts writes again once a plan is started', async () => {
    const client = await createTestClient();
    await client.delete('/subscription');

    await client.put('/subscription', { plan: 'yearly' });

    expect((await client.post('/people', { name: 'Sam' })).status).toBe(201);
  });

  it.each([
    { changes: { isActive: false }, status: 200 },
    { changes: { role: 'vet' }, status: 402 },
    { changes: { isActive: false, role: 'vet' }, status: 402 },
  ])('answers $status to the user change $changes while read-only', async ({ changes, status }) => {
    const admin = await createTestClient();
    const { id, updatedAt } = createColleague(admin, 'staff').user;
    await admin.delete('/subscription');

    const response = await admin.patch(`/users/${id}`, { ...changes, updatedAt });

    expect(response.status).toBe(status);
  });
});

describe('invoiced billing', () => {
  it('keeps the first past-due time when the operator repeats the status', async () => {
    const { server, orgId } = await createTestClient();
    setPlanStatus(server.db, orgId, 'past_due', '2026-06-01T00:00:00.000Z');

    setPlanStatus(server.db, orgId, 'past_due', '2026-06-09T00:00:00.000Z');

    expect(getOrganisation(server, orgId).pastDueSince).toBe('2026-06-01T00:00:00.000Z');
  });

  it('stays past due when the organisation cancels and starts a plan', async () => {
    const { server, orgId } = await createTestClient();
    const billing = createInvoicedBilling(server.db);
    setPlanStatus(server.db, orgId, 'past_due', TEST_START_INSTANT);
    billing.cancel(getOrganisation(server, orgId));

    const status = billing.startPlan(getOrganisation(server, orgId), 'monthly');

    expect(status.planStatus).toBe('past_due');
  });
});
