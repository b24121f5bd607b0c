import { expect, it } from 'vitest';
import { createDemoShelter } from '../dev/demo/demo-shelter.ts';
import { getToday } from '../src/lib/dates.ts';
import { createTestServer } from './support/test-server.ts';

it('returns the same date from getDate and getContext when midnight passes during the seed', async () => {
  const server = await createTestServer();
  const shelter = await createDemoShelter(server);

  server.clock.advance({ days: 1 });

  expect(shelter.getDate(0)).toBe(getToday(shelter.getContext('admin')));
});
