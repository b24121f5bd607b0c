import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns `phone` in E.164, or null when it cannot be a number. `countryCode` applies without a "+" prefix. */
export function toE164(phone: string, countryCode: string): string | null {
  const parsed = parsePhoneNumberFromString(phone, isSupportedCountry(countryCode) ? countryCode : undefined);
  return parsed?.isPossible() ? parsed.number : null;
}
