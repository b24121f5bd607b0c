import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

// A "timestamp" is milliseconds since the epoch. A "wall time" is a local date and time parsed as if it were UTC.

export type WallTimeConverter = (wallTime: number, timezone: string) => number;

function getOffset(timezone: string, timestamp: number): number {
  return Math.round(tzOffset(timezone, new Date(timestamp)) * millisecondsInMinute);
}

/**
 * Returns a converter from wall time to timestamp. Offset look-ups are slow, so it makes one per timezone and day.
 * A repeated wall time maps to its first occurrence, and a skipped one moves forward by the length of the gap.
 */
export function createWallTimeConverter(): WallTimeConverter {
  const offsetsByTimezone = new Map<string, Map<number, number>>();

  function getOffsetOnDay(timezone: string, dayIndex: number): number {
    const offsets = offsetsByTimezone.get(timezone) ?? new Map<number, number>();
    let offset = offsets.get(dayIndex);
    if (offset === undefined) {
      offset = getOffset(timezone, dayIndex * millisecondsInDay);
      offsetsByTimezone.set(timezone, offsets.set(dayIndex, offset));
    }
    return offset;
  }

  return (wallTime, timezone) => {
    const dayIndex = Math.floor(wallTime / millisecondsInDay);
    const offsetBefore = getOffsetOnDay(timezone, dayIndex - 1);
    const offsetAfter = getOffsetOnDay(timezone, dayIndex + 2);
    if (offsetBefore === offsetAfter) return wallTime - offsetBefore;
    const validOffset = [offsetBefore, offsetAfter].find(
      (offset) => getOffset(timezone, wallTime - offset) === offset,
    );
    return wallTime - (validOffset ?? offsetBefore);
  };
}
