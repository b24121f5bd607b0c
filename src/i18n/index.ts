// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { formatNumber } from '@/lib/format';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // React escapes text when it renders.
  interpolation: { escapeValue: false },
});
// `{{count, number}}` follows the device's locale, not the language of the text.
i18n.services.formatter?.add('number', (value: number) => formatNumber(value));

export const t = i18n.t;
