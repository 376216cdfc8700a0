import { connectDatabase } from '@stammweg/backend/src/common/database';
import type { MasterRecords } from '@stammweg/backend/src/master/master-records';
import { saveMasterData } from '@stammweg/backend/src/master/master-save-service';
import { runOnServer } from '../support/test-database';
import { createHubEnvironment, startHubProcess } from '../support/test-hub';

/** Starts two hub processes on one new database. */
export async function startHubCluster() {
  const { environment, databaseName, dispose } = await createHubEnvironment();
  const processes = await Promise.all([startHubProcess(environment), startHubProcess(environment)]);
  const database = connectDatabase({ databaseUrl: environment.DATABASE_URL, databasePoolSize: 2 });

  return {
    database,
    listUrls: () => processes.map(({ url }) => url),
    saveMasterData: (records: Partial<MasterRecords>) =>
      database.transaction((transaction) => saveMasterData(transaction, records)),
    async killAndReplaceProcess() {
      await processes.shift()?.stop('SIGKILL');
      processes.push(await startHubProcess(environment));
    },
    cutDatabaseConnections: () =>
      runOnServer(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}' and usename = current_user`,
      ),
    async stopCluster() {
      await Promise.all(processes.map((hubProcess) => hubProcess.stop('SIGKILL')));
      await database.destroy();
      await dispose();
    },
  };
}

export type HubCluster = Awaited<ReturnType<typeof startHubCluster>>;
