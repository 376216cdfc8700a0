import type { DocumentContent } from '../content';
import { describeDocument, type DocumentLocale, type ReadableRow } from './describe-document';

export interface DocumentDifference {
  key: string;
  label: string;
  /** Empty if the value was added. */
  before: string;
  /** Empty if the value was removed. */
  after: string;
}

function indexRows(content: DocumentContent, locale: DocumentLocale): Map<string, ReadableRow> {
  const rows = describeDocument(content, locale).sections.flatMap((section) => section.rows);
  return new Map(rows.filter(({ key }) => key !== 'total').map((row) => [row.key, row]));
}

function listTexts({ value, amount, details }: ReadableRow): (string | undefined)[] {
  return [value, amount, ...details];
}

/** Returns the texts of `row` that `otherRow` lacks. Details are left out where the value itself differs. */
function describeOwnTexts(row: ReadableRow | undefined, otherRow: ReadableRow | undefined): string {
  if (!row) return '';
  const texts =
    otherRow?.value === row.value
      ? listTexts(row).filter((text) => !listTexts(otherRow).includes(text))
      : [row.value, row.amount];
  return texts.filter(Boolean).join(' · ');
}

/** Returns what a reader would find changed between two revisions. */
export function compareDocuments(
  previous: DocumentContent,
  current: DocumentContent,
  locale: DocumentLocale,
): DocumentDifference[] {
  const previousRows = indexRows(previous, locale);
  const currentRows = indexRows(current, locale);
  return Array.from(new Map([...currentRows, ...previousRows]), ([key, { label }]) => ({
    key,
    label,
    before: describeOwnTexts(previousRows.get(key), currentRows.get(key)),
    after: describeOwnTexts(currentRows.get(key), previousRows.get(key)),
  })).filter(({ before, after }) => before !== after);
}
