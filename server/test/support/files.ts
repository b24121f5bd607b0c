import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { getDataPaths } from '../../src/lib/data-paths.ts';
import { getSuccessBody, type TestClient } from './test-client.ts';
import type { TestServer } from './test-server.ts';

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

export async function uploadPhoto(client: TestClient, fields?: Record<string, string>) {
  return getSuccessBody(uploadFile(client, 'photo.jpg', await createImage().jpeg().toBuffer(), fields));
}

export function listStoredKeys(server: TestServer): string[] {
  return readdirSync(getDataPaths(server.dataDirectory).filesDirectory);
}
