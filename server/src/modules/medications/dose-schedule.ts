import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Medication } from './medications.tables.ts';
import { toTimestamp } from '../../lib/wall-clock.ts';

export type ScheduleFields = Pick<
  Medication,
  'everyHours' | 'startDate' | 'firstDoseTime' | 'endDate' | 'timezone' | 'replacedAt'
>;

/** The dose times of one medication. Every parameter and result is a timestamp in milliseconds. */
export class DoseSchedule {
  readonly start: number;
  /** Exclusive. Infinity for an open-ended course. */
  readonly end: number;
  private readonly interval: number;
  private readonly startWallTime: number;

  constructor(private readonly fields: ScheduleFields) {
    const { everyHours, startDate, firstDoseTime, endDate, timezone, replacedAt } = fields;
    this.interval = everyHours * millisecondsInHour;
    this.startWallTime = Date.parse(`${startDate}T${firstDoseTime}Z`);
    this.start = toTimestamp(this.startWallTime, timezone);
    this.end = Math.min(
      endDate ? toTimestamp(Date.parse(endDate) + millisecondsInDay, timezone) : Infinity,
      replacedAt ? Date.parse(replacedAt) : Infinity,
    );
  }

  /** Returns the first `limit` dose times in [rangeStart, rangeEnd), in ascending order. */
  listBetween(rangeStart: number, rangeEnd: number, limit = Infinity): number[] {
    const end = Math.min(rangeEnd, this.end);
    const doseTimes: number[] = [];
    let minimum = rangeStart;
    for (let index = Math.max(0, this.estimateIndex(rangeStart) - 2); doseTimes.length < limit; index++) {
      const doseTime = this.getDoseTime(index);
      if (doseTime >= end) break;
      // An hourly dose in a daylight-saving gap coincides with the next one and is listed once.
      if (doseTime < minimum) continue;
      doseTimes.push(doseTime);
      minimum = doseTime + 1;
    }
    return doseTimes;
  }

  /** Returns the last `limit` dose times before `rangeEnd`, in descending order. */
  listBefore(rangeEnd: number, limit: number): number[] {
    const end = Math.min(rangeEnd, this.end);
    return this.listBetween(end - (limit + 2) * this.interval, end)
      .reverse()
      .slice(0, limit);
  }

  hasDoseAt(timestamp: number): boolean {
    return this.listBetween(timestamp, timestamp + 1).length > 0;
  }

  /** Ignores offset changes, so the result can differ from the exact index by 2. */
  private estimateIndex(timestamp: number): number {
    return Math.floor((timestamp - this.start) / this.interval);
  }

  private getDoseTime(index: number): number {
    const { everyHours, timezone } = this.fields;
    const keepsLocalTimes = 24 % everyHours === 0 || everyHours % 24 === 0;
    return keepsLocalTimes
      ? toTimestamp(this.startWallTime + index * this.interval, timezone)
      : this.start + index * this.interval;
  }
}

export function formatInstant(timestamp: number): string {
  return new Date(timestamp).toISOString();
}
