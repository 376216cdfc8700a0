function toComposedLowerCase(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/ß/g, 'ss');
}

function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

function expandUmlauts(text: string): string {
  return text.replace(/ä/g, 'ae').replace(/ö/g, 'oe').replace(/ü/g, 'ue');
}

/** Returns the distinct folded spellings of `text`: `Müller` gives `muller` and `mueller`. */
export function listFoldedSpellings(text: string): string[] {
  const lowerCaseText = toComposedLowerCase(text);
  return [...new Set([removeDiacritics(lowerCaseText), removeDiacritics(expandUmlauts(lowerCaseText))])];
}

/** Builds the text that search terms are matched against. */
export function buildSearchText(values: readonly (string | null | undefined)[]): string {
  return values.flatMap((value) => (value ? listFoldedSpellings(value) : [])).join('\n');
}

/** Splits a query into terms. A text matches if it contains one spelling of every term. */
export function parseSearchTerms(query: string): string[][] {
  return query.split(/\s+/).filter(Boolean).map(listFoldedSpellings);
}

/** Matches the result of `buildSearchText` against the result of `parseSearchTerms`. */
export function matchesSearchTerms(searchText: string, terms: readonly string[][]): boolean {
  return terms.every((spellings) => spellings.some((term) => searchText.includes(term)));
}

export function matchesSearchQuery(values: readonly (string | null | undefined)[], query: string): boolean {
  return matchesSearchTerms(buildSearchText(values), parseSearchTerms(query));
}
