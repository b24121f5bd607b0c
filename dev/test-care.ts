import type { TestAccount } from './test-api';

/** Starts a daily course whose first dose is due now, and therefore in the current round. */
export function createDueMedication(account: TestAccount, animalId: string, fields: object = {}) {
  const timeZone = account.session.organisation.timezone;
  // The Swedish locale writes YYYY-MM-DD HH:mm.
  const [startDate, firstDoseTime] = new Date()
    .toLocaleString('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' })
    .split(' ');
  return account.post(`/animals/${animalId}/medications`, {
    drug: 'Amoxicillin',
    dose: '1 tablet',
    everyHours: 24,
    startDate,
    firstDoseTime,
    ...fields,
  });
}
