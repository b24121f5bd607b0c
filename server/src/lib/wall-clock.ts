import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoise } from './memoise.ts';

// A "timestamp" is milliseconds since the epoch. A "wall time" is a local date and time parsed as if it were UTC.

function getOffset(timezone: string, timestamp: number): number {
  return Math.round(tzOffset(timezone, new Date(timestamp)) * millisecondsInMinute);
}

/** `getOffset` is slow, so each timezone caches its offsets at midnight UTC. */
const getDailyOffsetReader = memoise((timezone: string) =>
  memoise((dayIndex: number) => getOffset(timezone, dayIndex * millisecondsInDay)),
);

/** Returns the offsets at least one day before and after `time`. They differ only near a clock change. */
function getSurroundingOffsets(timezone: string, time: number): [before: number, after: number] {
  const getOffsetOnDay = getDailyOffsetReader(timezone);
  const dayIndex = Math.floor(time / millisecondsInDay);
  return [getOffsetOnDay(dayIndex - 1), getOffsetOnDay(dayIndex + 2)];
}

export function toWallTime(timestamp: number, timezone: string): number {
  const [offsetBefore, offsetAfter] = getSurroundingOffsets(timezone, timestamp);
  return timestamp + (offsetBefore === offsetAfter ? offsetBefore : getOffset(timezone, timestamp));
}

/** A repeated wall time maps to its first occurrence, and a skipped one moves forward by the length of the gap. */
export function toTimestamp(wallTime: number, timezone: string): number {
  const [offsetBefore, offsetAfter] = getSurroundingOffsets(timezone, wallTime);
  if (offsetBefore === offsetAfter) return wallTime - offsetBefore;
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffset(timezone, wallTime - offset) === offset,
  );
  return wallTime - (validOffset ?? offsetBefore);
}
