import sharp from 'sharp';
import { getSuccessBody, type TestClient } from './test-client.ts';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export function uploadFile(
  client: TestClient,
  name: string,
  content: Buffer,
  fields: Record<string, string> = {},
) {
  return client.post('/files').field(fields).attach('file', content, name);
}

export async function uploadPhoto(client: TestClient) {
  return getSuccessBody(uploadFile(client, 'photo.jpg', await createImage().jpeg().toBuffer()));
}
