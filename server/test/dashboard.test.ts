import { describe, expect, it } from 'vitest';
import { notifyUsers } from '../src/modules/notifications/notify-users.ts';
import { createAdoptableAnimal, createAnimal } from './support/animals.ts';
import { createKennel } from './support/kennels.ts';
import { updateOrganisation } from './support/organisations.ts';
import { adoptAnimal, fosterAnimal, startOutcome } from './support/outcomes.ts';
import { createPerson } from './support/people.ts';
import { completeTask, createTask } from './support/tasks.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

function getDashboard(client: TestClient) {
  return getSuccessBody(client.get('/dashboard'));
}

describe('GET /dashboard', () => {
  it('counts current animals and occupied kennels', async () => {
    const client = await createTestClient();
    const { id: kennelId } = await createKennel(client, { code: 'C1', capacity: 2 });
    await createKennel(client, { code: 'C2' });
    await createAnimal(client, { kennelId });
    await createAdoptableAnimal(client, { kennelId });

    expect(await getDashboard(client)).toMatchObject({
      animals: { currentCount: 2, adoptableCount: 1 },
      kennels: { kennelCount: 2, occupiedCount: 1 },
      rounds: { animalCount: 2, doneCount: 0 },
    });
  });

  it('counts foster homes in an organisation without kennels', async () => {
    const client = await createTestClient();
    const { id: personId } = await createPerson(client);
    for (const name of ['Ink', 'Ash'])
      await fosterAnimal(client, (await createAnimal(client, { name })).id, { personId });

    expect(await getDashboard(client)).toMatchObject({ animals: { fosteredCount: 2 }, fosterHomeCount: 1 });
  });

  it("counts everyone's open tasks that are overdue or due today for an admin", async () => {
    const admin = await createTestClient();
    await createTask(admin, { role: 'vet' });
    await createTask(admin, { role: 'staff', dueAt: '2026-06-09T12:00:00Z' });
    await createTask(admin, { dueAt: '2026-06-11T12:00:00Z' });
    await completeTask(admin, await createTask(admin));

    expect((await getDashboard(admin)).tasks.dueCount).toBe(2);
  });

  it("lists the user's own tasks that are overdue or due today", async () => {
    const staff = await createTestClient({ role: 'staff' });
    await createTask(staff, { title: 'Today', role: 'staff' });
    await createTask(staff, { title: 'Overdue', role: 'staff', dueAt: '2026-06-09T12:00:00Z' });
    await createTask(staff, { title: 'Later', role: 'staff', dueAt: '2026-06-11T12:00:00Z' });
    await createTask(staff, { title: 'Other role', role: 'vet' });

    expect((await getDashboard(staff)).tasks).toMatchObject({
      dueCount: 2,
      items: [{ title: 'Overdue' }, { title: 'Today' }],
    });
  });

  it("lists today's events and unread alerts", async () => {
    const client = await createTestClient();
    await getSuccessBody(
      client.post('/events', {
        title: 'Open day',
        startsAt: '2026-06-10T18:00:00Z',
        endsAt: '2026-06-10T20:00:00Z',
      }),
    );
    const item = await getSuccessBody(
      client.post('/inventory-items', { name: 'Gauze', unit: 'roll', quantity: 6, reorderAt: 5 }),
    );
    await getSuccessBody(
      client.post(`/inventory-items/${item.id}/adjustments`, { quantityChange: -2, reason: 'Used' }),
    );

    expect(await getDashboard(client)).toMatchObject({
      agenda: [{ title: 'Open day' }],
      alerts: [{ kind: 'low_stock' }],
      unreadCount: 1,
    });
  });

  it('omits from the alerts an event reminder, which the agenda covers', async () => {
    const client = await createTestClient();
    const context = client.getContext();

    notifyUsers(context, [context.user], {
      kind: 'event_reminder',
      title: 'Event reminder',
      body: 'Open day',
      link: null,
      readPermission: 'calendar:read',
    });

    expect(await getDashboard(client)).toMatchObject({ alerts: [], unreadCount: 1 });
  });

  it("omits the sections outside a bookkeeper's permissions", async () => {
    const dashboard = await getDashboard(await createTestClient({ role: 'bookkeeper' }));

    expect(Object.keys(dashboard)).toEqual([
      'animals',
      'tasks',
      'agenda',
      'alerts',
      'unreadCount',
      'figures',
    ]);
    expect(dashboard.figures).toEqual({ unpaidInvoiceCount: 0 });
  });

  it('marks set-up items as done', async () => {
    const client = await createTestClient();
    await updateOrganisation(client, { strayHoldDays: 0 });
    await createAnimal(client);

    expect((await getDashboard(client)).setup).toEqual([
      { name: 'details', isDone: false },
      { name: 'kennels', isDone: false },
      { name: 'strayHold', isDone: true },
      { name: 'team', isDone: false },
      { name: 'firstIntake', isDone: true },
    ]);
  });

  it('completes the set-up of an organisation without kennels', async () => {
    const client = await createTestClient();
    await updateOrganisation(client, { address: '1 Main Street', strayHoldDays: 0 });
    createColleague(client, 'staff');
    await createAnimal(client);

    expect((await getDashboard(client)).setup).toEqual([]);
  });

  it('has no set-up items once the checklist is dismissed', async () => {
    const client = await createTestClient();

    await updateOrganisation(client, { isSetupDismissed: true });

    expect((await getDashboard(client)).setup).toEqual([]);
  });
});

describe('GET /dashboard/module-figures', () => {
  it('counts the records of each module', async () => {
    const client = await createTestClient();
    await adoptAnimal(client, (await createAnimal(client)).id, { feeCents: 8500 });
    await startOutcome(client, (await createAdoptableAnimal(client)).id);

    expect((await client.get('/dashboard/module-figures')).body).toMatchObject({
      personCount: 2,
      pendingOutcomeCount: 1,
      unpaidInvoiceCount: 1,
      remainingRoundsCount: 1,
      liveReleasePercent: 100,
      activeUserCount: 1,
    });
  });

  it('gives a volunteer only the figures of the modules that the role may open', async () => {
    const volunteer = await createTestClient({ role: 'volunteer' });

    expect((await volunteer.get('/dashboard/module-figures')).body).toEqual({
      remainingRoundsCount: 0,
      todayEventCount: 0,
      sharedFileCount: 0,
    });
  });
});
