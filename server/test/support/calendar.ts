import { getSuccessBody, type TestClient } from './test-client.ts';

/** Creates an event at 14:00 on the test clock's first day, three hours after the clock's initial time. */
export function createEvent(client: TestClient, fields: object = {}) {
  const defaults = {
    title: 'Adoption day',
    startsAt: '2026-06-10T18:00:00.000Z',
    endsAt: '2026-06-10T20:00:00.000Z',
  };
  return getSuccessBody(client.post('/events', { ...defaults, ...fields }));
}
