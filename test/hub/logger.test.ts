import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { REPOSITORY_ROOT } from '../support/test-database';

/** Runs `source` on a worker thread of a new process, and returns the standard output. */
function runOnWorkerThread(source: string) {
  const script = `new (require('node:worker_threads').Worker)(${JSON.stringify(source)}, { eval: true })`;
  return spawnSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
  }).stdout;
}

test.each([
  ['crashes', `throw new Error('Injected crash')`],
  ['exits', 'process.exit()'],
])('a worker thread writes its buffered log lines when it %s', (_name, finalStatement) => {
  const output = runOnWorkerThread(`
    const logger = require('./backend/src/common/logger').createLogger('info');
    logger.info('First line');
    logger.info('Buffered line');
    ${finalStatement};
  `);

  expect(output).toContain('Buffered line');
});
