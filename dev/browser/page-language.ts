import { i18n } from '@stammweg/frontend/src/i18n';

/** Keeps the page's `lang` attribute equal to the app's language, for screen readers and hyphenation. */
export function followAppLanguage(): void {
  const updateAttribute = (): void => {
    document.documentElement.lang = i18n.language;
  };
  updateAttribute();
  i18n.on('languageChanged', updateAttribute);
}
