import { describe, expect, it } from 'vitest';
import { createSampleSignature } from '../dev/sample-signature.ts';
import { computeSignatureMac } from '../src/modules/contracts/signature-mac.ts';
import { createAdoptableAnimal } from './support/animals.ts';
import { getOutcome, startOutcome } from './support/outcomes.ts';
import { getPdfText } from './support/pdf.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

const SIGNATURE = { ...createSampleSignature('Sam Rivera'), deviceSignedAt: '2026-06-10T13:05:00.000Z' };

/** Returns the request body that a coordinator's device stores for a signature made offline. */
async function collectSignature(signatureJson = JSON.stringify(SIGNATURE)) {
  const admin = await createTestClient();
  const collector = createColleague(admin, 'coordinator');
  const outcome = await startOutcome(collector, (await createAdoptableAnimal(admin)).id);
  const mac = computeSignatureMac(outcome.contract.macKey, signatureJson);
  const body = { collectorId: collector.user.id, signatureJson, mac };
  return { admin, collector, volunteer: createColleague(admin, 'volunteer'), outcome, body };
}

function forwardSignature(sender: TestClient, outcome, body: object) {
  return sender.post(`/contracts/${outcome.contract.id}/forwarded-signature`, body);
}

describe('POST /contracts/:id/forwarded-signature', () => {
  it("completes the outcome from a volunteer's session in the collector's name, and returns nothing", async () => {
    const { admin, volunteer, outcome, body } = await collectSignature();

    const response = await forwardSignature(volunteer, outcome, body);

    const { status, contract } = await getOutcome(admin, outcome.id);
    expect([response.status, status]).toEqual([204, 'completed']);
    expect(await getPdfText(admin, `/files/${contract.pdfKey}`)).toContain('Recorded by: Test coordinator');
  });

  it('refuses an altered signature', async () => {
    const { volunteer, outcome, body } = await collectSignature();
    const signatureJson = JSON.stringify({ ...SIGNATURE, signerName: 'Alex Kim' });

    const response = await forwardSignature(volunteer, outcome, { ...body, signatureJson });

    expect(response.body.code).toBe('invalid_mac');
  });

  it('refuses another user as the collector', async () => {
    const { admin, volunteer, outcome, body } = await collectSignature();

    const response = await forwardSignature(volunteer, outcome, { ...body, collectorId: admin.user.id });

    expect(response.body.code).toBe('invalid_mac');
  });

  it('refuses the signature of another contract', async () => {
    const { admin, collector, volunteer, body } = await collectSignature();
    const otherOutcome = await startOutcome(collector, (await createAdoptableAnimal(admin)).id);

    expect((await forwardSignature(volunteer, otherOutcome, body)).body.code).toBe('invalid_mac');
  });

  it.each([
    ['malformed JSON', '{'],
    ['an empty signature', JSON.stringify({ ...SIGNATURE, strokes: [] })],
  ])('refuses %s that has a valid MAC', async (_description, signatureJson) => {
    const { volunteer, outcome, body } = await collectSignature(signatureJson);

    expect((await forwardSignature(volunteer, outcome, body)).body.code).toBe('validation_failed');
  });

  it('identifies a repeat without naming the signer', async () => {
    const { volunteer, outcome, body } = await collectSignature();
    await forwardSignature(volunteer, outcome, body);

    const response = await forwardSignature(volunteer, outcome, body);

    expect(response.body).toEqual({
      code: 'already_signed',
      message: 'This contract has already been signed.',
      details: { deviceSignedAt: SIGNATURE.deviceSignedAt },
    });
  });

  it('gives the reason for a refusal only to a sender who may record the outcome', async () => {
    const { admin, volunteer, outcome, body } = await collectSignature();
    await getSuccessBody(
      admin.post(`/animals/${outcome.animal.id}/holds`, { kind: 'court', reason: 'Evidence' }),
    );

    expect((await forwardSignature(volunteer, outcome, body)).body).toEqual({
      code: 'forbidden',
      message: 'Not allowed',
    });
    expect((await forwardSignature(admin, outcome, body)).body.code).toBe('active_hold');
  });

  it.each([
    ['deactivated', { isActive: false }],
    ['demoted', { role: 'staff' }],
  ])('needs a sender who may record the outcome once the collector is %s', async (_description, changes) => {
    const { admin, collector, volunteer, outcome, body } = await collectSignature();
    const { id, updatedAt } = collector.user;
    await getSuccessBody(admin.patch(`/users/${id}`, { updatedAt, ...changes }));

    expect((await forwardSignature(volunteer, outcome, body)).status).toBe(403);
    expect((await forwardSignature(admin, outcome, body)).status).toBe(204);
  });
});
