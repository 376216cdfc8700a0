import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { Argument, type Command } from 'commander';
import { OperatorError } from '../common/errors';
import type { RecordChange } from '../master-csv/import-plan';
import { exportMasterCsv, importMasterCsv, type ImportReport } from '../master-csv/master-csv-service';
import { MASTER_KINDS, type MasterKind } from '../master/master-records';
import { runWithDatabase } from './with-database';
import { writeOutput } from './write-output';

const MAX_FILE_MEGABYTES = 20;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

async function readCsvFile(file: string): Promise<Buffer> {
  // `end` is inclusive, so this reads at most one byte past the limit.
  const bytes = await buffer(createReadStream(file, { end: MAX_FILE_BYTES }));
  if (bytes.length > MAX_FILE_BYTES)
    throw new OperatorError(`${file} is larger than ${MAX_FILE_MEGABYTES} MB.`);
  return bytes;
}

function describeChange({ rowNumber, label, isNew, changedCells }: RecordChange): string {
  const details = changedCells.map(({ column, before, after }) =>
    isNew
      ? `${column} ${JSON.stringify(after)}`
      : `${column} ${JSON.stringify(before)} -> ${JSON.stringify(after)}`,
  );
  return `Row ${rowNumber}: ${isNew ? 'add' : 'change'} ${label}: ${details.join(', ')}`;
}

function printReport(
  { changes, unchangedCount, ignoredColumns }: ImportReport,
  kind: MasterKind,
  dryRun: boolean,
): void {
  if (dryRun) for (const change of changes) console.log(describeChange(change));
  if (ignoredColumns.length > 0) console.warn(`Ignored unknown columns: ${ignoredColumns.join(', ')}.`);
  const newCount = changes.filter(({ isNew }) => isNew).length;
  const counts = `${newCount} new, ${changes.length - newCount} changed, ${unchangedCount} unchanged`;
  console.log(dryRun ? `Dry run of ${kind}: ${counts}. Nothing was saved.` : `Imported ${kind}: ${counts}.`);
}

function createKindArgument(): Argument {
  return new Argument('<kind>', 'the kind of master data').choices(MASTER_KINDS);
}

export function registerMasterDataCommands(program: Command): void {
  program
    .command('import')
    .description('add and update master data from a CSV file, all or nothing')
    .addArgument(createKindArgument())
    .argument('<file>', 'a CSV file like those in docs/templates')
    .option('--dry-run', 'show what would change, and save nothing', false)
    .action(async (kind: MasterKind, file: string, options: { dryRun: boolean }) => {
      const bytes = await readCsvFile(file);
      const report = await runWithDatabase((database, settings) =>
        importMasterCsv({ database, settings }, kind, bytes, options),
      );
      printReport(report, kind, options.dryRun);
    });

  program
    .command('export')
    .description('write master data as a CSV file that can be edited and imported again')
    .addArgument(createKindArgument())
    .argument('[file]', 'the file to write (default: standard output)')
    .action(async (kind: MasterKind, file: string | undefined) => {
      const csv = await runWithDatabase((database) => exportMasterCsv(database, kind));
      await writeOutput(file, csv);
    });
}
