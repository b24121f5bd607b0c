import type { Clock } from '../../src/lib/clock.ts';

export interface AdjustableClock extends Clock {
  setTime(instant: string): void;
  advance(duration: { days?: number; hours?: number; minutes?: number }): void;
}

/** A clock that changes only when it is set or advanced. */
export function createAdjustableClock(initialInstant: string): AdjustableClock {
  let timestamp = Date.parse(initialInstant);
  return {
    now: () => new Date(timestamp),
    setTime(instant) {
      timestamp = Date.parse(instant);
    },
    advance({ days = 0, hours = 0, minutes = 0 }) {
      timestamp += ((days * 24 + hours) * 60 + minutes) * 60_000;
    },
  };
}
