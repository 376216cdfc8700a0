import { isTransientDatabaseError } from './common/database';
import { OperatorError } from './common/errors';

const MISSING_PRIVILEGE_SQLSTATE = '42501';

/** Returns a message for an error that the operator can correct, or undefined for a defect. */
function explainError(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof OperatorError) return error.message;
  const code = 'code' in error ? String(error.code) : '';
  const isHandshakeError = /^SASL|\bSSL\b|certificate/.test(error.message);
  if (isTransientDatabaseError(error) || code === MISSING_PRIVILEGE_SQLSTATE || isHandshakeError) {
    return `Cannot use the PostgreSQL database at DATABASE_URL: ${error.message || code}`;
  }
  return 'syscall' in error ? error.message : undefined;
}

/** Runs `main`, and reports its failure. */
export function runEntryPoint(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(explainError(error) ?? error);
    process.exitCode = 1;
  });
}
