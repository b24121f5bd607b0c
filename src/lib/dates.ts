import { millisecondsInDay } from 'date-fns/constants';
import { getDateFormat } from './format';

const FIELD_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

/** Hermes rejects some valid zone names. The device's zone is then the closest substitute. */
function getFieldFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    return getDateFormat({ ...FIELD_OPTIONS, timeZone }, 'en-US');
  } catch {
    return getDateFormat(FIELD_OPTIONS, 'en-US');
  }
}

/** Returns the YYYY-MM-DD date and HH:mm time that clocks in `timezone` show at `instant`. */
export function toLocalDateTime(instant: string | number, timezone: string): { date: string; time: string } {
  const [month, day, year, hour, minute] =
    getFieldFormat(timezone).format(new Date(instant)).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/** Returns the ISO instant at which clocks in `timezone` show `date` and `time`. */
export function toInstant(date: string, time: string, timezone: string): string {
  const localTimestamp = Date.parse(`${date}T${time}:00Z`);
  const getOffset = (timestamp: number) => {
    const local = toLocalDateTime(timestamp, timezone);
    return Date.parse(`${local.date}T${local.time}:00Z`) - timestamp;
  };
  // The offsets differ on the day of a daylight-saving change. A skipped or repeated time takes the earlier one.
  const offsetBefore = getOffset(localTimestamp - millisecondsInDay);
  const offsetAfter = getOffset(localTimestamp + millisecondsInDay);
  const offset = [offsetBefore, offsetAfter].find(
    (candidate) => getOffset(localTimestamp - candidate) === candidate,
  );
  return new Date(localTimestamp - (offset ?? offsetBefore)).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}
