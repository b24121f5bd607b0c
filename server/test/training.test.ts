import { describe, expect, it } from 'vitest';
import { CATALOGUE, getCatalogueEntry } from '../src/modules/training/catalogue.ts';
import {
  createColleague,
  createHttpClient,
  createTestClient,
  getSuccessBody,
  type TestClient,
} from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

async function listWatchedIds(client: TestClient) {
  const { items } = await getSuccessBody(client.get('/training-videos'));
  return items.filter((video) => video.isWatched).map((video) => video.id);
}

function setWatched(client: TestClient, videoId: string, isWatched = true) {
  return getSuccessBody(client.put(`/training-videos/${videoId}/watched`, { isWatched }));
}

/** Reads the time scale and the duration from a version 0 movie header (`mvhd`) box. */
function readDurationSeconds(video: Buffer): number {
  const boxTypeOffset = video.indexOf('mvhd');
  return video.readUInt32BE(boxTypeOffset + 20) / video.readUInt32BE(boxTypeOffset + 16);
}

describe('GET /training-videos', () => {
  it('lists the videos in course order, also for a volunteer', async () => {
    const client = await createTestClient({ role: 'volunteer' });

    const response = await client.get('/training-videos');

    expect(response.body.items).toMatchObject(
      ['setup', 'intake', 'rounds', 'tasks', 'adoption', 'officer'].map((id) => ({ id, isWatched: false })),
    );
  });
});

describe('PUT /training-videos/:id/watched', () => {
  it('is idempotent', async () => {
    const client = await createTestClient();

    await setWatched(client, 'intake');
    await setWatched(client, 'intake');

    expect(await listWatchedIds(client)).toEqual(['intake']);
  });

  it("clears one video and leaves a colleague's state unchanged", async () => {
    const client = await createTestClient();
    const colleague = createColleague(client, 'staff');
    await setWatched(colleague, 'intake');
    await setWatched(client, 'intake');
    await setWatched(client, 'tasks');

    await setWatched(client, 'intake', false);

    expect(await listWatchedIds(client)).toEqual(['tasks']);
    expect(await listWatchedIds(colleague)).toEqual(['intake']);
  });

  it('works while the subscription is read-only', async () => {
    const client = await createTestClient();
    client.server.billing.setStatus(client.orgId, { planStatus: 'cancelled', pastDueSince: null });

    await setWatched(client, 'setup');

    expect(await listWatchedIds(client)).toEqual(['setup']);
  });

  it('returns 404 for an unknown video', async () => {
    const client = await createTestClient();

    expect((await client.put('/training-videos/unknown/watched', { isWatched: true })).status).toBe(404);
  });
});

describe('video downloads', () => {
  it.each(CATALOGUE)(
    'serves $id as fast-start H.264 within the limits, with a poster',
    async ({ id, durationSeconds }) => {
      const client = await createTestClient();

      const { body: video } = await client.get(`/training-videos/${id}/video.mp4`);
      const poster = await client.get(`/training-videos/${id}/poster.jpg`);

      expect(video.byteLength).toBeLessThan(2_000_000);
      expect(video.subarray(0, video.indexOf('mdat')).includes('avcC')).toBe(true);
      expect(Math.abs(readDurationSeconds(video) - durationSeconds)).toBeLessThan(1);
      expect(durationSeconds).toBeGreaterThanOrEqual(30);
      expect(durationSeconds).toBeLessThanOrEqual(90);
      expect(poster).toMatchObject({ status: 200, type: 'image/jpeg' });
    },
  );

  it('serves a range request without a session', async () => {
    const anonymous = createHttpClient(await createTestServer());

    const response = await anonymous.get('/training-videos/intake/video.mp4').set('Range', 'bytes=4-7');

    expect(response).toMatchObject({ status: 206, type: 'video/mp4' });
    expect(response.headers['content-range']).toMatch(/^bytes 4-7\/\d+$/);
    expect(response.body.toString()).toBe('ftyp');
  });

  it('allows caching only for the current version', async () => {
    const client = await createTestClient();
    const getCacheControl = async (version: string) =>
      (await client.get('/training-videos/intake/poster.jpg', { version })).headers['cache-control'];

    expect(await getCacheControl(getCatalogueEntry('intake').version)).toContain('immutable');
    expect(await getCacheControl('outdated')).toBe('no-store');
  });

  it.each(['unknown', '..%2Ftraining%2Fintake'])('returns 404 for the id %s', async (videoId) => {
    const anonymous = createHttpClient(await createTestServer());

    expect((await anonymous.get(`/training-videos/${videoId}/video.mp4`)).status).toBe(404);
  });
});
