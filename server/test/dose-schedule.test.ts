import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  DoseSchedule,
  formatInstant,
  type ScheduleFields,
} from '../src/modules/medications/dose-schedule.ts';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };
const timezoneArbitrary = fc.constantFrom(
  'UTC',
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
);

function createSchedule(fields: Partial<ScheduleFields>): DoseSchedule {
  return new DoseSchedule({
    everyHours: 12,
    startDate: '2026-01-01',
    firstDoseTime: '08:00',
    endDate: null,
    timezone: 'America/New_York',
    replacedAt: null,
    ...fields,
  });
}

function listAllTimes(schedule: DoseSchedule): number[] {
  return schedule.listBetween(schedule.start, schedule.end);
}

function formatClockTime(hour: number, minute: number): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

afterEach(() => vi.unstubAllEnvs());

describe('DoseSchedule', () => {
  it('keeps the local times of a twice-daily course for a year, in any server timezone', () => {
    const property = fc.property(
      timezoneArbitrary,
      timezoneArbitrary,
      // No timezone in the list skips these hours.
      fc.integer({ min: 3, max: 11 }),
      fc.integer({ min: 0, max: 59 }),
      (timezone, serverTimezone, hour, minute) => {
        vi.stubEnv('TZ', serverTimezone);
        const expectedTimes = [formatClockTime(hour, minute), formatClockTime(hour + 12, minute)];
        const schedule = createSchedule({ timezone, firstDoseTime: expectedTimes[0], endDate: '2026-12-31' });
        const clockFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: timezone });

        const localTimes = listAllTimes(schedule).map((timestamp) => clockFormat.format(timestamp));

        expect(localTimes).toEqual(Array.from({ length: 365 }, () => expectedTimes).flat());
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('uses elapsed time for an interval that neither divides a day nor is whole days', () => {
    const property = fc.property(timezoneArbitrary, fc.constantFrom(5, 7, 18, 36), (timezone, everyHours) => {
      const schedule = createSchedule({ timezone, everyHours, endDate: '2026-12-31' });

      const elapsedHours = listAllTimes(schedule).map(
        (timestamp) => (timestamp - schedule.start) / millisecondsInHour,
      );

      expect(elapsedHours).toEqual(elapsedHours.map((_, index) => index * everyHours));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the same doses on either side of any split point', () => {
    const property = fc.property(
      timezoneArbitrary,
      fc.constantFrom(1, 2, 8, 36, 168),
      fc.integer({ min: 0, max: 120 * 24 }),
      (timezone, everyHours, hourOffset) => {
        const schedule = createSchedule({ timezone, everyHours, endDate: '2026-04-30' });
        const splitPoint = schedule.start + hourOffset * millisecondsInHour;
        const allTimes = listAllTimes(schedule);

        expect(schedule.listBetween(splitPoint, Infinity)).toEqual(
          allTimes.filter((time) => time >= splitPoint),
        );
        expect(schedule.listBefore(splitPoint, 3)).toEqual(
          allTimes
            .filter((time) => time < splitPoint)
            .slice(-3)
            .reverse(),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the local time of a weekly course across a change', () => {
    const schedule = createSchedule({ everyHours: 168, startDate: '2026-03-05', endDate: '2026-03-12' });

    expect(listAllTimes(schedule).map(formatInstant)).toEqual([
      '2026-03-05T13:00:00.000Z',
      '2026-03-12T12:00:00.000Z',
    ]);
  });

  it('moves a dose in the skipped hour forward on that day only', () => {
    const schedule = createSchedule({
      everyHours: 24,
      firstDoseTime: '02:30',
      startDate: '2026-03-08',
      endDate: '2026-03-09',
    });

    expect(listAllTimes(schedule).map(formatInstant)).toEqual([
      '2026-03-08T07:30:00.000Z',
      '2026-03-09T06:30:00.000Z',
    ]);
  });

  it('yields a dose in the repeated hour once', () => {
    const schedule = createSchedule({
      everyHours: 24,
      firstDoseTime: '01:30',
      startDate: '2026-11-01',
      endDate: '2026-11-01',
    });

    expect(listAllTimes(schedule).map(formatInstant)).toEqual(['2026-11-01T05:30:00.000Z']);
  });

  it('does not duplicate an hourly dose in the skipped hour', () => {
    const schedule = createSchedule({ everyHours: 1, firstDoseTime: '00:00', startDate: '2026-03-08' });

    expect(schedule.listBetween(schedule.start, schedule.start + millisecondsInDay)).toHaveLength(24);
  });
});
