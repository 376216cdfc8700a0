import { isMainThread } from 'node:worker_threads';
import pino, { type Logger } from 'pino';

export type { Logger };

const STDOUT_FILE_DESCRIPTOR = 1;

/**
 * Keeps only what cannot hold users' data. A PostgreSQL error quotes values in `detail` and `where`, and
 * a data exception (SQLSTATE class 22) also in its message.
 */
function serialiseError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? String(error.code) : undefined;
  return {
    type: error.constructor.name,
    code,
    message: code?.startsWith('22') ? 'PostgreSQL data exception' : error.message.slice(-1_000),
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

export function createLogger(level: string): Logger {
  const destination = pino.destination({ dest: STDOUT_FILE_DESCRIPTOR, sync: false });
  // pino flushes its buffer at exit only on the main thread.
  if (!isMainThread) process.once('exit', () => destination.flushSync());
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serialiseError } },
    destination,
  );
}
