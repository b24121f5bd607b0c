import { describe, expect, it } from 'vitest';
import { createAnimal } from './support/animals.ts';
import { createCall, createCase } from './support/cases.ts';
import { createImage, uploadFile } from './support/files.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

const CASE_DATA_PATTERN = /CASE-0001|Chained dog|offender|Yard\.jpg|open(Call|Case)Count/;

async function createInvestigation() {
  const admin = await createTestClient();
  const { id: caseId } = await createCase(admin);
  const person = await createPerson(admin);
  await getSuccessBody(admin.put(`/cases/${caseId}/offenders/${person.id}`));
  const animal = await createAnimal(admin, { intakeType: 'seized', seizure: { caseId } });
  const image = await createImage().jpeg().toBuffer();
  const file = await getSuccessBody(uploadFile(admin, 'Yard.jpg', image, { caseId }));
  const sharedPaths = [
    '/search?search=chained',
    '/people',
    `/people/${person.id}`,
    `/people/${person.id}/records`,
    `/animals/${animal.id}/timeline`,
    '/files?search=yard',
    `/files?caseId=${caseId}`,
    '/dashboard',
    '/dashboard/module-figures',
  ];
  return { admin, caseId, animal, file, image, sharedPaths };
}

async function listPathsWithCaseData(client: TestClient, paths: string[]) {
  const matches = await Promise.all(
    paths.map(async (path) => (CASE_DATA_PATTERN.test((await client.get(path)).text) ? [path] : [])),
  );
  return matches.flat();
}

it('shows an officer case data in search, people, timelines, files and the dashboard', async () => {
  const { admin, sharedPaths } = await createInvestigation();

  expect(await listPathsWithCaseData(createColleague(admin, 'officer'), sharedPaths)).toEqual(sharedPaths);
});

describe.each(['volunteer', 'staff', 'vet', 'coordinator', 'bookkeeper'] as const)('a %s', (role) => {
  it('receives no case data in search, people, timelines, holds, files or the dashboard', async () => {
    const { admin, animal, sharedPaths } = await createInvestigation();
    const paths = [...sharedPaths, `/animals/${animal.id}`, `/animals/${animal.id}/holds`];

    expect(await listPathsWithCaseData(createColleague(admin, role), paths)).toEqual([]);
  });

  it("is refused calls, cases, mileage, seizures and a case's files", async () => {
    const { admin, caseId, file, image } = await createInvestigation();
    const client = createColleague(admin, role);

    const responses = await Promise.all([
      client.get('/calls'),
      client.get(`/cases/${caseId}`),
      client.get(`/cases/${caseId}/report`),
      client.get('/mileage-entries'),
      client.get('/search', { search: 'chained', type: 'case' }),
      client.post('/animals', { species: 'dog', intakeType: 'seized', seizure: { caseId } }),
      uploadFile(client, 'Other.jpg', image, { caseId }),
      client.get(`/files/${file.key}`),
      client.get(`/files/${file.key}`, { variant: 'thumbnail' }),
      client.patch(`/files/${file.key}`, { updatedAt: file.updatedAt, name: 'Renamed.jpg' }),
      client.delete(`/files/${file.key}`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 403));
  });
});

it("refuses to move a case's photo to a folder or use it as an animal's photo", async () => {
  const { admin, file } = await createInvestigation();
  const folder = await getSuccessBody(admin.post('/folders', { name: 'Shared', audience: 'everyone' }));

  const move = await admin.patch(`/files/${file.key}`, { updatedAt: file.updatedAt, folderId: folder.id });
  const intake = await admin.post('/animals', { species: 'dog', intakeType: 'stray', photoKeys: [file.key] });

  expect([move.body.code, intake.body.code]).toEqual(['file_in_use', 'file_in_use']);
});

it("hides a call's notification from a user who is no longer an officer", async () => {
  const admin = await createTestClient();
  const officer = createColleague(admin, 'officer');
  const { id, updatedAt } = officer.user;
  await createCall(admin, { officerId: id });
  expect((await officer.get('/notifications')).body.items).toHaveLength(1);

  await getSuccessBody(admin.patch(`/users/${id}`, { updatedAt, role: 'staff' }));

  expect((await officer.get('/notifications')).body.items).toEqual([]);
});

it.each([{ isActive: false }, { role: 'staff' }])(
  "unassigns an officer's open calls and cases after %o",
  async (changes) => {
    const admin = await createTestClient();
    const officer = createColleague(admin, 'officer');
    const { id, updatedAt } = officer.user;
    await createCall(officer);
    await createCase(officer);

    await getSuccessBody(admin.patch(`/users/${id}`, { updatedAt, ...changes }));

    expect((await admin.get('/calls')).body.items).toMatchObject([{ officer: null }]);
    expect((await admin.get('/cases')).body.items).toMatchObject([{ officer: null }]);
  },
);
