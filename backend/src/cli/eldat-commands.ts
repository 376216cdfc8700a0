import { readFile, stat } from 'node:fs/promises';
import {
  assertReadableSize,
  describeDocument,
  EldatReadError,
  readEldatFile,
  summariseEldatFile,
  type EldatFile,
  type ReadNotice,
} from '@stammweg/domain/eldat';
import type { Command } from 'commander';
import { OperatorError } from '../common/errors';
import { createDocumentLocale } from '../documents/document-locale';
import { exportDocuments } from '../documents/document-service';
import { runWithDatabase } from './with-database';

const NOTICE_MESSAGES: Record<ReadNotice, string> = {
  mixedSpecies: 'A pile was measured with several species, and its product names none. Check the species.',
  cubicMetres: 'An amount in cbm was read as fm, or as srm for wood chips.',
  offer: 'doc_type is "ang": the file is an offer.',
};

async function readDocumentFile(filePath: string): Promise<EldatFile> {
  try {
    assertReadableSize((await stat(filePath)).size);
    return readEldatFile(await readFile(filePath));
  } catch (error) {
    throw error instanceof EldatReadError ? new OperatorError(`${filePath}: ${error.message}`) : error;
  }
}

function formatAsText({ content }: EldatFile): string {
  const locale = createDocumentLocale('en', Intl.DateTimeFormat().resolvedOptions().timeZone);
  const { title, number, sections } = describeDocument(content, locale);
  const sectionLines = sections.flatMap((section) => [
    '',
    section.title,
    ...section.rows.map(
      ({ label, value, amount, details }) =>
        `  ${label}: ${[amount, value, ...details].filter(Boolean).join('; ')}`,
    ),
  ]);
  // A partner's text must not reach the terminal as control sequences.
  return [`${title} ${number ?? ''}`.trim(), ...sectionLines]
    .map((line) => line.replace(/\p{Cc}/gu, ' '))
    .join('\n');
}

export function registerEldatCommands(program: Command): void {
  const eldat = program.command('eldat').description('read and export ELDATsmart files');
  eldat
    .command('read')
    .description('print what a file of version 1.0.2 or 1.0.3 holds; needs no database')
    .argument('<file>', 'a .eldat file')
    .option('--json', 'print the message type and a row per article on each pile')
    .action(async (filePath: string, options: { json?: boolean }) => {
      const file = await readDocumentFile(filePath);
      for (const notice of file.notices) console.error(`Note: ${NOTICE_MESSAGES[notice]}`);
      console.log(options.json ? JSON.stringify(summariseEldatFile(file), null, 2) : formatAsText(file));
    });
  eldat
    .command('export')
    .description('write every stored document revision as a .eldat file')
    .argument('<directory>', 'created if it does not exist')
    .action(async (outputDirectory: string) => {
      const documentCount = await runWithDatabase((database) => exportDocuments(database, outputDirectory));
      console.log(`Wrote ${documentCount} documents to ${outputDirectory}`);
    });
}
