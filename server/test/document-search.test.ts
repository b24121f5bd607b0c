import { describe, expect, it } from 'vitest';
import { createDonation, createInvoice } from './support/accounting.ts';
import { createPerson } from './support/people.ts';
import { createTestClient, getSuccessBody } from './support/test-client.ts';

// One letter is too short for the trigram index, so these searches read the document's copy of the person's terms.
describe.each([
  { path: '/invoices', createDocument: createInvoice, requiredFields: {} },
  {
    path: '/donations',
    createDocument: createDonation,
    requiredFields: { amountCents: 100, method: 'cash' },
  },
])('a one-letter search of $path', ({ path, createDocument, requiredFields }) => {
  async function createDocumentOfZoe() {
    const client = await createTestClient();
    const person = await createPerson(client, { name: 'Zoe Bishop' });
    const document = await createDocument(client, { personId: person.id });
    const searchDocuments = async (search) => (await getSuccessBody(client.get(path, { search }))).items;
    return { client, person, document, searchDocuments };
  }

  it("matches the person's name", async () => {
    const { document, searchDocuments } = await createDocumentOfZoe();

    expect(await searchDocuments('z')).toMatchObject([{ id: document.id }]);
    expect(await searchDocuments('q')).toEqual([]);
  });

  it("follows a change of the person's name", async () => {
    const { client, person, document, searchDocuments } = await createDocumentOfZoe();
    const { updatedAt } = await getSuccessBody(client.get(`/people/${person.id}`));

    await getSuccessBody(client.patch(`/people/${person.id}`, { name: 'Quinn Bishop', updatedAt }));

    expect(await searchDocuments('q')).toMatchObject([{ id: document.id }]);
    expect(await searchDocuments('z')).toEqual([]);
  });

  it('follows a change of person', async () => {
    const { client, document, searchDocuments } = await createDocumentOfZoe();
    const { id: personId } = await createPerson(client, { name: 'Quinn Rivera' });

    await getSuccessBody(
      client.patch(`${path}/${document.id}`, { ...requiredFields, personId, updatedAt: document.updatedAt }),
    );

    expect(await searchDocuments('q')).toMatchObject([{ id: document.id }]);
    expect(await searchDocuments('z')).toEqual([]);
  });
});
