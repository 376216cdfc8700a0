import { i18n, resolveLanguage } from '@stammweg/frontend/src/i18n';
import { de } from '@stammweg/frontend/src/i18n/de';
import { en } from '@stammweg/frontend/src/i18n/en';
import { describe, expect, test } from 'vitest';

function flattenTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

const englishTexts = new Map(flattenTexts(en));
const germanTexts = new Map(flattenTexts(de));
const englishKeys = [...englishTexts.keys()];

describe('translations', () => {
  test('German has exactly the English keys', () => {
    expect([...germanTexts.keys()].sort()).toEqual([...englishKeys].sort());
  });

  test('no text is empty', () => {
    const emptyEntries = [...englishTexts, ...germanTexts].filter(([, text]) => text.trim() === '');
    expect(emptyEntries).toEqual([]);
  });

  test('each German text has the placeholders of its English text', () => {
    const mismatchedKeys = englishKeys.filter(
      (key) => listPlaceholders(englishTexts.get(key)) !== listPlaceholders(germanTexts.get(key)),
    );
    expect(mismatchedKeys).toEqual([]);
  });

  test('each plural text has both forms', () => {
    const listBaseKeys = (suffix: string) =>
      englishKeys
        .filter((key) => key.endsWith(suffix))
        .map((key) => key.slice(0, -suffix.length))
        .sort();
    expect(listBaseKeys('_one')).toEqual(listBaseKeys('_other'));
  });

  test('an interpolated value stays plain text', () => {
    const label = 'Müller & Söhne <b> {{count}} $t(common.appName)';
    expect(i18n.t('common.form.clearField', { label })).toBe(`Clear ${label}`);
  });
});

describe('resolveLanguage', () => {
  test.each([
    [['de-AT', 'en-US'], 'de'],
    [['fr-FR', 'de'], 'de'],
    [['en-GB', 'de-DE'], 'en'],
    [['pl-PL'], 'en'],
    [[], 'en'],
  ])('resolves %j to %s', (languageTags, expectedLanguage) => {
    expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
  });
});
