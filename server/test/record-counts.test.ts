import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { getRecordCount, getStatusCount } from '../src/db/record-counts.ts';
import { COUNTED_TABLE_NAMES } from '../src/db/record-counts.tables.ts';
import { people } from '../src/modules/people/people.tables.ts';
import { tasks } from '../src/modules/tasks/tasks.tables.ts';
import { createInvoice, postPayment } from './support/accounting.ts';
import { createAdoptableAnimal, createAnimal } from './support/animals.ts';
import { ADOPTED_ROW, createStayCsv, importFile, RETURNED_ROW } from './support/imports.ts';
import { createPerson } from './support/people.ts';
import { completeTask, createTask } from './support/tasks.ts';
import { createTestClient } from './support/test-client.ts';

describe('getRecordCount', () => {
  it.each(COUNTED_TABLE_NAMES)("equals count(*) of the organisation's %s", async (tableName) => {
    const client = await createTestClient();
    for (const writer of [client, await createTestClient({ server: client.server })]) {
      await createAnimal(writer);
      await createPerson(writer);
      await importFile(writer, createStayCsv(ADOPTED_ROW, RETURNED_ROW));
    }
    const context = client.getContext();

    const countQuery = context.db.$client.prepare(
      `select count(*) rowCount from ${tableName} where org_id = ?`,
    );

    expect(countQuery.get(context.orgId)).toEqual({ rowCount: getRecordCount(context, tableName) });
  });

  it('decreases when a row is deleted', async () => {
    const client = await createTestClient();
    const { id } = await createPerson(client);
    await createPerson(client);

    client.server.db.delete(people).where(eq(people.id, id)).run();

    expect(getRecordCount(client.getContext(), 'people')).toBe(1);
  });
});

describe('getStatusCount', () => {
  it("counts the organisation's animals under their current status", async () => {
    const client = await createTestClient();
    await createAnimal(client);
    await createAdoptableAnimal(client);
    await createAnimal(await createTestClient({ server: client.server }));

    expect(getStatusCount(client.getContext(), 'animals', ['in_care'])).toBe(1);
    expect(getStatusCount(client.getContext(), 'animals', ['in_care', 'adoptable', 'fostered'])).toBe(2);
  });

  it('moves an invoice from draft through sent to paid', async () => {
    const client = await createTestClient();
    const { id, totalCents } = await createInvoice(client);
    await postPayment(client, id, 1);

    await postPayment(client, id, totalCents - 1);

    expect(getStatusCount(client.getContext(), 'invoices', ['draft', 'sent'])).toBe(0);
    expect(getStatusCount(client.getContext(), 'invoices', ['paid'])).toBe(1);
  });

  it('leaves out completed and deleted tasks', async () => {
    const client = await createTestClient();
    await createTask(client);
    await completeTask(client, await createTask(client));
    const { id } = await createTask(client);

    client.server.db.delete(tasks).where(eq(tasks.id, id)).run();

    expect(getStatusCount(client.getContext(), 'tasks', ['open'])).toBe(1);
  });
});
