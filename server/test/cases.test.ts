import { describe, expect, it } from 'vitest';
import { createAnimal, createReturnedAnimal } from './support/animals.ts';
import { closeCase, createCall, createCase, createMileageEntry, getCase } from './support/cases.ts';
import { createImage, uploadFile } from './support/files.ts';
import { getPdfText } from './support/pdf.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient, getSuccessBody } from './support/test-client.ts';

async function createOfficerWithCase() {
  const officer = await createTestClient({ role: 'officer' });
  return { officer, caseId: (await createCase(officer)).id };
}

describe('a case', () => {
  it('is numbered sequentially within its organisation', async () => {
    const { officer } = await createOfficerWithCase();
    const otherAdmin = await createTestClient({ server: officer.server });

    expect((await createCase(officer)).number).toBe('CASE-0002');
    expect((await createCase(otherAdmin)).number).toBe('CASE-0001');
  });

  it('loses its resolution when it is reopened', async () => {
    const { officer, caseId } = await createOfficerWithCase();
    expect(await closeCase(officer, caseId)).toMatchObject({ status: 'closed', closedDate: '2026-06-10' });

    const response = await officer.post(`/cases/${caseId}/reopen`);

    expect(response.body).toMatchObject({ status: 'open', closedDate: null, resolution: null });
  });

  it.each(['2026-06-09', '2026-06-11'])('that opened today cannot close on %s', async (closedDate) => {
    const { officer, caseId } = await createOfficerWithCase();

    const response = await officer.post(`/cases/${caseId}/close`, { resolution: 'warning', closedDate });

    expect(response.body.fieldErrors).toHaveProperty('closedDate');
  });

  it('is listed for an animal that is linked to it', async () => {
    const { officer, caseId } = await createOfficerWithCase();
    await createCase(officer);
    const { id: animalId } = await createAnimal(officer);

    await officer.put(`/cases/${caseId}/animals/${animalId}`);

    expect((await officer.get('/cases', { animalId })).body.items).toMatchObject([
      { id: caseId, animalCount: 1 },
    ]);
  });

  it('has a report with its calls, offenders, animals, notes, mileage and files', async () => {
    const officer = await createTestClient({ role: 'officer' });
    const call = await createCall(officer, { callerName: 'Helen Ward' });
    const { id: caseId } = await getSuccessBody(officer.post(`/calls/${call.id}/case`));
    await officer.put(`/cases/${caseId}/offenders/${(await createPerson(officer)).id}`);
    await createAnimal(officer, { intakeType: 'seized', seizure: { caseId } });
    await officer.post(`/cases/${caseId}/notes`, { body: 'Water bowl empty' });
    await createMileageEntry(officer, { caseId });
    await uploadFile(officer, 'Yard.jpg', await createImage().jpeg().toBuffer(), { caseId });

    const text = await getPdfText(officer, `/cases/${caseId}/report`);

    for (const expected of [
      'CASE-0001',
      'Helen Ward',
      'Sam Rivera',
      'Biscuit',
      'Court hold',
      'Water bowl empty',
      'Mileage: 25 mi',
      '1. Yard.jpg',
    ])
      expect(text).toContain(expected);
  });
});

describe('an offender', () => {
  it('is linked once and tagged', async () => {
    const { officer, caseId } = await createOfficerWithCase();
    const { id } = await createPerson(officer, { roles: ['owner'] });

    await officer.put(`/cases/${caseId}/offenders/${id}`);
    await officer.put(`/cases/${caseId}/offenders/${id}`);

    expect((await officer.get('/cases')).body.items).toMatchObject([{ offenderCount: 1, animalCount: 0 }]);
    expect((await officer.get(`/people/${id}`)).body.roles).toEqual(['owner', 'offender']);
  });

  it.each([{ roles: [] }, { roles: ['offender'] }])(
    'has the roles $roles again after leaving the last case',
    async ({ roles }) => {
      const { officer, caseId } = await createOfficerWithCase();
      const { id: otherCaseId } = await createCase(officer);
      const { id } = await createPerson(officer, { roles });
      await officer.put(`/cases/${caseId}/offenders/${id}`);
      await officer.put(`/cases/${otherCaseId}/offenders/${id}`);
      expect((await getCase(officer, caseId)).offenders).toMatchObject([{ id, otherCaseCount: 1 }]);

      await officer.delete(`/cases/${caseId}/offenders/${id}`);
      expect((await officer.get(`/people/${id}`)).body.roles).toEqual(['offender']);
      await officer.delete(`/cases/${otherCaseId}/offenders/${id}`);

      expect((await officer.get(`/people/${id}`)).body.roles).toEqual(roles);
    },
  );
});

describe('a seizure', () => {
  it('links the animal and places a court hold that refuses a return to owner', async () => {
    const { officer, caseId } = await createOfficerWithCase();
    const { id } = await createAnimal(officer, { intakeType: 'seized', seizure: { caseId } });

    const response = await officer.post('/outcomes', {
      animalId: id,
      type: 'return_to_owner',
      personId: (await createPerson(officer)).id,
    });

    expect(response.body.code).toBe('active_hold');
    expect((await getCase(officer, caseId)).animals).toMatchObject([
      { id, status: 'in_care', holdKind: 'court', intakeDate: '2026-06-10' },
    ]);
  });

  it('covers a litter and a returning animal', async () => {
    const { officer, caseId } = await createOfficerWithCase();
    const { id } = await createReturnedAnimal(officer);
    const arrival = { intakeType: 'seized', seizure: { caseId } };

    await officer.post(`/animals/${id}/stays`, arrival);
    await officer.post('/litters', { ...arrival, species: 'cat', members: [{}, {}] });

    expect((await getCase(officer, caseId)).animals).toMatchObject(Array(3).fill({ holdKind: 'court' }));
  });

  it.each([
    { hasCourtHold: false, isDeadOnArrival: false },
    { hasCourtHold: true, isDeadOnArrival: true },
  ])('places no hold with %o', async ({ hasCourtHold, isDeadOnArrival }) => {
    const { officer, caseId } = await createOfficerWithCase();

    await createAnimal(officer, { isDeadOnArrival, seizure: { caseId, hasCourtHold } });

    expect((await getCase(officer, caseId)).animals).toMatchObject([{ holdKind: null }]);
  });

  it('creates no animal when the case is closed', async () => {
    const { officer, caseId } = await createOfficerWithCase();
    await closeCase(officer, caseId);

    const response = await officer.post('/animals', {
      species: 'dog',
      intakeType: 'seized',
      seizure: { caseId },
    });

    expect(response.body.code).toBe('case_closed');
    expect((await officer.get('/animals')).body.items).toEqual([]);
  });

  it('follows its intake when that is corrected and then voided', async () => {
    const admin = await createTestClient();
    const { id: caseId } = await createCase(admin);
    const { id } = await createAnimal(admin, { seizure: { caseId } });
    const [stay] = (await admin.get(`/animals/${id}/stays`)).body.items;

    await getSuccessBody(
      admin.patch(`/stays/${stay.id}`, { updatedAt: stay.updatedAt, intakeDate: '2026-06-08' }),
    );
    expect((await getCase(admin, caseId)).animals).toMatchObject([{ intakeDate: '2026-06-08' }]);
    await getSuccessBody(admin.post(`/stays/${stay.id}/void`, { reason: 'Entered twice' }));

    expect((await getCase(admin, caseId)).animals).toEqual([]);
    expect((await admin.get('/cases')).body.items).toMatchObject([{ animalCount: 0 }]);
  });

  it('keeps its hold when the animal is removed from the case', async () => {
    const { officer, caseId } = await createOfficerWithCase();
    const { id } = await createAnimal(officer, { seizure: { caseId } });

    await officer.delete(`/cases/${caseId}/animals/${id}`);

    expect((await getCase(officer, caseId)).animals).toEqual([]);
    expect((await officer.get(`/animals/${id}/holds`)).body.items).toMatchObject([{ status: 'active' }]);
  });
});

describe('a note', () => {
  async function createOfficerWithNote() {
    const { officer, caseId } = await createOfficerWithCase();
    const notesPath = `/cases/${caseId}/notes`;
    return {
      officer,
      notesPath,
      note: await getSuccessBody(officer.post(notesPath, { body: 'Second visit' })),
    };
  }

  it('is listed by its date, newest first', async () => {
    const { officer, notesPath } = await createOfficerWithNote();

    await officer.post(notesPath, { body: 'First visit', date: '2026-06-01' });

    expect((await officer.get(notesPath)).body.items).toMatchObject([
      { body: 'Second visit', isEdited: false },
      { body: 'First visit' },
    ]);
  });

  it('is marked as edited after a change', async () => {
    const { officer, note } = await createOfficerWithNote();

    const response = await officer.patch(`/case-notes/${note.id}`, {
      updatedAt: note.updatedAt,
      body: 'Third visit',
    });

    expect(response.body).toMatchObject({ body: 'Third visit', isEdited: true });
  });

  it('can be removed by its author and not by another officer', async () => {
    const { officer, notesPath, note } = await createOfficerWithNote();

    expect((await createColleague(officer, 'officer').delete(`/case-notes/${note.id}`)).status).toBe(403);
    expect((await officer.delete(`/case-notes/${note.id}`)).status).toBe(204);
    expect((await officer.get(notesPath)).body.items).toEqual([]);
  });
});
