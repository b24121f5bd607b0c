import { addDays } from '../../lib/dates.ts';
import type { Organisation } from '../organisations/organisations.tables.ts';
import type { HoldKind } from './holds.tables.ts';

const BITE_QUARANTINE_DAYS = 10;

type StrayHoldSettings = Pick<Organisation, 'strayHoldDays' | 'strayHoldWeekdays'>;

/** Counting starts on the day after `startDate` and skips weekdays absent from `strayHoldWeekdays`. */
function getStrayHoldEndDate(settings: StrayHoldSettings, startDate: string): string | null {
  if (!settings.strayHoldDays) return null;
  let endDate = startDate;
  let countedDays = 0;
  while (countedDays < settings.strayHoldDays) {
    endDate = addDays(endDate, 1);
    if (settings.strayHoldWeekdays.includes(new Date(endDate).getUTCDay())) countedDays += 1;
  }
  return endDate;
}

/** Returns the last date of the standard period for `kind`, or null when it has none. */
export function getStandardEndDate(
  settings: StrayHoldSettings,
  kind: HoldKind,
  startDate: string,
): string | null {
  if (kind === 'stray') return getStrayHoldEndDate(settings, startDate);
  return kind === 'bite' ? addDays(startDate, BITE_QUARANTINE_DAYS) : null;
}
