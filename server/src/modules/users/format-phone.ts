import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Organisation } from '../organisations/organisations.tables.ts';

/** Returns "(707) 555-0142" for a number in the organisation's country, and "+44 7700 900123" for any other. */
export function formatPhone({ countryCode }: Organisation, e164Phone: string): string {
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) return e164Phone;
  const isDomestic =
    isSupportedCountry(countryCode) && phone.countryCallingCode === getCountryCallingCode(countryCode);
  return isDomestic ? phone.formatNational() : phone.formatInternational();
}
