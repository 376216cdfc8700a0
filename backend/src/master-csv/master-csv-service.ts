import { readSnapshot, type Database, type Transaction } from '../common/database';
import type { CommandContext } from '../common/hub-context';
import { lockMasterClock } from '../master/master-clock-repository';
import type { MasterKind, MasterRecords, MasterRecordTypes } from '../master/master-records';
import { saveMasterData } from '../master/master-save-service';
import { republishOrdersAtLocations } from '../orders/order-write-service';
import type { CsvFormat } from './csv-format';
import { readCsvTable, writeCsvTable } from './csv-table';
import { createArticleFormat } from './formats/article-format';
import { createHaulierFormat } from './formats/haulier-format';
import { createLocationFormat } from './formats/location-format';
import { createOrganisationFormat } from './formats/organisation-format';
import { createPartnershipFormat } from './formats/partnership-format';
import { createUserFormat } from './formats/user-format';
import { indexStoredRows, planImport, type RecordChange, type StoredRow } from './import-plan';
import { listMasterRecords } from './master-csv-repository';
import { buildMasterIndex, type MasterIndex } from './master-index';

const FORMAT_FACTORIES: { [Kind in MasterKind]: (index: MasterIndex) => CsvFormat<MasterRecordTypes[Kind]> } =
  {
    organisations: createOrganisationFormat,
    partnerships: createPartnershipFormat,
    hauliers: createHaulierFormat,
    users: createUserFormat,
    articles: createArticleFormat,
    locations: createLocationFormat,
  };

export interface ImportReport {
  changes: RecordChange[];
  unchangedCount: number;
  ignoredColumns: string[];
}

interface StoredTable<MasterRecord> {
  format: CsvFormat<MasterRecord>;
  storedRows: Map<string, StoredRow<MasterRecord>>;
}

async function loadStoredTable<Kind extends MasterKind>(
  transaction: Transaction,
  kind: Kind,
): Promise<StoredTable<MasterRecordTypes[Kind]>> {
  const index = buildMasterIndex({
    organisations: await listMasterRecords(transaction, 'organisations'),
    partnerships: await listMasterRecords(transaction, 'partnerships'),
    users: await listMasterRecords(transaction, 'users'),
  });
  const format = FORMAT_FACTORIES[kind](index);
  return { format, storedRows: indexStoredRows(format, await listMasterRecords(transaction, kind)) };
}

/** Adds and updates the records of a CSV file, all or nothing. Records that the file omits stay as they are. */
export function importMasterCsv(
  { database, settings }: CommandContext,
  kind: MasterKind,
  bytes: Buffer,
  { dryRun = false } = {},
): Promise<ImportReport> {
  return database.transaction(async (transaction) => {
    // Locked before reading, so that no route drawn meanwhile is overwritten.
    await lockMasterClock(transaction);
    const { format, storedRows } = await loadStoredTable(transaction, kind);
    const requiredColumns = format.columns.filter((column) => !(column in format.defaults));
    const { rows, ignoredColumns } = readCsvTable(bytes, format.columns, requiredColumns);
    const changes = planImport(format, rows, storedRows);
    if (!dryRun) {
      const records: Partial<MasterRecords> = { [kind]: changes.map(({ record }) => record) };
      await saveMasterData(transaction, records);
      await republishOrdersAtLocations(
        { transaction, settings },
        records.locations?.map(({ id }) => id) ?? [],
      );
    }
    return { changes, unchangedCount: rows.length - changes.length, ignoredColumns };
  });
}

export function exportMasterCsv(database: Database, kind: MasterKind): Promise<string> {
  return readSnapshot(database, async (snapshot) => {
    const { format, storedRows } = await loadStoredTable(snapshot, kind);
    const { compare } = new Intl.Collator('de', { numeric: true });
    const rows = [...storedRows].sort(([a], [b]) => compare(a, b)).map(([, { cells }]) => cells);
    return writeCsvTable(format.columns, rows);
  });
}
