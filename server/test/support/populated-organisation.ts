import { createApiClient } from '../../bench/api-client.ts';
import { generateOrganisation } from '../../bench/generate-database.ts';
import { createRandom } from '../../dev/random.ts';
import type { TestServer } from './test-server.ts';

/** Generates an organisation with records of every kind, and returns a client that can run the benchmark's requests. */
export async function createPopulatedOrganisation(server: TestServer, seed: number) {
  // Thousands of requests follow, and these tests do not depend on durability.
  server.db.$client.pragma('synchronous = OFF');
  const context = await generateOrganisation(server, { name: `populated${seed}`, scale: 0.1, seed });
  return createApiClient(server.origin, context, createRandom(seed));
}
