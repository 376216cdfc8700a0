import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { loadSampleData } from '@stammweg/dev/sample-data';
import { beforeAll, describe, expect, test } from 'vitest';
import { createEldatValidator, ELDAT_SCHEMA_HINT, isEldatSchemaMissing } from '../support/eldat-schema';
import { runHubCommand } from '../support/hub-command';
import { startTestHub } from '../support/test-hub';
import { SAMPLE_DIRECTORY } from './sample-files';
import expectedSummaries from './samples/expected.json';

describe.concurrent('eldat read', () => {
  function runRead(fileName: string, ...options: string[]) {
    return runHubCommand(['eldat', 'read', path.join(SAMPLE_DIRECTORY, fileName), ...options], {
      DATABASE_URL: 'unusable',
    });
  }

  test('prints the summary as JSON without a database', async () => {
    const { stdout } = await runRead('harvest-report-utm-measured.eldat', '--json');
    expect(JSON.parse(stdout)).toEqual(expectedSummaries['harvest-report-utm-measured.eldat']);
  });

  test('prints the document in words without --json', async () => {
    expect((await runRead('freight-order.eldat')).stdout).toContain('Pile 001: 62.4 fm; Spruce');
  });

  test('exits non-zero with the reason', async () => {
    expect(await runRead('expected.json', '--json')).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(/not an ELDATsmart document\n$/),
    });
  });
});

describe('eldat export of the sample data', () => {
  let storedCount: number;
  let fileTexts: string[];

  beforeAll(async () => {
    const hub = await startTestHub();
    const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'stammweg-export-'));
    await loadSampleData(hub);
    await runHubCommand(['eldat', 'export', outputDirectory], hub.environment);
    storedCount = (await hub.database('documentRevisions').select('sequence')).length;
    const fileNames = await readdir(outputDirectory);
    fileTexts = await Promise.all(
      fileNames.map((name) => readFile(path.join(outputDirectory, name), 'utf8')),
    );
    return async () => {
      await hub.stop();
      await rm(outputDirectory, { recursive: true });
    };
  });

  test('writes every stored revision', () => {
    expect(storedCount).toBeGreaterThan(50);
    expect(fileTexts).toHaveLength(storedCount);
  });

  test('validates against the official 1.0.3 schema', ({ skip }) => {
    skip(isEldatSchemaMissing, ELDAT_SCHEMA_HINT);
    expect(fileTexts.flatMap(createEldatValidator())).toEqual([]);
  });
});
