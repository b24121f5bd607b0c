import { getLocales } from 'expo-localization';

const [deviceLocale] = getLocales();

// Chromium on Linux can report a POSIX tag such as "en-US@posix", which Intl rejects.
export const LOCALE = deviceLocale.languageTag.replace(/@.*/, '');

export const DECIMAL_SEPARATOR = deviceLocale.decimalSeparator === ',' ? ',' : '.';
