import type { OrgContext } from '../../context.ts';
import { addDays, getToday, toInstant } from '../../lib/dates.ts';

export const ROUND_PERIODS = ['morning', 'evening'] as const;
export type RoundPeriod = (typeof ROUND_PERIODS)[number];

const EVENING_START_TIME = '14:00';

/** One of today's two rounds. It covers the timestamps [start, end). */
export interface Round {
  key: string;
  date: string;
  period: RoundPeriod;
  start: number;
  end: number;
  hasStarted: boolean;
}

/** Returns today's round for `requestedPeriod`, by default the one in progress. */
export function getRound(context: OrgContext, requestedPeriod?: RoundPeriod): Round {
  const getBoundary = (date: string, time: string) =>
    Date.parse(toInstant(date, time, context.organisation.timezone));
  const now = context.clock.now().getTime();
  const date = getToday(context);
  const eveningStart = getBoundary(date, EVENING_START_TIME);
  const period = requestedPeriod ?? (now < eveningStart ? 'morning' : 'evening');
  const start = period === 'morning' ? getBoundary(date, '00:00') : eveningStart;
  const end = period === 'morning' ? eveningStart : getBoundary(addDays(date, 1), '00:00');
  return { key: `${date}/${period}`, date, period, start, end, hasStarted: start <= now };
}
