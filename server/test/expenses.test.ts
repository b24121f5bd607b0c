import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../src/db/connection.ts';
import { insertRecord } from '../src/db/records.ts';
import { RECENT_EXPENSE_COUNT } from '../src/modules/expenses/expense-search.ts';
import { expenses } from '../src/modules/expenses/expenses.tables.ts';
import { procedures, vetOffices, vetVisits } from '../src/modules/medical/medical.tables.ts';
import { createExpense } from './support/accounting.ts';
import { createAnimal } from './support/animals.ts';
import { createColleague, createTestClient, getSuccessBody } from './support/test-client.ts';

/** The animal's costs are a 12.00 expense, a 60.00 visit and a 150.00 procedure at that visit. */
async function createAnimalWithCosts() {
  const client = await createTestClient();
  const context = client.getContext();
  const { id: animalId } = await createAnimal(client);
  const office = insertRecord(context, vetOffices, { name: 'Creek Vets', sortKey: 'creek vets' });
  const visit = {
    animalId,
    vetOfficeId: office.id,
    startsAt: '2026-06-08T14:00:00.000Z',
    date: '2026-06-08',
    reason: 'Limping',
    costCents: 6000,
  };
  const { id: vetVisitId } = insertRecord(context, vetVisits, { ...visit, status: 'completed' });
  const procedure = {
    animalId,
    vetVisitId,
    kind: 'procedure' as const,
    name: 'X-ray',
    date: '2026-06-09',
    costCents: 15_000,
  };
  insertRecord(context, procedures, procedure);
  insertRecord(context, procedures, { ...procedure, archivedAt: visit.startsAt });
  insertRecord(context, vetVisits, { ...visit, status: 'cancelled' });
  const expense = await createExpense(client, { animalId, description: 'Renal diet' });
  await createExpense(client, { date: '2026-06-01', description: 'Kibble' });
  return { client, animalId, expense };
}

describe('GET /animals/:id/expense-totals', () => {
  it('counts each expense, completed visit and procedure once', async () => {
    const { client, animalId } = await createAnimalWithCosts();

    const response = await client.get(`/animals/${animalId}/expense-totals`);

    expect(response.body).toEqual({
      totalCents: 22_200,
      categories: [
        { category: 'veterinary', amountCents: 21_000 },
        { category: 'food', amountCents: 1200 },
      ],
    });
  });

  it('omits a voided expense, which stays in the list', async () => {
    const { client, animalId, expense } = await createAnimalWithCosts();

    await client.post(`/expenses/${expense.id}/void`, { reason: 'Duplicate' });

    expect((await client.get(`/animals/${animalId}/expense-totals`)).body.totalCents).toBe(21_000);
    expect((await client.get('/expenses', { animalId })).body.items[0].voidReason).toBe('Duplicate');
  });

  it('omits an expense that was changed to a general one', async () => {
    const { client, animalId, expense } = await createAnimalWithCosts();

    await client.patch(`/expenses/${expense.id}`, { animalId: null, updatedAt: expense.updatedAt });

    expect((await client.get(`/animals/${animalId}/expense-totals`)).body.totalCents).toBe(21_000);
  });
});

describe('GET /expenses', () => {
  it('pages through all three sources, newest first', async () => {
    const { client, animalId } = await createAnimalWithCosts();
    const firstPage = await client.get('/expenses', { limit: 2 });

    const secondPage = await client.get('/expenses', { limit: 2, cursor: firstPage.body.nextCursor });

    expect(firstPage.body.items).toMatchObject([
      { description: 'Renal diet', animal: { id: animalId } },
      { description: 'X-ray' },
    ]);
    expect(secondPage.body).toMatchObject({
      items: [
        { description: 'Limping', vendor: 'Creek Vets' },
        { description: 'Kibble', animal: null },
      ],
      nextCursor: null,
    });
  });

  it('filters all three sources by period', async () => {
    const { client } = await createAnimalWithCosts();

    const response = await client.get('/expenses', { startDate: '2026-06-08', endDate: '2026-06-09' });

    expect(response.body.items).toMatchObject([{ description: 'X-ray' }, { description: 'Limping' }]);
  });

  it('shows a bookkeeper medical costs without medical details', async () => {
    const { client } = await createAnimalWithCosts();

    const response = await createColleague(client, 'bookkeeper').get('/expenses', { category: 'veterinary' });

    expect(response.body.items).toMatchObject([
      { description: 'Procedure', amountCents: 15_000 },
      { description: 'Vet visit', amountCents: 6000 },
    ]);
  });
});

describe('expense search', () => {
  async function createSearchableCosts() {
    const client = await createTestClient();
    const { id: animalId } = await createAnimal(client);
    const office = await getSuccessBody(client.post('/vet-offices', { name: 'Creek Vets' }));
    const visit = { animalId, vetOfficeId: office.id, startsAt: '2026-06-08T14:00:00.000Z' };
    await getSuccessBody(client.post('/vet-visits', { ...visit, reason: 'Limping', costCents: 6000 }));
    const procedure = { kind: 'surgery', name: 'Dental', date: '2026-06-09', costCents: 15_000 };
    await getSuccessBody(client.post(`/animals/${animalId}/procedures`, procedure));
    const expense = await createExpense(client, { description: 'Kibble', vendor: 'Núñez & O’Hara' });
    return { client, expense };
  }

  it.each([
    ['k', 'Kibble'],
    ['nunez ohara', 'Kibble'],
    ['creek', 'Limping'],
    ['limp', 'Limping'],
    ['dental', 'Dental'],
  ])('finds "%s" in the cost described as %s', async (search, description) => {
    const { client } = await createSearchableCosts();

    expect((await client.get('/expenses', { search })).body.items).toMatchObject([{ description }]);
  });

  it.each([
    ['creek', 1],
    ['limping', 0],
    ['dental', 0],
  ])('matches no medical details for a bookkeeper: "%s" finds %i', async (search, expectedCount) => {
    const { client } = await createSearchableCosts();

    const response = await createColleague(client, 'bookkeeper').get('/expenses', { search });

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it('pages through recent and older matches in date order', async () => {
    const { client } = await createSearchableCosts();
    const context = client.getContext();
    runInTransaction(context.db, () => {
      for (let index = 0; index < RECENT_EXPENSE_COUNT; index++)
        insertRecord(context, expenses, { date: '2026-06-10', category: 'other', amountCents: 100 });
    });
    for (const date of ['2026-06-10', '2026-06-10', '2026-06-10', '2026-06-09', '2020-01-01'])
      await createExpense(client, { date, vendor: 'Creek Utilities' });
    const firstPage = await client.get('/expenses', { search: 'creek', limit: 2 });

    const response = await client.get('/expenses', { search: 'creek', cursor: firstPage.body.nextCursor });

    expect(response.body.items).toMatchObject(
      ['2026-06-10', '2026-06-09', '2026-06-08', '2020-01-01'].map((date) => ({ date })),
    );
  });

  it('finds an expense by its corrected vendor', async () => {
    const { client, expense } = await createSearchableCosts();

    await client.patch(`/expenses/${expense.id}`, { vendor: 'Feed Store', updatedAt: expense.updatedAt });

    expect((await client.get('/expenses', { search: 'store' })).body.items).toMatchObject([
      { id: expense.id },
    ]);
  });
});

it('includes visit and procedure costs in the accounting overview', async () => {
  const { client } = await createAnimalWithCosts();

  const response = await client.get('/accounting/overview', {
    startDate: '2026-06-01',
    endDate: '2026-06-10',
  });

  expect(response.body.expenseCents).toBe(23_400);
});

it('refuses an expense dated in the future', async () => {
  const client = await createTestClient();

  const response = await client.post('/expenses', { category: 'food', amountCents: 100, date: '2026-06-11' });

  expect(response).toMatchObject({ status: 422, body: { fieldErrors: { date: expect.any(String) } } });
});
