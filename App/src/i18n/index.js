import { createInstance } from 'i18next';
import * as en from './locales/en';
import * as zh from './locales/zh';

export const RESOURCES = { en: { ...en }, zh: { ...zh } };

/** Resolves the setting ('system', 'en' or 'zh') against the device's language codes, best first. */
export function resolveLanguage(interfaceLanguage, deviceLanguageCodes) {
  return [interfaceLanguage, ...deviceLanguageCodes].find((code) => code in RESOURCES) ?? 'en';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, not markup, so interpolated values need no escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
