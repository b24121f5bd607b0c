import { describe, expect, it } from 'vitest';
import { toLocalDate, toLocalTime } from '../src/lib/dates.ts';

describe('the local date and time', () => {
  it.each([
    ['2026-03-08T06:59:00Z', 'America/New_York', '2026-03-08 01:59'],
    ['2026-03-08T07:00:00Z', 'America/New_York', '2026-03-08 03:00'],
    ['2026-11-01T05:59:00Z', 'America/New_York', '2026-11-01 01:59'],
    ['2026-11-01T06:00:00Z', 'America/New_York', '2026-11-01 01:00'],
    ['2026-10-03T15:30:00Z', 'Australia/Lord_Howe', '2026-10-04 02:30'],
    ['2026-06-10T18:15:00Z', 'Asia/Kathmandu', '2026-06-11 00:00'],
  ])('of %s in %s is %s', (instant, timezone, expected) => {
    expect(`${toLocalDate(instant, timezone)} ${toLocalTime(instant, timezone)}`).toBe(expected);
  });
});
