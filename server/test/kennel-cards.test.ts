import { expect, it } from 'vitest';
import { getRecord } from '../src/db/records.ts';
import { animals } from '../src/modules/animals/animals.tables.ts';
import { getKennelCardContent } from '../src/modules/kennel-cards/kennel-card-content.ts';
import { renderKennelCardsPdf } from '../src/modules/kennel-cards/kennel-cards-pdf.ts';
import { createAnimal } from './support/animals.ts';
import { uploadPhoto } from './support/files.ts';
import { createKennel } from './support/kennels.ts';
import { getPdfText } from './support/pdf.ts';
import { createTestClient } from './support/test-client.ts';

it('prints the key facts and warnings, and nothing private', async () => {
  const client = await createTestClient();
  const { id } = await createAnimal(client, {
    name: 'Ольга',
    kennelId: (await createKennel(client, { code: 'D3' })).id,
    photoKeys: [(await uploadPhoto(client)).key],
    estimatedBirthDate: '2024-03-01',
    warnings: ['Escape risk'],
    staffNotes: 'Owner in hospital',
  });
  await client.post(`/animals/${id}/holds`, { kind: 'court', reason: 'Cruelty case' });

  const text = await getPdfText(client, `/animals/${id}/kennel-card`);

  for (const expectedText of ['Ольга', 'A-0001', 'On hold · D3', 'About 2 years', 'Escape risk'])
    expect(text).toContain(expectedText);
  expect(text).not.toMatch(/hospital|court|cruelty/i);
});

it.each([
  ['2026-06-10', 'Newborn'],
  ['2026-05-27', 'About 14 days'],
])('prints the age for the birth date %s as "%s"', async (estimatedBirthDate, expectedAge) => {
  const client = await createTestClient();
  const { id } = await createAnimal(client, { estimatedBirthDate });

  expect(await getPdfText(client, `/animals/${id}/kennel-card`)).toContain(expectedAge);
});

it("encodes the animal's URL in the QR code", async () => {
  const client = await createTestClient();
  const context = client.getContext();
  const { id } = await createAnimal(client);

  expect(getKennelCardContent(context, getRecord(context, animals, id)).url).toBe(
    `https://shelter.example/animals/${id}`,
  );
});

it("prints one ward's cards in kennel order", async () => {
  const client = await createTestClient();
  for (const [name, code, ward] of [
    ['Rook', 'D10', 'Dogs'],
    ['Juno', 'D2', 'Dogs'],
    ['Marble', 'C1', 'Cats'],
  ]) {
    await createAnimal(client, { name, kennelId: (await createKennel(client, { code, ward })).id });
  }

  const text = await getPdfText(client, '/kennel-cards?ward=Dogs');

  expect(text.match(/Rook|Juno|Marble/g)).toEqual(['Juno', 'Rook']);
});

it('refuses a ward without animals', async () => {
  const client = await createTestClient();

  expect(await client.get('/kennel-cards', { ward: 'Dogs' })).toMatchObject({
    status: 422,
    body: { code: 'ward_empty' },
  });
});

it('serves another request while a batch is rendering', async () => {
  const client = await createTestClient();
  const context = client.getContext();
  const animal = getRecord(context, animals, (await createAnimal(client)).id);
  const batch = renderKennelCardsPdf(
    context,
    'Cards',
    Array.from({ length: 60 }, () => animal),
  );

  const firstResult = await Promise.race([batch, client.get('/health')]);
  await batch;

  expect(firstResult).toMatchObject({ status: 200 });
});
