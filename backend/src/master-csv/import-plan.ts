import type { MasterDataProblem } from '@stammweg/domain/eldat';
import { z } from 'zod';
import { OperatorError } from '../common/errors';
import { foldKey } from './cell-schemas';
import type { CsvFormat } from './csv-format';
import { normaliseCell, type Cells, type CsvRow } from './csv-table';

const MAX_REPORTED_PROBLEMS = 100;
const MAX_QUOTED_CELL_LENGTH = 60;

export interface StoredRow<MasterRecord> {
  record: MasterRecord;
  cells: Cells;
}

export interface RecordChange<MasterRecord = unknown> {
  rowNumber: number;
  /** The record's key as the operator writes it. */
  label: string;
  isNew: boolean;
  changedCells: { column: string; before: string; after: string }[];
  record: MasterRecord;
}

function buildKey(format: CsvFormat<unknown>, cells: Cells): string {
  return format.keyColumns
    .map((column) => foldKey(cells[column] ?? ''))
    .sort()
    .join('\0');
}

function formatCells<MasterRecord>(format: CsvFormat<MasterRecord>, record: MasterRecord): Cells {
  const cells = format.formatRecord(record);
  return Object.fromEntries(format.columns.map((column) => [column, normaliseCell(cells[column] ?? '')]));
}

/** Returns `records` with their cells, by key. The two directions of a partnership share one key. */
export function indexStoredRows<MasterRecord>(
  format: CsvFormat<MasterRecord>,
  records: MasterRecord[],
): Map<string, StoredRow<MasterRecord>> {
  const rows = records.map((record) => ({ record, cells: formatCells(format, record) }));
  return new Map(rows.map((row) => [buildKey(format, row.cells), row]));
}

/** Fills the cells that the file omits from the stored record or the defaults. A key keeps its stored spelling. */
function completeCells(format: CsvFormat<unknown>, fileCells: Cells, storedCells: Cells | undefined): Cells {
  const cells: Cells = {};
  for (const column of format.columns) {
    const fallback = storedCells?.[column] ?? format.defaults[column] ?? '';
    if (storedCells && format.keyColumns.includes(column)) cells[column] = fallback;
    else if (format.defaults[column]) cells[column] = fileCells[column] || fallback;
    else if (column in format.defaults) cells[column] = fileCells[column] ?? fallback;
    else cells[column] = fileCells[column] ?? '';
  }
  return cells;
}

function listChangedCells(before: Cells, after: Cells): RecordChange['changedCells'] {
  return Object.entries(after)
    .map(([column, text]) => ({ column, before: before[column] ?? '', after: text }))
    .filter((cell) => cell.before !== cell.after);
}

function parseCells<MasterRecord>(
  format: CsvFormat<MasterRecord>,
  cells: Cells,
  stored: MasterRecord | undefined,
): { record?: MasterRecord; problems: MasterDataProblem[] } {
  try {
    const record = format.parseRecord(cells, stored);
    return { record, problems: format.listProblems(record, stored) };
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    return { problems: error.issues.map(({ path, message }) => ({ field: String(path[0]), message })) };
  }
}

function describeProblem({ rowNumber, cells }: CsvRow, { field, message }: MasterDataProblem): string {
  const text = cells[field]?.slice(0, MAX_QUOTED_CELL_LENGTH);
  const cause = text ? `${message}. Found ${JSON.stringify(text)}` : 'A value is required';
  return `Row ${rowNumber}, column ${field}: ${cause}.`;
}

function planRow<MasterRecord>(
  format: CsvFormat<MasterRecord>,
  row: CsvRow,
  stored: StoredRow<MasterRecord> | undefined,
): { change?: RecordChange<MasterRecord>; problems: MasterDataProblem[] } {
  const cells = completeCells(format, row.cells, stored?.cells);
  if (stored && listChangedCells(stored.cells, cells).length === 0) return { problems: [] };

  const { record, problems } = parseCells(format, cells, stored?.record);
  if (!record) return { problems };
  const changedCells = listChangedCells(stored?.cells ?? {}, formatCells(format, record));
  if (changedCells.length === 0) return { problems };
  const label = format.keyColumns.map((column) => cells[column]).join(' and ');
  return { problems, change: { rowNumber: row.rowNumber, label, isNew: !stored, changedCells, record } };
}

/** Returns the records that `rows` add or change, or throws an error that lists the invalid cells. */
export function planImport<MasterRecord>(
  format: CsvFormat<MasterRecord>,
  rows: CsvRow[],
  storedRows: Map<string, StoredRow<MasterRecord>>,
): RecordChange<MasterRecord>[] {
  const changes: RecordChange<MasterRecord>[] = [];
  const messages = new Set<string>();
  const rowNumbersByKey = new Map<string, number>();
  const [keyColumn = ''] = format.keyColumns;

  for (const row of rows) {
    const key = buildKey(format, row.cells);
    const { change, problems } = planRow(format, row, storedRows.get(key));
    const earlierRowNumber = rowNumbersByKey.get(key);
    if (earlierRowNumber)
      problems.push({ field: keyColumn, message: `Duplicate of row ${earlierRowNumber}` });
    else rowNumbersByKey.set(key, row.rowNumber);

    if (change) changes.push(change);
    for (const problem of problems) messages.add(describeProblem(row, problem));
    if (messages.size >= MAX_REPORTED_PROBLEMS) {
      messages.add(`The rows after row ${row.rowNumber} were not checked.`);
      break;
    }
  }
  if (messages.size > 0) throw new OperatorError([...messages, 'Nothing was imported.'].join('\n'));
  return changes;
}
