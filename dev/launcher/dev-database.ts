import { buildConnectionConfig } from '@stammweg/backend/src/common/database';
import { OperatorError } from '@stammweg/backend/src/common/errors';
import pg from 'pg';
import { DATABASE_URL_HINT } from './environment';

const MISSING_DATABASE_CODE = '3D000';

/** Returns one sentence that says what is wrong and what to set. */
function describeFailure({ host, port, user, database }: pg.Client, error: unknown): string {
  const server = `PostgreSQL at ${host}:${port}`;
  if (!(error instanceof pg.DatabaseError)) {
    // pg fails in its own SASL code when the server asks for a password and the URL has none.
    return String(error).includes('SASL')
      ? `${server} requires a password for the role "${user}": ${DATABASE_URL_HINT}.`
      : `${server} is not reachable (${(error as NodeJS.ErrnoException).code ?? error}): start it, or ${DATABASE_URL_HINT}.`;
  }
  switch (error.code) {
    case '28P01':
      return `${server} has no role "${user}" with this password: ${DATABASE_URL_HINT}.`;
    case '28000':
      return `${server} does not admit the role "${user}" (${error.message}): create it with "createuser --createdb ${user}" as the server's administrator, or ${DATABASE_URL_HINT}.`;
    case '42501':
      return `The role "${user}" may not create or use the database "${database}": run 'ALTER ROLE "${user}" CREATEDB' as the server's administrator, or ${DATABASE_URL_HINT}.`;
    default:
      return `${server} refused the database "${database}" (${error.message}): ${DATABASE_URL_HINT}.`;
  }
}

async function runStatement(client: pg.Client, sql: string): Promise<void> {
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = Object.assign(new URL(databaseUrl), { pathname: '/postgres' }).href;
  const client = new pg.Client(buildConnectionConfig(databaseUrl));
  try {
    await runStatement(client, 'select 1').catch((error: pg.DatabaseError) => {
      if (error.code !== MISSING_DATABASE_CODE) throw error;
      const name = pg.escapeIdentifier(client.database ?? '');
      const maintenanceClient = new pg.Client(buildConnectionConfig(maintenanceUrl));
      return runStatement(maintenanceClient, `create database ${name} template template0 encoding 'UTF8'`);
    });
  } catch (error) {
    throw new OperatorError(describeFailure(client, error));
  }
}
