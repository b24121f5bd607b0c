import { describe, expect, it, vi } from 'vitest';
import { hashSha256 } from '../src/lib/tokens.ts';
import { setTaxRate } from './support/accounting.ts';
import { createAdoptableAnimal, getAnimal } from './support/animals.ts';
import { listStoredKeys } from './support/files.ts';
import { createKennel } from './support/kennels.ts';
import { deliverMessages } from './support/messages.ts';
import { getOutcome, sendSignature, startOutcome } from './support/outcomes.ts';
import { getPdfText } from './support/pdf.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

async function startAdoption(client: TestClient, fields: object = {}) {
  const kennel = await createKennel(client, { code: 'C2' });
  const animal = await createAdoptableAnimal(client, { kennelId: kennel.id });
  const person = await createPerson(client, { email: 'sam@test.example' });
  const outcome = await startOutcome(client, animal.id, { personId: person.id, ...fields });
  return { animal, person, outcome, contractId: outcome.contract.id };
}

describe('POST /contracts/:id/signature', () => {
  it('adopts the animal, frees its kennel and files the PDF', async () => {
    const client = await createTestClient();
    const { animal, outcome, contractId } = await startAdoption(client);

    const { pdfKey } = await getSuccessBody(sendSignature(client, contractId));

    expect(await getAnimal(client, animal.id)).toMatchObject({ status: 'adopted', kennelId: null });
    expect((await client.get('/files', { animalId: animal.id })).body.items).toMatchObject([
      { key: pdfKey, name: 'Adoption agreement - Biscuit.pdf' },
    ]);
    expect(await getOutcome(client, outcome.id)).toMatchObject({
      status: 'completed',
      vacatedKennel: { code: 'C2', needsCleaning: true },
      checkInDayOffsets: [3, 21, 90],
    });
  });

  it.each([
    ['no strokes', { strokes: [] }],
    ['an empty stroke', { strokes: [[]] }],
    ['two taps', { strokes: [[{ x: 0.1, y: 0.1 }], [{ x: 0.9, y: 0.2 }]] }],
    ['a dot', { strokes: [[0.5, 0.51, 0.505].map((x) => ({ x, y: 0.2 }))] }],
    ['a blank name', { signerName: '  ' }],
    ['no consent', { hasConsented: false }],
  ])('refuses %s and leaves the animal adoptable', async (_description, fields) => {
    const client = await createTestClient();
    const { animal, contractId } = await startAdoption(client);

    const response = await sendSignature(client, contractId, fields);

    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(fields));
    expect((await getAnimal(client, animal.id)).status).toBe('adoptable');
  });

  it('accepts a straight line beside an empty stroke', async () => {
    const client = await createTestClient();
    const { contractId } = await startAdoption(client);

    const response = await sendSignature(client, contractId, {
      strokes: [[], [0.1, 0.8].map((x) => ({ x, y: 0.2 }))],
    });

    expect(response.status).toBe(201);
  });

  it('prints the letterhead, text and signing record, and stores the hash of the PDF', async () => {
    const client = await createTestClient();
    const { contractId } = await startAdoption(client);
    const signature = { signerName: 'Ольга 李明 Nguyễn', deviceSignedAt: '2026-06-10T13:05:00Z' };

    const { pdfKey, pdfSha256 } = await getSuccessBody(sendSignature(client, contractId, signature));

    const text = await getPdfText(client, `/files/${pdfKey}`);
    expect(text).toMatch(/Test Shelter Adoption agreement .*I, Sam Rivera, adopt Biscuit/);
    expect(text).toMatch(
      /Signed on the device: June 10, 2026 at 9:05.*Received: June 10, 2026 at 11:00.*Test admin/,
    );
    expect(text).toContain(signature.signerName);
    expect(hashSha256(await client.server.fileStore.read(pdfKey))).toBe(pdfSha256);
  });

  it('accepts one of two simultaneous signatures and keeps one PDF', async () => {
    const client = await createTestClient();
    const { contractId } = await startAdoption(client);

    const responses = await Promise.all([
      sendSignature(client, contractId),
      sendSignature(client, contractId),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
    expect(listStoredKeys(client.server)).toHaveLength(1);
  });

  it("identifies the stored signature when a colleague's session sends it again", async () => {
    const client = await createTestClient();
    const { contractId } = await startAdoption(client);
    const deviceSignedAt = '2026-06-10T13:05:00.123Z';
    await sendSignature(client, contractId, { deviceSignedAt });

    const response = await sendSignature(createColleague(client, 'coordinator'), contractId, {
      deviceSignedAt,
    });

    expect(response.body).toMatchObject({ code: 'already_signed', details: { deviceSignedAt } });
  });

  it('completes nothing when the PDF cannot be stored', async () => {
    const client = await createTestClient();
    const { outcome, contractId } = await startAdoption(client);
    client.server.logger.level = 'silent';
    vi.spyOn(client.server.fileStore, 'write').mockRejectedValue(new Error('ENOSPC'));

    await sendSignature(client, contractId);

    expect(await getOutcome(client, outcome.id)).toEqual(outcome);
  });

  it('refuses a hold that is placed while the PDF is being written', async () => {
    const client = await createTestClient();
    const { animal, contractId } = await startAdoption(client);
    const { write } = client.server.fileStore;
    vi.spyOn(client.server.fileStore, 'write').mockImplementation(async (key, content) => {
      await write(key, content);
      await client.post(`/animals/${animal.id}/holds`, { kind: 'medical', reason: 'Coughing' });
    });

    const response = await sendSignature(client, contractId);

    expect(response.body.code).toBe('active_hold');
    expect(listStoredKeys(client.server)).toEqual([]);
  });

  it('refuses a person who was flagged after the start', async () => {
    const client = await createTestClient();
    const { person, contractId } = await startAdoption(client);
    await getSuccessBody(client.put(`/people/${person.id}/do-not-adopt`, { reason: 'Neglect' }));

    expect((await sendSignature(client, contractId)).body.code).toBe('person_restricted');
  });

  it('invoices the signed total although the tax rate has changed', async () => {
    const client = await createTestClient();
    await setTaxRate(client, 7.25);
    const { contractId } = await startAdoption(client, { feeCents: 8500 });
    await setTaxRate(client, 20);

    const contract = await getSuccessBody(sendSignature(client, contractId));

    expect(contract.body).toContain('Tax (7.25%): $6.16\nTotal to pay: $91.16');
    expect((await client.get(`/invoices/${contract.invoiceId}`)).body.totalCents).toBe(9116);
  });

  it.each([
    ['adoption', 2],
    ['foster', 1],
  ])('emails the signer of a contract for %s with %i attachments', async (type, attachmentCount) => {
    const client = await createTestClient();
    const { contractId } = await startAdoption(client, { type });

    const { emailedTo } = await getSuccessBody(sendSignature(client, contractId));

    const messages = await deliverMessages(client.server);
    expect(messages).toMatchObject([{ recipient: emailedTo }]);
    expect(messages[0]?.attachments).toHaveLength(attachmentCount);
  });

  it('reports no email when email is not configured', async () => {
    const client = await createTestClient({ server: await createTestServer({ mailer: null }) });
    const { contractId } = await startAdoption(client);

    expect((await sendSignature(client, contractId)).body.emailedTo).toBeNull();
  });

  it('denies the staff role access to an adoption contract', async () => {
    const client = await createTestClient();
    const staff = createColleague(client, 'staff');
    const { animal, outcome, contractId } = await startAdoption(client, { feeCents: 8500 });

    expect((await sendSignature(staff, contractId)).status).toBe(403);
    const { pdfKey } = await getSuccessBody(sendSignature(client, contractId));

    const { contract, invoice } = await getOutcome(staff, outcome.id);
    expect([contract, invoice]).toEqual([undefined, undefined]);
    expect((await staff.get('/files', { animalId: animal.id })).body.items).toEqual([]);
    expect((await staff.get(`/files/${pdfKey}`)).status).toBe(403);
  });
});
