import { toInstant, toLocalDateTime } from '@/lib/dates';

it.each([
  ['2026-06-10T04:00:00.000Z', 'America/New_York', '2026-06-10', '00:00'],
  ['2026-06-10T20:00:00.000Z', 'Asia/Kolkata', '2026-06-11', '01:30'],
  ['2026-03-08T12:00:00.000Z', 'America/New_York', '2026-03-08', '08:00'],
  ['2026-11-01T05:30:00.000Z', 'America/New_York', '2026-11-01', '01:30'],
])('converts between %s and the clock time in %s', (instant, timezone, date, time) => {
  expect(toLocalDateTime(instant, timezone)).toEqual({ date, time });
  expect(toInstant(date, time, timezone)).toBe(instant);
});

it('moves a time that daylight saving skips one hour later', () => {
  expect(toInstant('2026-03-08', '02:30', 'America/New_York')).toBe('2026-03-08T07:30:00.000Z');
});
