// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@stammweg/domain';
import i18n, { type ParseKeys } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** A dotted path that starts with its namespace, such as `common.button.save`. */
export type TextKey = ParseKeys;

const DEFAULT_LANGUAGE: Language = 'en';

export { i18n };

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React renders interpolated values as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

export function isTextKey(key: string): key is TextKey {
  return i18n.exists(key);
}

/** Returns the first supported language among BCP 47 `languageTags`. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.toLowerCase().split('-')[0]),
  );
  return supportedLanguages[0] ?? DEFAULT_LANGUAGE;
}

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getLanguageTag(): string {
  return i18n.language;
}

/** Every row's formatters call this, and it mounts much faster than `useTranslation`. */
export function useLanguage(): Language {
  return resolveLanguage([useSyncExternalStore(subscribeToLanguage, getLanguageTag)]);
}
