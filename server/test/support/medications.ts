import { getSuccessBody, type TestClient } from './test-client.ts';

/** Twice daily from the test clock's first day, at 08:00 and 20:00 in America/New_York. */
export const TEST_COURSE = {
  drug: 'Amoxicillin',
  dose: '1 tablet',
  everyHours: 12,
  startDate: '2026-06-10',
  firstDoseTime: '08:00',
};
export const MORNING_DUE_AT = '2026-06-10T12:00:00.000Z';
export const EVENING_DUE_AT = '2026-06-11T00:00:00.000Z';

export function createMedication(client: TestClient, animalId: string, fields: object = {}) {
  return getSuccessBody(client.post(`/animals/${animalId}/medications`, { ...TEST_COURSE, ...fields }));
}

/** Sends the request that records a dose. `fields` default to giving the first dose of TEST_COURSE. */
export function sendDose(client: TestClient, medicationId: string, fields: object = {}) {
  return client.post(`/medications/${medicationId}/doses`, {
    dueAt: MORNING_DUE_AT,
    status: 'given',
    ...fields,
  });
}

export async function listDoses(client: TestClient, startDate = TEST_COURSE.startDate, endDate = startDate) {
  return (await getSuccessBody(client.get('/doses', { startDate, endDate }))).items;
}
