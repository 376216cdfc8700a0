import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { OperatorError } from '../common/errors';

/** The text of one row, by column name. */
export type Cells = Record<string, string>;

export interface CsvRow {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  cells: Cells;
}

export interface CsvTable {
  rows: CsvRow[];
  ignoredColumns: string[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  titles: string[];
  /** The column that each title names, if any. */
  columns: (string | undefined)[];
}

const DELIMITERS = [';', ',', '\t', '|'];
const MAX_HEADER_ROW = 20;
const MAX_ROW_COUNT = 100_000;
const BYTE_ORDER_MARK = '\uFEFF';
/** What a spreadsheet evaluates, except a negative number. Includes escaped text, so that escaping is reversible. */
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)'*[=+\-@\t\r]/;

export function normaliseCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\u200B/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Makes `Harvest site`, `HARVEST_SITE` and `harvestSite` equal. */
export function foldName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

function decodeText(bytes: Buffer): string {
  // A byte-order mark takes precedence over the encoding given here.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0'))
    throw new OperatorError('The file is not CSV text. Save the sheet as "CSV UTF-8".');
  return text.replace(/\r\n?/g, '\n');
}

/** The header is the row that names the most `knownColumns`, which also settles the delimiter. */
function findHeader(text: string, knownColumns: string[]): Header | undefined {
  const columnsByName = new Map(knownColumns.map((column) => [foldName(column), column]));
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW }).data.map((titles, rowIndex) => ({
      delimiter,
      rowIndex,
      titles: titles.map(normaliseCell),
      columns: titles.map((title) => columnsByName.get(foldName(title))),
    })),
  );
  const countColumns = ({ columns }: Header): number => new Set(columns.filter(Boolean)).size;
  return candidates.filter(countColumns).sort((a, b) => countColumns(b) - countColumns(a))[0];
}

function assertValidHeader({ rowIndex, columns }: Header, requiredColumns: string[]): void {
  const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new OperatorError(
      `Row ${rowIndex + 1}: The header lacks these columns: ${missingColumns.join(', ')}.`,
    );
  }
  const duplicate = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (duplicate) throw new OperatorError(`Row ${rowIndex + 1}: The header has column ${duplicate} twice.`);
}

function splitRows(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error) throw new OperatorError(`Row ${(error.row ?? 0) + 1}: ${error.message}.`);
  return data;
}

function buildRow(values: string[], rowNumber: number, { titles, columns }: Header): CsvRow {
  const lastValueIndex = values.findLastIndex((value) => value.trim() !== '');
  if (lastValueIndex > titles.findLastIndex(Boolean)) {
    throw new OperatorError(
      `Row ${rowNumber}, column ${lastValueIndex + 1}: The row has more cells than the header. Put a cell that contains the separator in quotes.`,
    );
  }
  const cells: Cells = {};
  values.forEach((value, index) => {
    const column = columns[index];
    if (column) cells[column] = normaliseCell(unescapeFormula(value));
  });
  return { rowNumber, cells };
}

function assertPrintableCells({ rowNumber, cells }: CsvRow): void {
  const column = Object.entries(cells).find(([, text]) => /\p{Cc}/u.test(text))?.[0];
  if (!column) return;
  throw new OperatorError(
    `Row ${rowNumber}, column ${column}: The cell contains a control character. Remove it, or save the sheet as "CSV UTF-8".`,
  );
}

/** Reads CSV as a spreadsheet saves it. Rows above the header and empty rows are skipped. */
export function readCsvTable(bytes: Buffer, knownColumns: string[], requiredColumns: string[]): CsvTable {
  const text = decodeText(bytes);
  const header = findHeader(text, knownColumns);
  if (!header) {
    throw new OperatorError(
      `The first ${MAX_HEADER_ROW} rows contain no header. Expected the columns ${requiredColumns.join(', ')}.`,
    );
  }
  assertValidHeader(header, requiredColumns);

  const rows: CsvRow[] = [];
  splitRows(text, header.delimiter).forEach((values, rowIndex) => {
    if (rowIndex <= header.rowIndex || values.every((value) => value.trim() === '')) return;
    if (rows.length === MAX_ROW_COUNT)
      throw new OperatorError(`The file has more than ${MAX_ROW_COUNT} rows.`);
    rows.push(buildRow(values, rowIndex + 1, header));
  });
  rows.forEach(assertPrintableCells);
  return { rows, ignoredColumns: header.titles.filter((title, index) => title && !header.columns[index]) };
}

/** Writes CSV that a German Excel opens by double click. An apostrophe keeps text from running as a formula. */
export function writeCsvTable(columns: string[], rows: Cells[]): string {
  const values = rows.map((cells) => columns.map((column) => normaliseCell(cells[column] ?? '')));
  const text = Papa.unparse([columns, ...values], { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
