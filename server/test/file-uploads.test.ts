import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { MAX_UPLOAD_BYTES } from '../src/http/request-body.ts';
import { createImage, listStoredKeys, uploadFile } from './support/files.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

const heicContent = readFileSync(new URL('fixtures/orange-128x96.heic', import.meta.url));

async function getImageMetadata(client: TestClient, key: string, variant = 'original') {
  return sharp(await getSuccessBody(client.get(`/files/${key}`, { variant }))).metadata();
}

describe('upload size', () => {
  it('accepts exactly 20 MiB', async () => {
    const client = await createTestClient();

    const response = await uploadFile(client, 'scan.bin', Buffer.alloc(MAX_UPLOAD_BYTES));

    expect(response).toMatchObject({ status: 201, body: { size: 20 * 1024 * 1024 } });
  });

  it('returns 413 and stores nothing for one byte more', async () => {
    const client = await createTestClient();

    const response = await uploadFile(client, 'scan.bin', Buffer.alloc(MAX_UPLOAD_BYTES + 1));

    expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } });
    expect(listStoredKeys(client.server)).toEqual([]);
  });

  it('returns 422 for an empty file', async () => {
    const response = await uploadFile(await createTestClient(), 'empty.pdf', Buffer.alloc(0));

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: { file: 'This file is empty' } } });
  });
});

describe('content type', () => {
  it('comes from the content, not from the name', async () => {
    const response = await uploadFile(await createTestClient(), 'photo.jpg', Buffer.from('%PDF-1.7\n'));

    expect(response.body).toMatchObject({ contentType: 'application/pdf', isImage: false });
  });

  it.each([
    ['page.html', '<!doctype html><script>alert(1)</script>'],
    ['logo.svg', '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'],
    ['declared.svg', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
  ])('serves %s as a sandboxed plain-text attachment', async (name, markup) => {
    const client = await createTestClient();
    const { key } = await getSuccessBody(uploadFile(client, name, Buffer.from(markup)));

    const response = await client.get(`/files/${key}`);

    expect(response.headers).toMatchObject({
      'content-type': 'text/plain',
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('photos', () => {
  it('stores a rotated photo upright with a thumbnail', async () => {
    const client = await createTestClient();
    const content = await createImage(1200, 600).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { key } = await getSuccessBody(uploadFile(client, 'photo.jpg', content));

    expect(await getImageMetadata(client, key)).toMatchObject({ width: 600, height: 1200 });
    expect(await getImageMetadata(client, key, 'thumbnail')).toMatchObject({ width: 240, height: 480 });
  });

  it('removes location data', async () => {
    const client = await createTestClient();
    const location = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
    const content = await createImage().withExif({ IFD3: location }).jpeg().toBuffer();
    expect((await sharp(content).metadata()).exif).toBeDefined();

    const { key } = await getSuccessBody(uploadFile(client, 'photo.jpg', content));

    expect((await getImageMetadata(client, key)).exif).toBeUndefined();
  });

  it('converts HEIC to JPEG', async () => {
    const client = await createTestClient();

    const file = await getSuccessBody(uploadFile(client, 'IMG_0042.HEIC', heicContent));

    expect(file).toMatchObject({ name: 'IMG_0042.jpg', isImage: true });
    expect(await getImageMetadata(client, file.key)).toMatchObject({
      format: 'jpeg',
      width: 128,
      height: 96,
    });
  });

  it.each([
    ['JPEG', () => createImage(800, 600).jpeg().toBuffer()],
    ['HEIC', () => heicContent],
  ])('stores nothing for a truncated %s', async (_format, getContent) => {
    const client = await createTestClient();
    const content = await getContent();

    const response = await uploadFile(client, 'photo', content.subarray(0, content.length / 2));

    expect(response).toMatchObject({ status: 422, body: { code: 'unreadable_image' } });
    expect(listStoredKeys(client.server)).toEqual([]);
  });
});

describe('stored content', () => {
  it('is removed when the animal does not exist', async () => {
    const client = await createTestClient();

    const response = await uploadFile(client, 'note.txt', Buffer.from('note'), {
      animalId: crypto.randomUUID(),
    });

    expect(response.status).toBe(404);
    expect(listStoredKeys(client.server)).toEqual([]);
  });

  it('is removed, with its thumbnail, when the file is deleted', async () => {
    const client = await createTestClient();
    const { key } = await getSuccessBody(
      uploadFile(client, 'scan.png', await createImage().png().toBuffer()),
    );

    await client.delete(`/files/${key}`);

    await expect.poll(() => listStoredKeys(client.server)).toEqual([]);
    expect((await client.get(`/files/${key}`)).status).toBe(404);
  });
});
