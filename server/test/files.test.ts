import { describe, expect, it } from 'vitest';
import { writeFileContent } from '../src/modules/files/file-content.ts';
import { insertFile } from '../src/modules/files/files.service.ts';
import { createAnimal, getAnimal } from './support/animals.ts';
import { createImage, uploadFile, uploadPhoto } from './support/files.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

function createFolder(client: TestClient, audience: string, name = `For ${audience}`) {
  return getSuccessBody(client.post('/folders', { name, audience }));
}

async function uploadAttachment(client: TestClient, owner: Record<string, string> = {}) {
  return getSuccessBody(uploadFile(client, 'scan.png', await createImage().png().toBuffer(), owner));
}

describe("a folder's fileCount", () => {
  it('follows a file that is moved', async () => {
    const client = await createTestClient();
    const source = await createFolder(client, 'staff', 'Inbox');
    const destination = await createFolder(client, 'staff', 'Policies');
    const { key, updatedAt } = await uploadAttachment(client, { folderId: source.id });

    await getSuccessBody(client.patch(`/files/${key}`, { folderId: destination.id, updatedAt }));

    expect((await client.get('/folders')).body.items).toMatchObject([{ fileCount: 0 }, { fileCount: 1 }]);
  });

  it('decreases when a file is deleted', async () => {
    const client = await createTestClient();
    const { id: folderId } = await createFolder(client, 'staff');
    await uploadAttachment(client, { folderId });
    const { key } = await uploadAttachment(client, { folderId });

    await client.delete(`/files/${key}`);

    expect((await client.get(`/folders/${folderId}`)).body.fileCount).toBe(1);
  });
});

describe('file access', () => {
  it("returns 404 for another organisation's key", async () => {
    const client = await createTestClient();
    const { key } = await uploadAttachment(await createTestClient({ server: client.server }));

    expect((await client.get(`/files/${key}`)).status).toBe(404);
    expect((await client.delete(`/files/${key}`)).status).toBe(404);
  });

  it.each([
    ['staff', 403],
    ['everyone', 200],
  ])('answers a volunteer who has the key of a file for %s with %i', async (audience, expectedStatus) => {
    const admin = await createTestClient();
    const { key } = await uploadAttachment(admin, { folderId: (await createFolder(admin, audience)).id });

    const response = await createColleague(admin, 'volunteer').get(`/files/${key}`);

    expect(response.status).toBe(expectedStatus);
  });

  it('lists for a volunteer only what is shared with everyone', async () => {
    const admin = await createTestClient();
    const sharedFolder = await createFolder(admin, 'everyone');
    const sharedFile = await uploadAttachment(admin, { folderId: sharedFolder.id });
    await uploadAttachment(admin, { folderId: (await createFolder(admin, 'staff')).id });
    await uploadAttachment(admin, { personId: (await createPerson(admin)).id });
    const volunteer = createColleague(admin, 'volunteer');

    expect((await volunteer.get('/folders')).body.items).toMatchObject([
      { id: sharedFolder.id, fileCount: 1 },
    ]);
    expect((await volunteer.get('/files')).body.items).toMatchObject([{ id: sharedFile.id }]);
  });

  it("applies a folder's new audience to its files", async () => {
    const admin = await createTestClient();
    const { id, updatedAt } = await createFolder(admin, 'everyone');
    const { key } = await uploadAttachment(admin, { folderId: id });

    await admin.patch(`/folders/${id}`, { audience: 'staff', updatedAt });

    expect((await createColleague(admin, 'volunteer').get(`/files/${key}`)).status).toBe(403);
  });
});

describe('a photo uploaded for a form', () => {
  it('is not listed', async () => {
    const client = await createTestClient();

    await uploadPhoto(client, { kind: 'photo' });

    expect((await client.get('/files')).body.items).toEqual([]);
  });

  it('must be an image', async () => {
    const client = await createTestClient();

    const response = await uploadFile(client, 'photo.jpg', Buffer.from('%PDF-1.7'), { kind: 'photo' });

    expect(response).toMatchObject({ status: 422, body: { code: 'not_an_image' } });
  });

  it('cannot name an owner', async () => {
    const client = await createTestClient();
    const fields = { kind: 'photo', folderId: (await createFolder(client, 'staff')).id };

    const response = await uploadFile(client, 'photo.png', await createImage().png().toBuffer(), fields);

    expect(response.body.fieldErrors).toHaveProperty('kind');
  });
});

describe('PATCH /files/:key', () => {
  it('makes the file searchable by its new name', async () => {
    const client = await createTestClient();
    const { key, updatedAt } = await uploadAttachment(client);

    await client.patch(`/files/${key}`, { name: 'Évacuation plan.png', updatedAt });

    expect((await client.get('/files', { search: 'evac' })).body.items).toMatchObject([{ key }]);
  });

  it("gives a moved file the destination's audience", async () => {
    const admin = await createTestClient();
    const { key, updatedAt } = await uploadAttachment(admin, {
      folderId: (await createFolder(admin, 'everyone')).id,
    });

    await admin.patch(`/files/${key}`, { folderId: (await createFolder(admin, 'staff')).id, updatedAt });

    expect((await createColleague(admin, 'volunteer').get(`/files/${key}`)).status).toBe(403);
  });

  it("refuses to move a person's attachment to a folder", async () => {
    const client = await createTestClient();
    const { key, updatedAt } = await uploadAttachment(client, { personId: (await createPerson(client)).id });
    const folder = await createFolder(client, 'everyone');

    const response = await client.patch(`/files/${key}`, { folderId: folder.id, updatedAt });

    expect(response).toMatchObject({ status: 422, body: { code: 'file_in_use' } });
  });
});

describe('protected files', () => {
  it.each(['patch', 'delete'] as const)('refuses to %s a signed contract', async (method) => {
    const client = await createTestClient();
    const content = await writeFileContent(client.server, {
      name: 'Contract.pdf',
      content: Buffer.from('%PDF-1.7'),
    });
    const { key, updatedAt } = insertFile(client.getContext(), content, {
      kind: 'contract',
      readPermission: 'placements:write',
    });

    const response = await client.sendRequest(method, `/files/${key}`, { name: 'Other.pdf', updatedAt });

    expect(response).toMatchObject({ status: 422, body: { code: 'contract_immutable' } });
  });

  it("refuses to delete an animal's photo", async () => {
    const client = await createTestClient();
    const { key } = await uploadPhoto(client);
    await createAnimal(client, { photoKeys: [key] });

    expect(await client.delete(`/files/${key}`)).toMatchObject({
      status: 422,
      body: { code: 'file_in_use' },
    });
  });

  it("does not make an attached image the animal's photo", async () => {
    const client = await createTestClient();
    const { id: animalId } = await createAnimal(client);

    const { key } = await uploadAttachment(client, { animalId });

    expect(await getAnimal(client, animalId)).toMatchObject({ photoKeys: [], photoKey: null });
    expect((await client.get('/files', { animalId })).body.items).toMatchObject([
      { key, ownerName: 'Biscuit' },
    ]);
  });

  it("refuses a folder's image as an animal's photo", async () => {
    const client = await createTestClient();
    const { key } = await uploadAttachment(client, { folderId: (await createFolder(client, 'staff')).id });

    const response = await client.post('/animals', { species: 'dog', intakeType: 'stray', photoKeys: [key] });

    expect(response).toMatchObject({ status: 422, body: { code: 'file_in_use' } });
  });
});

describe('folders', () => {
  it('refuses a name that is in use', async () => {
    const client = await createTestClient();
    await createFolder(client, 'staff', 'Forms');

    const response = await client.post('/folders', { name: 'forms', audience: 'everyone' });

    expect(response.body.fieldErrors).toHaveProperty('name');
  });

  it('refuses to delete a folder that holds a file', async () => {
    const client = await createTestClient();
    const { id } = await createFolder(client, 'staff');
    await uploadAttachment(client, { folderId: id });

    expect(await client.delete(`/folders/${id}`)).toMatchObject({
      status: 422,
      body: { code: 'folder_not_empty' },
    });
  });

  it('deletes an empty folder', async () => {
    const client = await createTestClient();
    const { id } = await createFolder(client, 'staff');

    await client.delete(`/folders/${id}`);

    expect((await client.get('/folders')).body.items).toEqual([]);
  });
});
