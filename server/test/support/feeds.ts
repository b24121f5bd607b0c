import { FTP_LOGIN } from '../../dev/fakes/loopback-ftp-server.ts';
import { adoptAPetSite } from '../../src/integrations/listing-feeds/adopt-a-pet.ts';
import { createFtpListingFeed } from '../../src/integrations/listing-feeds/ftp-listing-feed.ts';
import type { FeedTarget } from '../../src/integrations/listing-feeds/listing-feed.ts';
import { petfinderSite } from '../../src/integrations/listing-feeds/petfinder.ts';
import { createAdoptableAnimal } from './animals.ts';
import { uploadPhoto } from './files.ts';
import { createClientWithoutLogging, getSuccessBody, type TestClient } from './test-client.ts';

/** Creates an adoptable animal that both sites accept. */
export async function createListableAnimal(client: TestClient, fields: object = {}) {
  const photo = await uploadPhoto(client);
  return createAdoptableAnimal(client, {
    name: 'Maple',
    species: 'dog',
    breed: 'Beagle',
    sex: 'female',
    size: 'medium',
    estimatedBirthDate: '2025-03-01',
    description: 'Enjoys walks.',
    photoKeys: [photo.key],
    ...fields,
  });
}

export function runFeed(client: TestClient, target: FeedTarget = 'a') {
  return getSuccessBody(client.post('/feed-runs', { target }));
}

export function saveFeedAccount(client: TestClient, target: FeedTarget, fields: object = {}) {
  return getSuccessBody(client.put('/feed-account', { ...FTP_LOGIN, target, shelterId: 'tx123', ...fields }));
}

/** Returns an admin on a server with the real adapters, which upload to `urls`. Both accounts are saved. */
export async function createFtpTestClient(urls: Record<FeedTarget, string>, timeoutMs?: number) {
  const listingFeeds = {
    a: createFtpListingFeed(petfinderSite, { url: urls.a, timeoutMs }),
    b: createFtpListingFeed(adoptAPetSite, { url: urls.b, timeoutMs }),
  };
  const client = await createClientWithoutLogging({ listingFeeds });
  await saveFeedAccount(client, 'a');
  await saveFeedAccount(client, 'b');
  return client;
}
