import type { JobDefinition } from '../common/jobs';
import { deleteExpiredReceipts } from './receipt-repository';
import { deleteAbandonedStreams } from './stream-repository';

export const cleanUpSyncJob: JobDefinition = {
  name: 'cleanUpSync',
  schedule: '20 2 * * *',
  async run({ database }) {
    await deleteExpiredReceipts(database);
    await deleteAbandonedStreams(database);
  },
};
