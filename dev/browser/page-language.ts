import i18next from 'i18next';

/** Keeps the page's `lang` attribute equal to the app's language, for screen readers and hyphenation. */
export function followAppLanguage(): void {
  const updateAttribute = (): void => {
    document.documentElement.lang = i18next.language ?? 'en';
  };
  updateAttribute();
  i18next.on('languageChanged', updateAttribute);
}
