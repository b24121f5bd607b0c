import { getCountries } from 'libphonenumber-js';
import { z } from 'zod';

const optionsSchema = z.array(z.object({ value: z.string(), label: z.string() }));

export const regionalOptionsSchema = z
  .object({ timezones: optionsSchema, countries: optionsSchema, currencies: optionsSchema })
  .meta({ id: 'RegionalOptions' });

function toSortedOptions(values: string[], getLabel: (value: string) => string | undefined) {
  const { compare } = new Intl.Collator('en');
  return values
    .map((value) => ({ value, label: getLabel(value) ?? value }))
    .sort((first, second) => compare(first.label, second.label));
}

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

/** Served to the app because Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames. */
export const REGIONAL_OPTIONS = {
  timezones: toSortedOptions([...Intl.supportedValuesOf('timeZone'), 'UTC'], (name) =>
    name.replaceAll('_', ' ').replaceAll('/', ' / '),
  ),
  countries: toSortedOptions(getCountries(), (code) => countryNames.of(code)),
  currencies: toSortedOptions(
    Intl.supportedValuesOf('currency'),
    (code) => `${currencyNames.of(code)} (${code})`,
  ),
};
