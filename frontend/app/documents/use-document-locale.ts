import type { DocumentLocale } from '@stammweg/domain/eldat';
import { useLanguage } from '../../src/i18n';
import { useFormatters } from '../../src/lib';

export function useDocumentLocale(): DocumentLocale {
  return { ...useFormatters(), language: useLanguage() };
}
