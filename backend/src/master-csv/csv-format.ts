import type { MasterDataProblem } from '@stammweg/domain/eldat';
import type { Cells } from './csv-table';

/** How one kind of master record maps to a CSV row. */
export interface CsvFormat<MasterRecord> {
  /** In the order of the export. */
  columns: string[];
  /** The columns that identify a record. Rows with these values swapped are the same record. */
  keyColumns: string[];
  /**
   * The optional columns, with their values for a new record. Where the default is not empty, an empty cell
   * counts as an omitted one, and so keeps the stored value.
   */
  defaults: Cells;
  formatRecord(record: MasterRecord): Cells;
  /** Throws a `ZodError` whose paths start with a column name. */
  parseRecord(cells: Cells, stored: MasterRecord | undefined): MasterRecord;
  /** Checks what involves several cells or records. A problem's `field` is a column name. */
  listProblems(record: MasterRecord, stored: MasterRecord | undefined): MasterDataProblem[];
}
